import type { ReactElement } from 'react';
import { AmountField } from '@/shared/components/fields/AmountField';
import type { TextFieldBinding } from '@/shared/form/bindForm';

export function OrdinaryWageField(binding: TextFieldBinding): ReactElement {
  return (
    <AmountField
      label="월 통상임금 (선택)"
      caption="기본급 + 고정 수당 + 정기 상여금 ÷ 12 (연장·야간수당 제외)"
      {...binding}
    />
  );
}
