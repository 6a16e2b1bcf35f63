import type { ReactElement } from 'react';
import { getFreelanceRate } from '@/domain/netPay/calculateIncomeTax';
import { calculateNetPay } from '@/domain/netPay/calculateNetPay';
import { getRatesForMonth } from '@/domain/rates/getRatesForMonth';
import { RateYearNotice } from '@/features/rates/RateYearNotice';
import { useRatePeriod } from '@/features/rates/useRateSet';
import { Notice } from '@/shared/components/Notice';
import { CalculatorScreen } from '@/shared/components/screens/CalculatorScreen';
import { ResultFooter } from '@/shared/components/screens/ResultFooter';
import { bindForm } from '@/shared/form/bindForm';
import { formatWon } from '@/shared/format/numberFormat';
import { DeductionFieldsCard } from './components/DeductionFieldsCard';
import { EmployeeOptionsCard } from './components/EmployeeOptionsCard';
import { FreelanceOptionsCard } from './components/FreelanceOptionsCard';
import { GrossCard } from './components/GrossCard';
import { ModeControl } from './components/ModeControl';
import { PayMonthChip } from './components/PayMonthChip';
import { RequiredGrossCard } from './components/RequiredGrossCard';
import { useNetPayForm } from './netPayForm';
import { describeNegativeNetPay } from './netPayLabels';
import { buildNetPaySnapshot } from './netPaySnapshot';
import { parseNetPayForm } from './parseNetPayForm';

export function NetPayScreen(): ReactElement {
  const formState = useNetPayForm((state) => state);
  const { values } = formState;
  const { rateSet, payMonth: defaultPayMonth } = useRatePeriod(values.payYearMonth?.year);
  const payMonth = values.payYearMonth?.month ?? defaultPayMonth;
  const rates = getRatesForMonth(rateSet, payMonth);

  const { input, conditions, gross, errors } = parseNetPayForm(values, payMonth);
  const form = bindForm(formState, errors);
  const netPay = input && calculateNetPay(input, rateSet).netPay;
  const isNegative = netPay !== null && netPay < 0;
  // Minimum premiums make the first digits of any gross negative.
  const isGrossIncomplete = isNegative && formState.focusedField === 'gross';
  const isEmployee = values.mode === 'employee';

  return (
    <CalculatorScreen
      key={formState.replacementCount}
      title="실수령액"
      headerAction={
        <PayMonthChip
          year={rateSet.year}
          month={payMonth}
          onChange={form.bindChoice('payYearMonth').onChange}
        />
      }
      footer={
        <ResultFooter
          label="예상 월 실수령액"
          hint={form.errorHint ?? '세전 금액을 넣어 주세요'}
          result={
            input && netPay !== null
              ? {
                  text: isGrossIncomplete ? '…' : formatWon(netPay),
                  buildSnapshot: () => buildNetPaySnapshot(input, rateSet),
                }
              : null
          }
        />
      }
    >
      <RateYearNotice />
      <ModeControl
        freelanceRate={getFreelanceRate(rates, values.isExceptedOccupation)}
        {...form.bindChoice('mode')}
      />
      {isEmployee && values.isShortHoursExemption && (
        <Notice message="월 60시간 미만이라 국민연금과 건강보험을 껐어요. 내고 있다면 상세 조건에서 켜 주세요." />
      )}
      <GrossCard form={form} gross={gross} />
      {input && isNegative && !isGrossIncomplete && (
        <Notice tone="warning" message={describeNegativeNetPay(input)} />
      )}
      {isEmployee && <DeductionFieldsCard form={form} rates={rates} />}
      {isEmployee ? (
        <EmployeeOptionsCard form={form} rates={rates} />
      ) : (
        <FreelanceOptionsCard form={form} rates={rates} />
      )}
      <RequiredGrossCard conditions={conditions} rateSet={rateSet} />
    </CalculatorScreen>
  );
}
