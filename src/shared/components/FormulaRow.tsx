import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Collapsible } from './Collapsible';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  accessibilityLabel: string;
  /** Mounted only while the row is expanded. */
  panel: ReactNode;
  children: ReactNode;
}>;

/** A row that expands to its formula. `children` is the visible content, and must fill the row. */
export function FormulaRow({ accessibilityLabel, panel, children }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-label={accessibilityLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {children}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      <Collapsible isExpanded={isExpanded}>{panel}</Collapsible>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
});
