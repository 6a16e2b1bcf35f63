import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

type Props = Readonly<{ minColumnWidth: number; gap?: number; children: ReactNode }>;

/** Equal columns that stack when one would be narrower than `minColumnWidth` at the text size. */
export function Columns({ minColumnWidth, gap = spacing.sm, children }: Props): ReactElement {
  const width = minColumnWidth * useTheme().fontScale;
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, maxWidth: '100%' },
});
