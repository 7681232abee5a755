import { randomUUID } from 'node:crypto';
import { setImmediate as writesDone } from 'node:timers/promises';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createNotices } from '../../../src/features/notices/notices';
import { castableFile, castableVideo } from '../../../src/features/queue/item';
import { openQueue } from '../../../src/features/queue/queue';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { aVideo } from '../../support/casting';

const named = (name) => castableVideo(aVideo({ mediaUrl: name }));
const open = (repository) => openQueue({ repository, notices: createNotices(), newId: randomUUID });
const names = (items) => items.map(({ refId }) => refId).join('');

function picture(queue) {
  const { played, current, waiting } = queue.store.getState();
  return `${names(played)}[${current?.refId ?? ''}]${names(waiting)}`;
}

async function queueOf(letters) {
  const repository = createMemoryRepository();
  const queue = await open(repository);
  queue.add([...letters].map(named));
  queue.insertAsCurrent(named('x'));
  return { queue, repository };
}

describe('the queue', () => {
  it('brings a waiting item forward without passing over the others', async () => {
    const { queue } = await queueOf('abc');
    queue.makeCurrent(queue.store.getState().waiting[2]);
    expect(picture(queue)).toBe('x[c]ab');
  });

  it('keeps what waits when the current item is removed', async () => {
    const { queue } = await queueOf('ab');
    queue.insertAsCurrent(named('y'));
    queue.remove(({ refId }) => refId === 'y');
    expect(picture(queue)).toBe('[x]ab');
  });

  it("keeps a renamed file's new title, and its place", async () => {
    const { queue, repository } = await queueOf('a');
    const song = { title: 'Old', kind: 'audio', mimeType: 'audio/mpeg', durationSec: null, artworkUri: null };
    queue.add([castableFile('f', song), castableFile('g', song)]);
    queue.retitle('f', 'New');
    await writesDone();
    const { waiting } = (await open(repository)).store.getState();
    expect(waiting.map(({ file }) => file?.title)).toEqual([undefined, 'New', 'Old']);
  });

  it('stays in order while storage refuses writes', async () => {
    const { queue, repository } = await queueOf('ab');
    repository.failing = true;
    queue.insertAsCurrent(named('y'));
    await writesDone();
    expect(picture(queue)).toBe('x[y]ab');
  });

  it('keeps any reordering across a restart, also once the gaps between orders are used up', async () => {
    const moves = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { maxLength: 30 });
    const property = fc.asyncProperty(moves, async (some) => {
      const { queue, repository } = await queueOf('abcd');
      const expected = [...'abcd'];
      for (const [from, to] of [...Array(45).fill([2, 1]), ...some]) {
        queue.reorder(from, to);
        expected.splice(to, 0, ...expected.splice(from, 1));
      }
      await writesDone();
      expect(picture(await open(repository))).toBe(`[x]${expected.join('')}`);
    });
    await fc.assert(property, { seed: 7, numRuns: 30 });
  });
});
