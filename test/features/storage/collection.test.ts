import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { openCollection, StorageError } from '../../../src/features/storage/collection';
import { createMemoryRepository } from '../../fakes/memoryRepository';

const schema = z.object({ id: z.string(), count: z.number() });

describe('a collection', () => {
  it('opens with what was stored', async () => {
    const repository = createMemoryRepository();
    const first = await openCollection(repository, 'things', schema);
    await first.put([
      { id: 'a', count: 1 },
      { id: 'b', count: 2 },
    ]);
    await first.remove(['a']);

    expect((await openCollection(repository, 'things', schema)).all()).toEqual([{ id: 'b', count: 2 }]);
  });

  it('skips a record that it cannot read, and leaves it in storage', async () => {
    const repository = createMemoryRepository({
      things: [
        { id: 'bad', count: 'many' },
        { id: 'good', count: 1 },
      ],
    });
    const things = await openCollection(repository, 'things', schema);
    await things.put([{ id: 'new', count: 2 }]);

    expect(things.all().map(({ id }) => id)).toEqual(['good', 'new']);
    expect(await repository.readAll('things')).toContainEqual({ id: 'bad', count: 'many' });
  });

  it('shows a change at once, and goes back to what is stored when writes are refused', async () => {
    const repository = createMemoryRepository({ things: [{ id: 'a', count: 1 }] });
    const things = await openCollection(repository, 'things', schema);
    repository.failing = true;

    const writes = [things.put([{ id: 'a', count: 2 }]), things.put([{ id: 'a', count: 3 }]), things.remove(['a'])];
    expect(things.all()).toEqual([]);

    for (const { reason } of await Promise.allSettled(writes)) expect(reason).toBeInstanceOf(StorageError);
    expect(things.all()).toEqual([{ id: 'a', count: 1 }]);
  });
});
