import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

type Props = AppTextInputProps &
  Readonly<{
    hasError: boolean;
    unit?: string;
    trailing?: ReactNode;
    boxStyle?: StyleProp<ViewStyle>;
  }>;

/** A text input in a grey box whose border shows focus and errors. */
export function InputBox({
  hasError,
  unit,
  trailing,
  boxStyle,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, boxStyle]}>
      <AppTextInput
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
      />
      {unit !== undefined && (
        <AppText aria-hidden variant="label" color="textSecondary" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: radius.field,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, paddingLeft: spacing.md },
  trailing: { marginLeft: -6 },
  unit: { paddingLeft: spacing.xs, paddingRight: spacing.md },
}));
