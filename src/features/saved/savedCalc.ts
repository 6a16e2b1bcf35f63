import { z } from 'zod';
import {
  calculationSnapshotSchema,
  type CalculationSnapshot,
} from '@/shared/snapshot/calculationSnapshot';

export const MAX_SAVED_RECORDS = 300;
export const SAVED_SCHEMA_VERSION = 1;

const recordMetadataSchema = z.object({
  schemaVersion: z.literal(SAVED_SCHEMA_VERSION),
  id: z.string().min(1),
  name: z.string().min(1),
  createdAt: z.string().datetime(),
  updatedAt: z.string().datetime(),
});

export type SavedCalc = CalculationSnapshot & Readonly<z.infer<typeof recordMetadataSchema>>;
export type SavedNetPay = Extract<SavedCalc, { type: 'net' }>;

/** Throws for a corrupt record, and for one with another `schemaVersion`. */
export function parseSavedCalc(json: unknown): SavedCalc {
  return { ...recordMetadataSchema.parse(json), ...calculationSnapshotSchema.parse(json) };
}

export function isSavedNetPay(record: SavedCalc): record is SavedNetPay {
  return record.type === 'net';
}
