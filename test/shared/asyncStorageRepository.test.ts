import { expect, it, vi } from 'vitest';
import { asyncStorageRepository } from '../../src/shared/asyncStorageRepository';

const stored = vi.hoisted(() => new Map());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...stored.keys()],
    multiGet: async (keys) => keys.map((key) => [key, stored.get(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => stored.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => stored.delete(key)),
  },
}));

it('stores a versioned key per record, and leaves alone what it cannot read', async () => {
  stored.set('sofabeam/queue/cut', '{"version":1,"rec');
  stored.set('sofabeam/queue/newer', '{"version":2,"record":{"id":"newer"}}');
  await asyncStorageRepository.write('queueCursor', [{ id: 'cursor', value: { id: 'cursor' } }]);
  await asyncStorageRepository.write(
    'queue',
    ['a', 'b'].map((id) => ({ id, value: { id } })),
  );
  await asyncStorageRepository.write('queue', [{ id: 'b', value: null }]);

  expect(await asyncStorageRepository.readAll('queue')).toEqual([null, null, { id: 'a' }]);
  expect(stored.get('sofabeam/queue/a')).toBe('{"version":1,"record":{"id":"a"}}');
  expect(stored.size).toBe(4);
});
