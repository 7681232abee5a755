import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';

const SLICE_SIZE = 100;
const LONGEST_TURN_MS = 8;

/** Works through a long list and joins the results, pausing now and then so that touches and drawing get their turn. */
export async function inSlices<Item, Result>(
  items: readonly Item[],
  work: (slice: Item[]) => Result[] | Promise<Result[]>,
  signal?: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnBegan = Date.now();
  for (const slice of chunk(items, SLICE_SIZE)) {
    if (Date.now() - turnBegan > LONGEST_TURN_MS) {
      await delay(0, { signal });
      turnBegan = Date.now();
    }
    results.push(...(await work(slice)));
  }
  return results;
}
