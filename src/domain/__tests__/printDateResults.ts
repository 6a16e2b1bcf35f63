// The child process of timeZones.test.ts. Its argument is a JSON array of employments.
import { createSeveranceInput } from '../../../test/inputs';
import { rateSet2026 } from '../../../test/rateSets';
import { calculateAnnualLeave } from '../leave/calculateAnnualLeave';
import { calculateSeverance } from '../severance/calculateSeverance';

const results = JSON.parse(process.argv[2]).map((employment) => ({
  severance: calculateSeverance(createSeveranceInput(employment), rateSet2026),
  leave: calculateAnnualLeave(employment),
}));
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

console.log(JSON.stringify({ timeZone, results }));
