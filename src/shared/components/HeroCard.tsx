import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { LabelledText } from '../snapshot/calculationSnapshot';
import { createThemedStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Columns } from './Columns';
import { FittedAmount } from './FittedAmount';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { WrappingRow } from './WrappingRow';

const MIN_METRIC_WIDTH = 104;
const METRIC_CHARACTER_WIDTH = 9;

type Props = Readonly<{
  title: string;
  amountText: string;
  unit?: string;
  basis?: string;
  caption?: string;
  metrics?: readonly LabelledText[];
  onPress?: () => void;
  children?: ReactNode;
}>;

/** The green summary card: one large figure, with small metric cells under it. */
export function HeroCard({
  title,
  amountText,
  unit = '',
  basis,
  caption,
  metrics = [],
  onPress,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <View style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <WrappingRow isJustified style={styles.title}>
            <AppText variant="label" color="onHero" style={styles.titleText}>
              {title}
            </AppText>
            {basis !== undefined && (
              <AppText variant="caption" color="onHeroSecondary">
                {basis}
              </AppText>
            )}
          </WrappingRow>
          {onPress && <Icon name="chevron-forward" color="onHero" />}
        </View>
        <FittedAmount text={amountText} unit={unit} variant="display" color="heroAccent" />
        {caption !== undefined && (
          <AppText variant="caption" color="onHeroSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {metrics.length > 0 && (
        <Columns
          minColumnWidth={Math.max(
            MIN_METRIC_WIDTH,
            ...metrics.map(({ text }) => text.length * METRIC_CHARACTER_WIDTH),
          )}
        >
          {metrics.map(({ label, text }) => (
            <View key={label} style={styles.metric}>
              <AppText variant="caption" color="onHeroSecondary">
                {label}
              </AppText>
              <FittedAmount text={text} variant="label" color="onHero" />
            </View>
          ))}
        </Columns>
      )}
      {children}
    </View>
  );
  if (!onPress) return content;

  const accessibilityLabelParts = [
    `${title} ${amountText}${unit}`,
    ...metrics.map(({ label, text }) => `${label} ${text}`),
  ];
  return (
    <Touchable aria-label={accessibilityLabelParts.join(', ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  titleText: { flexShrink: 1 },
  metric: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.heroCell,
  },
}));
