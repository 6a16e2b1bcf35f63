import type { ReactElement } from 'react';
import { WITHHOLDING_PERCENTS } from '@/domain/netPay/netPayInput';
import type { RateSet } from '@/domain/rates/rateSet';
import { Divider } from '@/shared/components/Card';
import { AdvancedOptionsCard } from '@/shared/components/fields/AdvancedOptionsCard';
import { AmountField } from '@/shared/components/fields/AmountField';
import { StackedField } from '@/shared/components/fields/FieldLayouts';
import { SegmentedControl } from '@/shared/components/fields/SegmentedControl';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import type { BoundForm } from '@/shared/form/bindForm';
import { formatPercent } from '@/shared/format/numberFormat';
import type { NetPayFormValues } from '../netPayForm';
import { describeAdvancedOptions } from '../netPayLabels';
import { InsuranceSwitches } from './InsuranceSwitches';

const WITHHOLDING_OPTIONS = WITHHOLDING_PERCENTS.map((value) => ({ value, label: `${value}%` }));

type Props = Readonly<{ form: BoundForm<NetPayFormValues>; rates: RateSet }>;

export function EmployeeOptionsCard({ form, rates }: Props): ReactElement {
  const { exemptInsurances, isFlatTax, period } = form.values;
  return (
    <AdvancedOptionsCard
      defaultCaption="보험 가입 여부 · 원천징수 비율 · 외국인"
      changedOptions={describeAdvancedOptions(form.values)}
      hasError={form.hasVisibleError('pensionBase', 'healthBase')}
    >
      <InsuranceSwitches exemptInsurances={exemptInsurances} setValues={form.setValues} />
      {!exemptInsurances.includes('pension') && (
        <AmountField
          label="국민연금 기준소득월액 (선택)"
          caption="지난해 소득으로 매년 7월에 정해져요. 비워 두면 월급으로 계산해요."
          {...form.bindText('pensionBase')}
        />
      )}
      {!exemptInsurances.includes('health') && (
        <AmountField
          label="건강보험 보수월액 (선택)"
          caption="지난해 소득으로 매년 4월에 정해져요. 비워 두면 월급으로 계산해요."
          {...form.bindText('healthBase')}
        />
      )}
      <Divider />
      <SwitchField
        label="외국인 단일세율"
        caption={`공제 없이 월급의 ${formatPercent(rates.foreignFlatTaxRate)}를 내요. 회사에 신청했을 때만 켜세요.`}
        {...form.bindChoice('isFlatTax')}
      />
      {!isFlatTax && (
        <StackedField label="소득세 원천징수 비율" caption="회사에 따로 신청했을 때만 바꾸세요.">
          <SegmentedControl
            label="소득세 원천징수 비율"
            options={WITHHOLDING_OPTIONS}
            {...form.bindChoice('withholdingPercent')}
          />
        </StackedField>
      )}
      <Divider />
      <SwitchField
        label="퇴직금 포함 연봉"
        caption={
          period === 'annual'
            ? '연봉을 12가 아닌 13으로 나눠요.'
            : '세전 금액을 연봉으로 넣을 때만 써요.'
        }
        isDisabled={period !== 'annual'}
        value={period === 'annual' && form.values.includesSeverance}
        onChange={form.bindChoice('includesSeverance').onChange}
      />
    </AdvancedOptionsCard>
  );
}
