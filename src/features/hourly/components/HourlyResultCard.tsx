import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculatePayAfterProbation, type HourlyResult } from '@/domain/hourly/calculateHourlyPay';
import type { HourlyInput } from '@/domain/hourly/hourlyInput';
import type { RateSet } from '@/domain/rates/rateSet';
import { WEEKS_PER_MONTH } from '@/domain/workingHours';
import { compactList } from '@/shared/compactList';
import { AppText } from '@/shared/components/AppText';
import { Card, Divider } from '@/shared/components/Card';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { LinkRow } from '@/shared/components/LinkRow';
import { Notice } from '@/shared/components/Notice';
import { ValueRow } from '@/shared/components/ValueRow';
import type { ChoiceBinding } from '@/shared/form/bindForm';
import { formatHours, formatSignedWon, formatWon } from '@/shared/format/numberFormat';
import { spacing } from '@/shared/theme/tokens';
import { describeHolidayIneligibility, getHolidayBadge } from '../hourlyLabels';
import { useSendToNetPay } from '../useSendToNetPay';

type Props = Readonly<{
  input: HourlyInput;
  result: HourlyResult;
  rateSet: RateSet;
  fiveOrMoreEmployeesBinding: ChoiceBinding<boolean>;
}>;

export function HourlyResultCard({
  input,
  result,
  rateSet,
  fiveOrMoreEmployeesBinding,
}: Props): ReactElement {
  const sendToNetPay = useSendToNetPay(result);
  const premiumHours = compactList([
    result.overtimeHours > 0 && `연장 ${formatHours(result.overtimeHours)}`,
    result.nightHours > 0 && `야간 ${formatHours(result.nightHours)}`,
  ]);

  return (
    <Card style={styles.card}>
      {input.probation && (
        <ValueRow label="수습 시급" value={formatWon(result.effectiveHourlyRate)} />
      )}
      <ValueRow label="주급" value={formatWon(result.weeklyPay)} />
      <View>
        <ValueRow
          label="주휴수당"
          badge={getHolidayBadge(result)}
          value={formatSignedWon(result.holidayAllowance)}
        />
        {result.holidayHours === 0 && (
          <AppText variant="caption" color="textSecondary">
            {describeHolidayIneligibility(result)}
          </AppText>
        )}
      </View>
      {result.overtimeNightPay > 0 && (
        <ValueRow label="연장·야간 가산수당" value={formatSignedWon(result.overtimeNightPay)} />
      )}
      <ValueRow
        label="월급"
        caption={`${formatWon(result.weeklyTotal)} × ${WEEKS_PER_MONTH}주`}
        value={formatWon(result.monthlyPay)}
        isResult
      />
      {input.probation && (
        <ValueRow
          label="4개월째부터 월급"
          value={formatWon(calculatePayAfterProbation(input, rateSet))}
        />
      )}
      {result.isBelowMinimumWageOnProbation && (
        <Notice
          tone="warning"
          message="계약이 1년 미만이거나 단순노무(배달, 청소 등)라면 수습이어도 최저임금을 다 받아야 해요."
        />
      )}
      {premiumHours.length > 0 && (
        <>
          <Divider />
          <SwitchField
            label="5인 이상 사업장"
            caption={`5인 이상이면 ${premiumHours.join(', ')}에 매주 ${formatWon(result.details.overtimeNightPremium.amount)}을 더 받아요.`}
            {...fiveOrMoreEmployeesBinding}
          />
        </>
      )}
      <View style={styles.link}>
        <Divider />
        <LinkRow label="실수령액으로 보내기" onPress={sendToNetPay} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  link: { gap: spacing.xs },
});
