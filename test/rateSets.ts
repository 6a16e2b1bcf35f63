import { parseRateSet } from '@/domain/rates/parseRateSet';
import rates2026 from '../rates/2026.json';
import rates2027 from '../rates/2027.json';

export const rateSet2026 = parseRateSet(rates2026);
export const rateSet2027 = parseRateSet(rates2027);
