import { memo, type ReactElement } from 'react';
import type { ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = Readonly<{
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}>;

export const TextButton = memo(function TextButton({
  label,
  onPress,
  color = 'primary',
  isDisabled = false,
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      <AppText variant="detailStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
});
