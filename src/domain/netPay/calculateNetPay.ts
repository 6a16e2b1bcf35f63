import { getRatesForMonth } from '../rates/getRatesForMonth';
import type { RateSet } from '../rates/rateSet';
import { calculateLocalIncomeTax, type RatedAmount } from '../withholding';
import { calculateIncomeTax, type IncomeTax } from './calculateIncomeTax';
import { calculateMonthlyGross, type MonthlyGross } from './calculateMonthlyGross';
import { calculatePremiums, type Premiums } from './calculatePremiums';
import { sumDeductions, type Deductions } from './deductions';
import type { NetPayInput } from './netPayInput';

export type NetPayResult = Deductions &
  Readonly<{
    monthlyGross: number;
    taxablePay: number;
    totalPremium: number;
    totalTax: number;
    netPay: number;
    details: Readonly<{
      /** The rates in force in `payMonth`. */
      rates: RateSet;
      gross: MonthlyGross;
      /** Null in freelance mode, where every premium is 0. */
      premiums: Premiums | null;
      incomeTax: IncomeTax;
      localIncomeTax: RatedAmount;
    }>;
  }>;

export function calculateNetPay(input: NetPayInput, rateSet: RateSet): NetPayResult {
  const rates = getRatesForMonth(rateSet, input.payMonth);
  const isEmployee = input.mode === 'employee';
  const gross = calculateMonthlyGross(input);
  const taxablePay = gross.amount - (isEmployee ? input.nonTaxable : 0);

  const premiums = isEmployee ? calculatePremiums(input, taxablePay, rates) : null;
  const incomeTax = calculateIncomeTax(input, gross.amount, taxablePay, rates);
  const localIncomeTax = calculateLocalIncomeTax(incomeTax.amount, rates);
  const deductions: Deductions = {
    pensionPremium: premiums?.pension.amount ?? 0,
    healthPremium: premiums?.health.amount ?? 0,
    longTermCarePremium: premiums?.longTermCare.amount ?? 0,
    employmentPremium: premiums?.employment.amount ?? 0,
    incomeTax: incomeTax.amount,
    localIncomeTax: localIncomeTax.amount,
  };
  const totalDeduction = sumDeductions(deductions);
  const totalTax = incomeTax.amount + localIncomeTax.amount;

  return {
    ...deductions,
    monthlyGross: gross.amount,
    taxablePay,
    totalPremium: totalDeduction - totalTax,
    totalTax,
    netPay: gross.amount - totalDeduction,
    details: { rates, gross, premiums, incomeTax, localIncomeTax },
  };
}
