import type { ReactElement } from 'react';
import type { RateSet } from '@/domain/rates/rateSet';
import { AdvancedOptionsCard } from '@/shared/components/fields/AdvancedOptionsCard';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import type { BoundForm } from '@/shared/form/bindForm';
import { formatPercent } from '@/shared/format/numberFormat';
import type { NetPayFormValues } from '../netPayForm';
import { describeAdvancedOptions } from '../netPayLabels';

type Props = Readonly<{ form: BoundForm<NetPayFormValues>; rates: RateSet }>;

/** Renders only under rates at which the occupation changes the result. */
export function FreelanceOptionsCard({ form, rates }: Props): ReactElement | null {
  if (rates.freelanceExceptedRate === rates.freelanceRate) return null;
  return (
    <AdvancedOptionsCard
      defaultCaption="세율이 다른 업종"
      changedOptions={describeAdvancedOptions(form.values)}
      hasError={false}
    >
      <SwitchField
        label="세율 예외 업종"
        caption={`의료 용역, 보험설계사, 방문판매원, 음료 배달원은 ${formatPercent(rates.freelanceExceptedRate)}를 떼요.`}
        {...form.bindChoice('isExceptedOccupation')}
      />
    </AdvancedOptionsCard>
  );
}
