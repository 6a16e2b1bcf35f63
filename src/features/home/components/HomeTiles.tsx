import type { ReactElement } from 'react';
import { useSavedList } from '@/features/saved/savedListStore';
import { useOpenTab } from '@/navigation/useOpenTab';
import { AppText } from '@/shared/components/AppText';
import { Columns } from '@/shared/components/Columns';
import { IconTile } from '@/shared/components/IconTile';
import { Touchable } from '@/shared/components/Touchable';
import { CALCULATORS } from '@/shared/snapshot/calculators';
import { createThemedStyles } from '@/shared/theme/theme';
import { radius, spacing } from '@/shared/theme/tokens';

export function HomeTiles(): ReactElement {
  const styles = useStyles();
  const openTab = useOpenTab();
  const recordCount = useSavedList(({ records }) => records.length);
  const savedTile = {
    label: '저장한 계산',
    caption: recordCount > 0 ? `${recordCount}개 · 나란히 비교` : '모아 보고 비교하기',
    icon: 'bookmark',
    tone: 'neutral',
    route: 'Saved',
  } as const;

  return (
    <Columns minColumnWidth={136} gap={spacing.md}>
      {[...Object.values(CALCULATORS), savedTile].map(({ label, caption, icon, tone, route }) => (
        <Touchable
          key={route}
          aria-label={`${label}, ${caption}`}
          onPress={() => openTab(route)}
          style={styles.tile}
        >
          <IconTile icon={icon} tone={tone} />
          <AppText variant="heading" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </Touchable>
      ))}
    </Columns>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  label: { marginTop: spacing.xl },
}));
