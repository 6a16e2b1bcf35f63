export type OptionalItem<Item> = Item | false | null | undefined;

/** Drops the `false`, `null` and `undefined` that conditional entries leave in a list literal. */
export function compactList<Item>(items: readonly OptionalItem<Item>[]): Item[] {
  return items.filter(
    (item): item is Item => item !== false && item !== null && item !== undefined,
  );
}
