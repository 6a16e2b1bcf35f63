import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Collapsible } from './Collapsible';
import { FormulaPanel, type FormulaDetails } from './FormulaPanel';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{ accessibilityLabel: string; details: FormulaDetails; children: ReactNode }>;

/** A row that expands to its formula. `children` is the row's always visible content. */
export function FormulaRow({ accessibilityLabel, details, children }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={accessibilityLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.content}>{children}</View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      <Collapsible isExpanded={isExpanded}>
        <FormulaPanel details={details} />
      </Collapsible>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  content: { flex: 1 },
});
