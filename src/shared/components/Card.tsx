import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

type Props = Readonly<{ children: ReactNode; style?: StyleProp<ViewStyle> }>;

/** `isList` suits rows that bring their own vertical padding. */
export function Card({
  children,
  isList = false,
  style,
}: Props & Readonly<{ isList?: boolean }>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isList && styles.list, style]}>{children}</View>;
}

/** The grey box inside a card that holds a formula or an explanation. */
export function InsetPanel({ children, style }: Props): ReactElement {
  return <View style={[useStyles().insetPanel, style]}>{children}</View>;
}

export const Divider = memo(function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: spacing.sm },
  insetPanel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
