import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit/util/attempt';
import { partition } from 'es-toolkit/array/partition';
import { z } from 'zod';
import type { Repository } from '../ports/repository';
import { inSlices } from './slices';

/** Stored with every record, so that a later release can migrate it and an earlier one leaves it alone. */
const FORMAT_VERSION = 1;

const envelope = z.object({ version: z.literal(FORMAT_VERSION), record: z.unknown() });

const keyOf = (collection: string, id = '') => `sofabeam/${collection}/${id}`;

function recordIn(text: string | null): unknown {
  const [, stored] = attempt(() => envelope.parse(JSON.parse(text ?? '')));
  return stored?.record ?? null;
}

/** Kept until the next write, so that a launch lists the keys once and not for each collection. */
let keyListing: Promise<readonly string[]> | undefined;

const listKeys = () =>
  (keyListing ??= AsyncStorage.getAllKeys().catch((error: unknown) => {
    keyListing = undefined;
    throw error;
  }));

/** One key per record. AsyncStorage also works in a browser, so both entry points hand this in. */
export const asyncStorageRepository: Repository = {
  async readAll(collection) {
    const prefix = keyOf(collection);
    const keys = (await listKeys()).filter((key) => key.startsWith(prefix));
    return inSlices(keys, async (slice) => (await AsyncStorage.multiGet(slice)).map(([, text]) => recordIn(text)));
  },

  async write(collection, changes) {
    const [removed, stored] = partition(changes, ({ value }) => value === null);
    const pairs = stored.map(
      ({ id, value }) => [keyOf(collection, id), JSON.stringify({ version: FORMAT_VERSION, record: value })] as const,
    );
    try {
      if (stored.length > 0) await AsyncStorage.multiSet(pairs);
      if (removed.length > 0) await AsyncStorage.multiRemove(removed.map(({ id }) => keyOf(collection, id)));
    } finally {
      keyListing = undefined;
    }
  },
};
