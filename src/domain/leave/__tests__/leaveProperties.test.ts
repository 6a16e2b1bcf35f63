import * as fc from 'fast-check';
import { addCalendarDays } from '../../calendarDate';
import { calculateAnnualLeave } from '../calculateAnnualLeave';

const RUN_OPTIONS = { seed: 2026, numRuns: 500 };

const dayCountArbitrary = fc.oneof(...[40, 800, 15_000].map((max) => fc.integer({ min: 1, max })));
const inputArbitrary = fc
  .tuple(fc.nat(9_000), dayCountArbitrary, fc.constantFrom('hireDate', 'fiscalYear'))
  .map(([startOffset, endOffset, leaveBasis]) => {
    const start = addCalendarDays('2005-01-01', startOffset);
    return { start, end: addCalendarDays(start, endOffset), leaveBasis };
  });

test('totalGrantedDays never falls as end advances', () => {
  const property = fc.property(inputArbitrary, dayCountArbitrary, (input, dayCount) => {
    const earlierResult = calculateAnnualLeave(input);
    const laterResult = calculateAnnualLeave({
      ...input,
      end: addCalendarDays(input.end, dayCount),
    });

    expect(laterResult.totalGrantedDays).toBeGreaterThanOrEqual(earlierResult.totalGrantedDays);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('grants lie between start and end, in date order', () => {
  const property = fc.property(inputArbitrary, (input) => {
    const { grants } = calculateAnnualLeave(input);
    const dates = [input.start, ...grants.map(({ date }) => date), input.end];

    expect(dates).toEqual([...dates].sort());
  });

  fc.assert(property, RUN_OPTIONS);
});

test('nextGrant and nextIncrease always exist after end', () => {
  const property = fc.property(inputArbitrary, (input) => {
    const { nextGrant, nextIncrease } = calculateAnnualLeave(input);

    return nextGrant.date > input.end && nextIncrease.date > input.end;
  });

  fc.assert(property, RUN_OPTIONS);
});
