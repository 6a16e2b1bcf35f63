/** Reads a count of hours, days or people with at most two decimals. "14,5" is 14.5. */
export function parseQuantityText(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/\s*(시간|일|명)$/, '')
    .replace(',', '.');
  return /^(\d{1,9}\.?|\d{0,9}\.\d{1,2})$/.test(normalizedText) ? Number(normalizedText) : null;
}
