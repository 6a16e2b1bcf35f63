import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BASE_YEARLY_DAYS } from '@/domain/leave/buildGrantSchedule';
import type { Eligibility } from '@/domain/severance/assessEligibility';
import { AppText } from '@/shared/components/AppText';
import { InsetPanel } from '@/shared/components/Card';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { formatLongDate } from '@/shared/format/dateFormat';
import { formatDays } from '@/shared/format/numberFormat';
import { createThemedStyles } from '@/shared/theme/theme';
import { radius, spacing } from '@/shared/theme/tokens';

export function QualifyingProgress({
  eligibility,
}: Readonly<{ eligibility: Eligibility }>): ReactElement {
  const styles = useStyles();
  const { serviceDays, daysUntilQualifying, qualifyingDate } = eligibility;
  return (
    <>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { flex: serviceDays }]} />
        <View style={{ flex: daysUntilQualifying }} />
      </View>
      <WrappingRow isJustified>
        <AppText variant="label">{`재직 ${formatDays(serviceDays)}`}</AppText>
        <AppText
          variant="label"
          color="primary"
        >{`${formatDays(daysUntilQualifying)} 남았어요`}</AppText>
      </WrappingRow>
      <InsetPanel>
        <AppText variant="detail">
          <AppText variant="detailStrong">{formatLongDate(qualifyingDate)}</AppText>
          까지 일하면 퇴직금이 생겨요.
        </AppText>
        <AppText variant="detail">{`하루 더 일하면 연차 ${formatDays(BASE_YEARLY_DAYS)}도 생겨요.`}</AppText>
      </InsetPanel>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 10,
    flexDirection: 'row',
    marginTop: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  fill: { borderRadius: radius.pill, backgroundColor: colors.primary },
}));
