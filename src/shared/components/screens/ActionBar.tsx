import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { WrappingRow } from '../WrappingRow';

const VERTICAL_PADDING = 10;

type Props = Pick<ViewProps, 'children' | 'onLayout'> & Readonly<{ bottomInset?: number }>;

export function ActionBar({ bottomInset = 0, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  return (
    <WrappingRow
      {...viewProps}
      style={[styles.bar, { paddingBottom: VERTICAL_PADDING + bottomInset }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    rowGap: spacing.sm,
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
