import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MONTHS_PER_YEAR } from '@/domain/calendarDate';
import { getRatesForMonth } from '@/domain/rates/getRatesForMonth';
import { CHECK_OUTCOME_MESSAGES } from '@/features/rates/checkOutcomeMessages';
import { isSuccessfulOutcome } from '@/features/rates/classifyRatesResponse';
import { findRateSet } from '@/features/rates/rateSelection';
import { useRatesStore } from '@/features/rates/ratesStore';
import { RateYearControl } from '@/features/rates/RateYearControl';
import { useRatePeriod } from '@/features/rates/useRateSet';
import { useSelectRateYear } from '@/features/rates/useSelectRateYear';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { ValueRow } from '@/shared/components/ValueRow';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { formatTimestamp } from '@/shared/format/dateFormat';
import { buildRateRows } from './buildRateRows';

export function RatesCard(): ReactElement {
  const { rateSet, payMonth } = useRatePeriod();
  const { rateSets, settings, isChecking, lastOutcome, checkRates } = useRatesStore(
    (state) => state,
  );
  const selectRateYear = useSelectRateYear();
  const previousSet = findRateSet(rateSets, rateSet.year - 1);
  const rows = buildRateRows(
    getRatesForMonth(rateSet, payMonth),
    previousSet && getRatesForMonth(previousSet, MONTHS_PER_YEAR),
  );

  async function checkRatesAndAnnounce(): Promise<void> {
    const outcome = await checkRates();
    if (outcome) AccessibilityInfo.announceForAccessibility(CHECK_OUTCOME_MESSAGES[outcome]);
  }

  return (
    <Card>
      <WrappingRow isJustified>
        <AppText role="heading" variant="heading">
          요율
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${rateSet.year}년 ${payMonth}월 · 근로자 몫`}</AppText>
      </WrappingRow>
      <RateYearControl value={rateSet.year} onChange={selectRateYear} />
      {rows.map(({ label, value, previousValue }) => (
        <ValueRow
          key={label}
          label={label}
          value={value}
          valuePrefix={previousValue && `${previousValue} → `}
        />
      ))}
      <Button
        label={isChecking ? '확인하고 있어요' : '지금 요율 확인'}
        icon="refresh"
        variant="secondary"
        isBusy={isChecking}
        onPress={checkRatesAndAnnounce}
      />
      {lastOutcome && !isChecking && (
        <Notice
          tone={isSuccessfulOutcome(lastOutcome) ? 'primary' : 'warning'}
          message={CHECK_OUTCOME_MESSAGES[lastOutcome]}
        />
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {settings.lastRateCheck
          ? `마지막 확인 ${formatTimestamp(settings.lastRateCheck)}`
          : '아직 확인하지 못했어요'}
      </AppText>
    </Card>
  );
}
