import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextFieldBinding } from '../../form/bindForm';
import { useTheme } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { BadgeProps } from '../Badge';
import { getAmountInputProps, getAmountReadback } from './amountInputProps';
import { InlineField, StackedField } from './FieldLayouts';
import { InputBox } from './InputBox';

const CHARACTER_WIDTH = 9;
const UNIT_AND_PADDING_WIDTH = 46;

type Props = TextFieldBinding & Readonly<{ label: string; caption?: string }>;

export const AmountField = memo(function AmountField({
  label,
  caption,
  highlight,
  ...binding
}: Props & Readonly<{ highlight?: string }>): ReactElement {
  return (
    <StackedField
      label={label}
      caption={caption}
      readback={getAmountReadback(binding)}
      error={binding.error}
    >
      <InputBox
        {...getAmountInputProps(binding)}
        aria-label={label}
        accessibilityHint={caption}
        unit="원"
        hasError={binding.error !== undefined}
      />
      {highlight !== undefined && (
        <AppText variant="captionStrong" color="primary">
          {highlight}
        </AppText>
      )}
    </StackedField>
  );
});

type InlineProps = Props &
  Readonly<{ badge?: BadgeProps; placeholder?: string; hasReadback?: boolean }>;

export const InlineAmountField = memo(function InlineAmountField({
  label,
  caption,
  badge,
  placeholder = '0',
  hasReadback = true,
  ...binding
}: InlineProps): ReactElement {
  const { fontScale } = useTheme();
  const contentWidth = binding.value.length * CHARACTER_WIDTH + UNIT_AND_PADDING_WIDTH;
  const width = Math.max(sizes.inlineControl, contentWidth) * fontScale;
  const readback = hasReadback ? getAmountReadback(binding) : undefined;
  return (
    <View>
      <InlineField label={label} caption={caption} badge={badge} error={binding.error}>
        <InputBox
          {...getAmountInputProps(binding)}
          aria-label={label}
          accessibilityHint={caption}
          placeholder={placeholder}
          unit="원"
          hasError={binding.error !== undefined}
          boxStyle={[styles.inlineBox, { width }]}
        />
      </InlineField>
      {readback !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.inlineReadback}>
          {readback}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  inlineBox: { maxWidth: '100%' },
  inlineReadback: { marginTop: spacing.xs, marginRight: spacing.md, textAlign: 'right' },
});
