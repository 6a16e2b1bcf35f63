import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 40;

export type RecordName = Readonly<{ name: string; characterCount: number; isValid: boolean }>;

/** Trims `text` and counts the characters that a reader sees, so that an emoji counts as one. */
export function parseRecordName(text: string): RecordName {
  const name = text.trim();
  const characterCount = countGraphemes(name);
  return {
    name,
    characterCount,
    isValid: characterCount >= 1 && characterCount <= MAX_NAME_LENGTH,
  };
}
