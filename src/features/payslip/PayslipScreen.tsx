import { Fragment, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { calculateNetPay } from '@/domain/netPay/calculateNetPay';
import { DEDUCTION_IDS, type DeductionId, type Deductions } from '@/domain/netPay/deductions';
import type { PayslipDeductions, Scenario } from '@/domain/payslip/payslip';
import { reconcilePayslip } from '@/domain/payslip/reconcilePayslip';
import { buildNetPaySnapshot } from '@/features/netPay/netPaySnapshot';
import { RateYearNotice } from '@/features/rates/RateYearNotice';
import { useRateSet } from '@/features/rates/useRateSet';
import type { StackScreenProps } from '@/navigation/routes';
import { AppText } from '@/shared/components/AppText';
import { Card, Divider } from '@/shared/components/Card';
import { PageScrollView } from '@/shared/components/screens/PageScrollView';
import { TextButton } from '@/shared/components/TextButton';
import { useShowToast } from '@/shared/components/Toast';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { bindForm } from '@/shared/form/bindForm';
import { formatWon } from '@/shared/format/numberFormat';
import { sizes, spacing } from '@/shared/theme/tokens';
import { DeductionRow } from './components/DeductionRow';
import { RecalculationCard } from './components/RecalculationCard';
import { ReconciliationCard } from './components/ReconciliationCard';
import { EMPTY_PAYSLIP_VALUES, parsePayslipForm, usePayslipForm } from './payslipForm';
import { usePayslipCauses } from './usePayslipCauses';
import { usePayslipSnapshot } from './usePayslipSnapshot';

export function PayslipScreen(props: StackScreenProps<'Payslip'>): ReactElement {
  return (
    <PageScrollView hasBottomInset>
      <PayslipCheck {...props} />
    </PageScrollView>
  );
}

function PayslipCheck({ navigation, route }: StackScreenProps<'Payslip'>): ReactElement {
  const originalSnapshot = route.params.snapshot;
  const [snapshot, replaceSnapshot] = usePayslipSnapshot(route.params);
  const { input } = snapshot;
  const rateSet = useRateSet(snapshot.rateYear);
  const result = calculateNetPay(input, rateSet);

  const formState = usePayslipForm((state) => state);
  const { deductions, otherDeductions, paidAmount, errors } = parsePayslipForm(formState.values);
  const form = bindForm(formState, errors);
  const { causes, isStale } = usePayslipCauses({ input, rateSet });
  const completeDeductions = omitIncompleteLine(deductions, result, isStale);
  const showToast = useShowToast();

  const clearForm = useLatestCallback(() => form.setValues(EMPTY_PAYSLIP_VALUES));
  const applyScenario = useLatestCallback((scenario: Scenario) => {
    Keyboard.dismiss();
    replaceSnapshot(buildNetPaySnapshot(scenario.input, scenario.rateSet));
    showToast('바꾼 조건으로 다시 계산했어요');
  });

  return (
    <>
      <View style={styles.text}>
        <WrappingRow isJustified style={styles.heading}>
          <AppText role="heading" variant="title">
            {describeProgress(completeDeductions, result)}
          </AppText>
          {Object.values(form.values).some(Boolean) && (
            <TextButton label="모두 지우기" onPress={clearForm} />
          )}
        </WrappingRow>
        <AppText color="textSecondary">급여명세서에 적힌 공제액을 넣어 보세요.</AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`세전 ${formatWon(result.monthlyGross)} · ${rateSet.year}년 ${input.payMonth}월 기준`}</AppText>
      </View>
      <RateYearNotice />
      <Card>
        {DEDUCTION_IDS.map((id, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <DeductionRow
              id={id}
              calculatedAmount={result[id]}
              typedAmount={completeDeductions[id]}
              cause={causes[id]}
              isCauseStale={isStale(id)}
              onApply={applyScenario}
              {...form.bindText(id)}
            />
          </Fragment>
        ))}
      </Card>
      {snapshot !== originalSnapshot && (
        <RecalculationCard
          original={originalSnapshot}
          recalculated={snapshot}
          onOpen={() => navigation.popTo('Breakdown', { snapshot })}
          onRevert={() => replaceSnapshot(originalSnapshot)}
        />
      )}
      <ReconciliationCard
        form={form}
        monthlyGross={result.monthlyGross}
        reconciliation={
          paidAmount === undefined
            ? null
            : reconcilePayslip({ deductions, otherDeductions, paidAmount }, result)
        }
      />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        금액으로 짐작한 이유예요. 정확한 내용은 회사에 물어보세요.
      </AppText>
    </>
  );
}

/** Omits a line that is being edited and still has fewer digits than its calculated amount. */
function omitIncompleteLine(
  typed: PayslipDeductions,
  calculated: Deductions,
  isEdited: (id: DeductionId) => boolean,
): PayslipDeductions {
  const incompleteId = DEDUCTION_IDS.find(
    (id) => isEdited(id) && String(typed[id] ?? '').length < String(calculated[id]).length,
  );
  return incompleteId ? { ...typed, [incompleteId]: undefined } : typed;
}

function describeProgress(typed: PayslipDeductions, calculated: Deductions): string {
  const typedIds = DEDUCTION_IDS.filter((id) => typed[id] !== undefined);
  const mismatchCount = typedIds.filter((id) => typed[id] !== calculated[id]).length;
  if (typedIds.length === 0) return '명세서와 같을까요?';
  if (mismatchCount === 0) return `넣은 ${typedIds.length}개가 계산과 같아요`;
  return `${typedIds.length}개 중 ${mismatchCount}개가 달라요`;
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  heading: { minHeight: sizes.touchTarget },
});
