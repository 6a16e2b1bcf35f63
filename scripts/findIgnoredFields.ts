/** Returns the dotted path of each field of `json` that validation dropped from `parsed`. */
export function findIgnoredFields(json: unknown, parsed: unknown): string[] {
  if (!isRecord(json) || !isRecord(parsed)) return [];
  return Object.entries(json).flatMap(([key, value]) =>
    key in parsed ? findIgnoredFields(value, parsed[key]).map((path) => `${key}.${path}`) : [key],
  );
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
