import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceBinding } from '../../form/bindForm';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const THUMB_INSET = 3;

export type SegmentOption<Value> = Readonly<{ value: Value; label: string }>;

type Props<Value> = ChoiceBinding<Value> &
  Readonly<{
    label: string;
    options: readonly SegmentOption<Value>[];
    /** Sizes the control to its labels instead of the full width. */
    isCompact?: boolean;
  }>;

function SegmentedControlView<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && styles.stretched]}
          >
            <View style={[styles.content, isCompact && styles.compact, isSelected && styles.thumb]}>
              <AppText
                variant={isCompact ? 'detailStrong' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// memo drops the type parameter, which the assertion restores.
export const SegmentedControl = memo(SegmentedControlView) as typeof SegmentedControlView;

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.field + 2, backgroundColor: colors.track },
  segment: { padding: THUMB_INSET },
  stretched: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field - 1,
  },
  compact: { paddingHorizontal: spacing.lg },
  thumb: { backgroundColor: colors.thumb, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
