import { findCauses } from './findCauses';

describe('order of causes', () => {
  test('prefers combinedHealthLine to notEnrolled for long-term care of 0', () => {
    const causes = findCauses({ healthPremium: 122_020, longTermCarePremium: 0 });

    expect(causes.longTermCarePremium.kind).toBe('combinedHealthLine');
  });

  test('prefers employerShare to assessedBase', () => {
    const causes = findCauses({ pensionPremium: 152_000 }, { pensionBase: 1_600_000 });

    expect(causes.pensionPremium.kind).toBe('employerShare');
  });

  test('prefers otherRates to nonTaxable', () => {
    // 1,800,000 at the 2027 rate and 2,000,000 at the 2026 rate both give 18,000.
    const overrides = { gross: 2_000_000, nonTaxable: 200_000 };

    expect(findCauses({ employmentPremium: 18_000 }, overrides).employmentPremium.kind).toBe(
      'otherRates',
    );
  });

  test('prefers followsHealthPremium to nonTaxable', () => {
    const causes = findCauses({ healthPremium: 100_660, longTermCarePremium: 13_220 });

    expect(causes.longTermCarePremium.kind).toBe('followsHealthPremium');
  });

  test('prefers nonTaxable to assessedBase', () => {
    expect(findCauses({ pensionPremium: 133_000 }).pensionPremium.kind).toBe('nonTaxable');
  });

  test('prefers nonTaxable to withholdingPercent', () => {
    expect(findCauses({ incomeTax: 0 }, { gross: 1_060_000 }).incomeTax.kind).toBe('nonTaxable');
  });

  test('prefers withholdingPercent to familySize', () => {
    const causes = findCauses({ incomeTax: 0 }, { gross: 1_260_000, nonTaxable: 200_000 });

    expect(causes.incomeTax.kind).toBe('withholdingPercent');
  });

  test('prefers withholdingPercent to followsIncomeTax', () => {
    const causes = findCauses({ incomeTax: 89_220, localIncomeTax: 8_920 });

    expect(causes.localIncomeTax.kind).toBe('withholdingPercent');
  });

  test('prefers followsIncomeTax to freelance', () => {
    const causes = findCauses({ incomeTax: 90_000, localIncomeTax: 9_000 });

    expect(causes.localIncomeTax.kind).toBe('followsIncomeTax');
  });

  test('prefers the nearest family size', () => {
    expect(findCauses({ incomeTax: 0 }).incomeTax.scenario.input).toMatchObject({
      dependents: 3,
      children: 2,
    });
  });
});

describe('30% bound on an assessed base', () => {
  test.each([
    ['pensionPremium', 99_750, { pensionBase: 2_100_000 }],
    ['pensionPremium', 185_250, { pensionBase: 3_900_000 }],
    ['healthPremium', 75_490, { healthBase: 2_100_000 }],
    ['healthPremium', 140_200, { healthBase: 3_900_000 }],
  ])('includes %s %i', (id, amount, input) => {
    expect(findCauses({ [id]: amount })[id]).toMatchObject({
      kind: 'assessedBase',
      scenario: { input },
    });
  });

  test.each([
    ['pensionPremium', 99_700],
    ['pensionPremium', 185_290],
    ['healthPremium', 75_480],
    ['healthPremium', 140_210],
  ])('excludes %s %i', (id, amount) => {
    expect(findCauses({ [id]: amount })).toEqual({});
  });

  test('is measured from taxable pay, not from a base already entered', () => {
    expect(findCauses({ pensionPremium: 190_000 }, { pensionBase: 3_900_000 })).toEqual({});
  });
});

describe('an over-deduction has no cause', () => {
  test('when no base gives the exact premium', () => {
    expect(findCauses({ pensionPremium: 142_510, healthPremium: 107_855 })).toEqual({});
  });

  test('when the pension premium exceeds its maximum', () => {
    expect(findCauses({ pensionPremium: 332_500 }, { gross: 7_000_000 })).toEqual({});
  });

  test('when the insurance has no assessed base', () => {
    expect(findCauses({ employmentPremium: 27_900 })).toEqual({});
  });

  test('when an exempt insurance is charged', () => {
    expect(findCauses({ pensionPremium: 142_500 }, { exemptInsurances: ['pension'] })).toEqual({});
  });

  test('when exempt long-term care is charged on the health line', () => {
    expect(findCauses({ healthPremium: 122_020 }, { exemptInsurances: ['longTermCare'] })).toEqual(
      {},
    );
  });

  test.each([8_920, 9_000, 57_000])(
    'when local tax %i exceeds a tenth of the typed income tax',
    (localIncomeTax) => {
      expect(findCauses({ incomeTax: 74_350, localIncomeTax })).toEqual({});
    },
  );

  test('when long-term care exceeds its ratio of the typed health premium', () => {
    const typed = { healthPremium: 100_660, longTermCarePremium: 14_170 };

    expect(findCauses(typed, { nonTaxable: 200_000 })).toEqual({});
  });
});

test('finds notEnrolled for long-term care even when the health premium differs', () => {
  const causes = findCauses({ healthPremium: 111_440, longTermCarePremium: 0 });

  expect(causes.longTermCarePremium.kind).toBe('notEnrolled');
});
