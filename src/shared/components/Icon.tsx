import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = Readonly<{ name: IconName; size?: number; color?: ColorName }>;

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({
  name,
  size = 18,
  color = 'textSecondary',
}: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
