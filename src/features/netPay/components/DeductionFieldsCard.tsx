import type { ReactElement } from 'react';
import type { RateSet } from '@/domain/rates/rateSet';
import { Card } from '@/shared/components/Card';
import { InlineAmountField } from '@/shared/components/fields/AmountField';
import { StepperField } from '@/shared/components/fields/StepperField';
import type { BoundForm } from '@/shared/form/bindForm';
import { formatKoreanWon } from '@/shared/format/numberFormat';
import type { NetPayFormValues } from '../netPayForm';
import { CHILDREN_RANGE, DEPENDENTS_RANGE } from '../parseNetPayForm';

type Props = Readonly<{ form: BoundForm<NetPayFormValues>; rates: RateSet }>;

export function DeductionFieldsCard({ form, rates }: Props): ReactElement {
  return (
    <Card>
      <InlineAmountField
        label="월 비과세액"
        caption={`식대 ${formatKoreanWon(rates.mealAllowanceLimit)}까지`}
        {...form.bindText('nonTaxable')}
      />
      <StepperField
        label="부양가족"
        caption="본인 포함"
        range={DEPENDENTS_RANGE}
        {...form.bindText('dependents')}
      />
      <StepperField
        label="자녀"
        caption="8세부터 20세까지"
        range={CHILDREN_RANGE}
        {...form.bindText('children')}
      />
    </Card>
  );
}
