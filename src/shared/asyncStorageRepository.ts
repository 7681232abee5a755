import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt, partition } from 'es-toolkit';
import { z } from 'zod';
import type { Repository } from '../ports/repository';

/** Stored with every record, so that a later release can migrate it and an earlier one leaves it alone. */
const FORMAT_VERSION = 1;

const envelope = z.object({ version: z.literal(FORMAT_VERSION), record: z.unknown() });

const keyOf = (collection: string, id = '') => `sofabeam/${collection}/${id}`;

/** One key per record. AsyncStorage also works in a browser, so both entry points hand this in. */
export const asyncStorageRepository: Repository = {
  async readAll(collection) {
    const prefix = keyOf(collection);
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await AsyncStorage.multiGet(keys)).map(([, text]) => {
      const [, stored] = attempt(() => envelope.parse(JSON.parse(text ?? '')));
      return stored?.record ?? null;
    });
  },

  async write(collection, changes) {
    const [removed, stored] = partition(changes, ({ value }) => value === null);
    if (stored.length > 0) {
      await AsyncStorage.multiSet(
        stored.map(({ id, value }) => [
          keyOf(collection, id),
          JSON.stringify({ version: FORMAT_VERSION, record: value }),
        ]),
      );
    }
    if (removed.length > 0) await AsyncStorage.multiRemove(removed.map(({ id }) => keyOf(collection, id)));
  },
};
