import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TextFieldBinding } from '../../form/bindForm';
import type { QuantityRange } from '../../form/fieldSchemas';
import { parseQuantityText } from '../../form/quantityText';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radius, sizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { AppTextInput } from './AppTextInput';
import { InlineField } from './FieldLayouts';

const DIGIT_WIDTH = 10;
const UNIT_CHARACTER_WIDTH = 14;
const MIN_VALUE_WIDTH = sizes.inlineControl - 2 * sizes.touchTarget;

type Props = TextFieldBinding & Readonly<{ label: string; caption?: string; range: QuantityRange }>;

/** A quantity that can be typed, or stepped to the next multiple of `range.step`. */
export const StepperField = memo(function StepperField({
  label,
  caption,
  range,
  value,
  error,
  onChange,
  onFocus,
  onBlur,
}: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const { min, max, step, unit, multipleOf } = range;
  const quantity = parseQuantityText(value) ?? 0;

  // The input spans the whole value area as one touch target, and the unit overlays its padding.
  const unitWidth = unit.length * UNIT_CHARACTER_WIDTH * fontScale;
  const contentWidth = Math.max(1, value.length) * DIGIT_WIDTH * fontScale + unitWidth;
  const width = Math.max(MIN_VALUE_WIDTH * fontScale, contentWidth);
  const paddingRight = unitWidth + (width - contentWidth) / 2;

  function setStepIndex(stepIndex: number): void {
    onChange(String(Math.min(max, Math.max(min, stepIndex * step))));
  }

  return (
    <InlineField label={label} caption={caption} error={error}>
      <View style={[styles.stepper, error !== undefined && styles.invalid]}>
        <IconButton
          icon="remove"
          size={18}
          label={`${label} 줄이기`}
          isDisabled={quantity <= min}
          onPress={() => setStepIndex(Math.ceil(quantity / step) - 1)}
        />
        <View style={[styles.valueArea, { width }]}>
          <AppText
            aria-hidden
            variant="label"
            numberOfLines={1}
            style={[styles.unit, { width: paddingRight }]}
          >
            {unit}
          </AppText>
          <AppTextInput
            aria-label={label}
            accessibilityHint={caption}
            keyboardType={multipleOf === 1 ? 'number-pad' : 'decimal-pad'}
            selectTextOnFocus
            placeholder={min === 0 ? '0' : undefined}
            value={value}
            onChangeText={onChange}
            onFocus={onFocus}
            onBlur={onBlur}
            style={[styles.input, { paddingRight }]}
          />
        </View>
        <IconButton
          icon="add"
          size={18}
          label={`${label} 늘리기`}
          isDisabled={quantity >= max}
          onPress={() => setStepIndex(Math.floor(quantity / step) + 1)}
        />
      </View>
    </InlineField>
  );
});

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  invalid: { backgroundColor: colors.dangerSubtle },
  valueArea: { flexShrink: 1, justifyContent: 'center' },
  input: { textAlign: 'right' },
  unit: { position: 'absolute', right: 0, pointerEvents: 'none' },
}));
