import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../theme/tokens';

type Props = Omit<PressableProps, 'style'> &
  Readonly<{ 'aria-label': string; style?: StyleProp<ViewStyle> }>;

/** The base of every control: a required label, a role, a minimum target and a pressed state. */
export function Touchable({ style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...(Platform.OS === 'ios' ? localizeVoiceOverState(pressableProps) : pressableProps)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

/** React Native has VoiceOver speak the radio, checked and expanded states in English only. */
function localizeVoiceOverState({
  role = 'button',
  'aria-checked': isChecked,
  'aria-expanded': isExpanded,
  ...otherProps
}: PressableProps): PressableProps {
  return {
    ...otherProps,
    role: role === 'radio' ? 'button' : role,
    'aria-selected': isChecked === true,
    ...(isExpanded !== undefined && { 'aria-valuetext': isExpanded ? '펼쳐짐' : '접힘' }),
  };
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
