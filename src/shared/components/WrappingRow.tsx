import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme/tokens';

type Props = ViewProps & Readonly<{ isJustified?: boolean }>;

/**
 * A row whose items move to the next line when narrow screens or large text leave no room. Size a
 * flexible item with `width` and `flexGrow`: Yoga never wraps for one that also has `flexShrink`.
 */
export function WrappingRow({ isJustified = false, style, ...viewProps }: Props): ReactElement {
  return <View {...viewProps} style={[styles.row, isJustified && styles.justified, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  justified: { justifyContent: 'space-between' },
});
