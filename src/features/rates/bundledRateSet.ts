import { parseRateSet } from '@/domain/rates/parseRateSet';
import bundledRatesFile from '../../../rates/2026.json';

export const bundledRateSet = parseRateSet(bundledRatesFile);
