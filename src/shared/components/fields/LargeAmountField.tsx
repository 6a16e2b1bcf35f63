import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { TextFieldBinding } from '../../form/bindForm';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { WrappingRow } from '../WrappingRow';
import { getAmountInputProps } from './amountInputProps';
import { AppTextInput } from './AppTextInput';
import { FieldAlert, FieldError } from './FieldError';

/** Longer text drops to the title size, so that the largest amount fits a 320-point screen. */
const MAX_FULL_SIZE_LENGTHS = { default: 10, withTrailing: 7 };
/** The text is already about twice the body size, and would not fit if it doubled again. */
const MAX_INPUT_FONT_SCALE = 1.2;

type Props = TextFieldBinding &
  Readonly<{
    label: string;
    readback: string;
    /** A red note that, unlike `error`, does not block the calculation. */
    warning?: string;
    /** Replaces the clear button. */
    trailing?: ReactNode;
    inputRef?: RefObject<TextInput | null>;
  }>;

/** The underlined main amount of a form, with the unit right after its digits. */
export function LargeAmountField({
  label,
  readback,
  warning,
  trailing,
  inputRef,
  ...binding
}: Props): ReactElement {
  const styles = useStyles();
  const ownInputRef = useRef<TextInput>(null);
  const textInputRef = inputRef ?? ownInputRef;
  const { value, error } = binding;
  const variant =
    value.length > MAX_FULL_SIZE_LENGTHS[trailing ? 'withTrailing' : 'default']
      ? 'title'
      : 'amountInput';
  const hasAlert = error !== undefined || warning !== undefined;

  const clearText = useLatestCallback(() => {
    binding.onChange('');
    textInputRef.current?.focus();
  });

  return (
    <View style={styles.field}>
      <WrappingRow style={[styles.underline, hasAlert && styles.invalid]}>
        <View style={styles.inputArea}>
          {/* An invisible copy of the text positions the unit, while the input keeps the full width. */}
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.unitOverlay]}>
            <AppText
              variant={variant}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
              style={styles.spacerText}
            >
              {value || '0'}
            </AppText>
            <AppText
              variant="heading"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
              style={styles.unit}
            >
              원
            </AppText>
          </View>
          <AppTextInput
            {...getAmountInputProps(binding)}
            ref={textInputRef}
            aria-label={label}
            variant={variant}
            maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
            style={styles.input}
          />
        </View>
        {trailing ??
          (value !== '' && (
            <View style={styles.clearButton}>
              <IconButton
                icon="close-circle"
                size={20}
                color="placeholder"
                label={`${label} 지우기`}
                onPress={clearText}
              />
            </View>
          ))}
      </WrappingRow>
      <FieldError message={error} />
      {error === undefined && warning !== undefined && <FieldAlert message={warning} />}
      {!hasAlert && (
        <AppText variant="caption" color="textSecondary">
          {readback}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  underline: {
    justifyContent: 'flex-end',
    borderBottomWidth: 2,
    borderBottomColor: colors.primary,
  },
  invalid: { borderBottomColor: colors.danger },
  inputArea: { flexGrow: 1, width: 140 },
  input: { marginRight: spacing.xl },
  unitOverlay: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  spacerText: { flexShrink: 1, opacity: 0 },
  unit: { marginLeft: spacing.xs, marginTop: spacing.xs },
  clearButton: { marginRight: -spacing.md },
}));
