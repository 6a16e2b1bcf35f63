import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card, Divider } from '../Card';
import { Collapsible } from '../Collapsible';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = Readonly<{
  /** Names what the card holds. It shows while `changedOptions` is empty. */
  defaultCaption: string;
  changedOptions: readonly string[];
  /** Keeps the card open, so that no error is hidden in it. */
  hasError: boolean;
  children: ReactNode;
}>;

/** The collapsed card of rare options. Its caption lists those that differ from the default. */
export function AdvancedOptionsCard({
  defaultCaption,
  changedOptions,
  hasError,
  children,
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);
  const hasChanges = changedOptions.length > 0;
  const caption = hasChanges ? changedOptions.join(' · ') : defaultCaption;

  return (
    <Card isList>
      <CardHeader
        caption={caption}
        hasChanges={hasChanges}
        isExpanded={isExpanded}
        onToggle={setIsExpanded}
      />
      <Collapsible isExpanded={isExpanded}>
        <View style={styles.options}>
          <Divider />
          {children}
        </View>
      </Collapsible>
    </Card>
  );
}

type HeaderProps = Readonly<{
  caption: string;
  hasChanges: boolean;
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
}>;

const CardHeader = memo(function CardHeader({
  caption,
  hasChanges,
  isExpanded,
  onToggle,
}: HeaderProps): ReactElement {
  return (
    <Touchable
      aria-label="상세 조건"
      accessibilityHint={caption}
      aria-expanded={isExpanded}
      onPress={() => {
        Keyboard.dismiss();
        onToggle(!isExpanded);
      }}
      style={styles.header}
    >
      <View style={styles.title}>
        <AppText variant="label">상세 조건</AppText>
        <AppText
          variant={hasChanges ? 'captionStrong' : 'caption'}
          color={hasChanges ? 'primary' : 'textSecondary'}
        >
          {caption}
        </AppText>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  options: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
