import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { openHistory } from '../../../src/features/history/history';
import { createNotices } from '../../../src/features/notices/notices';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { aVideo } from '../../support/casting';

const anEntry = (number) => ({
  ...aVideo({ mediaUrl: `http://films.example/${number}.mp4` }),
  id: `entry${number}`,
  playedAt: new Date(number * 60_000).toISOString(),
  lastPositionSec: 42,
});

async function historyOf(count) {
  const repository = createMemoryRepository({ history: Array.from({ length: count }, (_, index) => anEntry(index)) });
  return { repository, history: await openHistory({ repository, notices: createNotices(), newId: randomUUID }) };
}

describe('history', () => {
  it('moves a link that is cast again to the top, with its position', async () => {
    const { history } = await historyOf(2);
    history.noteCast(aVideo({ mediaUrl: anEntry(0).mediaUrl }), null);
    expect(history.all()).toMatchObject([{ id: 'entry0', lastPositionSec: 42 }, { id: 'entry1' }]);
  });

  it('drops the oldest entry for the 501st', async () => {
    const { history, repository } = await historyOf(500);
    const added = history.noteCast(aVideo(), null);
    await vi.waitFor(() => expect(history.get('entry0')).toBeUndefined());
    expect(history.all()[0]).toBe(added);
    expect(await repository.readAll('history')).toHaveLength(500);
  });

  it.each([
    [600, 599, 600],
    [600, 540, 540],
    [600, null, 600],
    [null, 540, 540],
  ])("with the page's duration %s and the TV's %s keeps %s", async (durationSec, reportedSec, kept) => {
    const { history } = await historyOf(0);
    const { id } = history.noteCast(aVideo({ durationSec }), null);
    await history.savePosition(id, 30, reportedSec);
    expect(history.get(id).durationSec).toBe(kept);
  });

  it('restores a deleted entry, but never as a duplicate', async () => {
    const { history } = await historyOf(2);
    await history.clear();
    const again = history.noteCast(anEntry(1), null);
    await Promise.all([history.restore(anEntry(0)), history.restore(anEntry(1))]);
    expect(history.all().map(({ id }) => id)).toEqual([again.id, 'entry0']);
  });
});
