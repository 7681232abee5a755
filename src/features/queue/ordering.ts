/** Orders stand this far apart, so that placing an item between two others usually writes that one record. */
export const ORDER_GAP = 2 ** 20;

/** The records to write so that `item` comes at `index` among `others`, which are in order. */
export function placeAt<Item extends { order: number }>(others: readonly Item[], item: Item, index: number): Item[] {
  const [before, after] = [others.slice(0, index), others[index]];
  const low = before.at(-1)?.order;
  if (!after) return [{ ...item, order: (low ?? 0) + ORDER_GAP }];
  if (low !== undefined && after.order - low > 1) return [{ ...item, order: Math.floor((low + after.order) / 2) }];
  return [...before, item].map((moved, at) => ({ ...moved, order: after.order - (index + 1 - at) * ORDER_GAP }));
}
