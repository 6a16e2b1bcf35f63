import { memo, type ReactElement } from 'react';
import { getPremiumId } from '@/domain/netPay/deductions';
import { INSURANCES, type Insurance } from '@/domain/netPay/netPayInput';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import type { NetPayFormValues } from '../netPayForm';
import { DEDUCTION_LABELS, EXEMPTION_REASONS, LONG_TERM_CARE_DEPENDENCY } from '../netPayLabels';

type Props = Readonly<{
  exemptInsurances: readonly Insurance[];
  setValues: (changes: Partial<NetPayFormValues>) => void;
}>;

export const InsuranceSwitches = memo(function InsuranceSwitches({
  exemptInsurances,
  setValues,
}: Props): ReactElement[] {
  function setEnrollment(insurance: Insurance, isEnrolled: boolean): void {
    const otherExemptions = exemptInsurances.filter((name) => name !== insurance);
    setValues({
      exemptInsurances: isEnrolled ? otherExemptions : [...otherExemptions, insurance],
      isShortHoursExemption: false,
    });
  }

  return INSURANCES.map((insurance) => {
    const followsHealth = insurance === 'longTermCare' && exemptInsurances.includes('health');
    return (
      <SwitchField
        key={insurance}
        label={DEDUCTION_LABELS[getPremiumId(insurance)]}
        caption={followsHealth ? LONG_TERM_CARE_DEPENDENCY : EXEMPTION_REASONS[insurance]}
        isDisabled={followsHealth}
        value={!followsHealth && !exemptInsurances.includes(insurance)}
        onChange={(isEnrolled) => setEnrollment(insurance, isEnrolled)}
      />
    );
  });
});
