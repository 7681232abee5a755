import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { subDays } from 'date-fns/subDays';
import { memoize } from 'es-toolkit';
import express, { Router } from 'express';
import type { DeviceLibrary, LibraryKind } from '../../../src/ports/deviceLibrary';
import { createEmitter } from '../../../src/shared/emitter';
import { samples, type Sample } from '../../library/samples';
import { mediaFolder } from '../../site/playlists';
import type { HostContext, HostPart } from '../part';

/** The device library. */
export function mediaPart({ dataFolder, url, phone, canRunInBackground: isAndroid }: HostContext) {
  const folder = path.join(dataFolder, 'library');
  let events = createEmitter<{ changed: [] }>();
  let held = samples;
  let sharedCount = 2;

  const fileOf = memoize(async (sample: Sample) => {
    const file = path.join(folder, sample.name);
    await mkdir(folder, { recursive: true });
    await sample.writeTo(file);
    return pathToFileURL(file).href;
  });

  function visible(kind: LibraryKind) {
    const access = phone.getState().permissions[kind === 'audio' ? 'musicLibrary' : 'photoLibrary'];
    if (access === 'granted') return held[kind];
    return access === 'limited' ? held[kind].slice(0, sharedCount) : [];
  }

  const library: Omit<DeviceLibrary, 'on'> = {
    hasMusic: isAndroid,
    isInCloud: async () => false,
    chooseShared: async () => void sharedCount++,

    list: async (kind, offset, limit) =>
      visible(kind)
        .map(({ name, durationSec, picture }, index) => ({
          id: name,
          name,
          durationSec,
          createdAt: subDays(Date.now(), 1 + 3 * index).getTime(),
          pictureUri: picture && `${url}/library/${picture}`,
        }))
        .slice(offset, offset + limit),

    async locate(id) {
      const sample = (['photo', 'video', 'audio'] as const).flatMap(visible).find(({ name }) => name === id);
      if (!sample) throw new Error(`${id} is not in the library`);
      return { uri: await fileOf(sample), name: sample.name };
    },
  };

  return {
    routes: Router().use('/library', express.static(mediaFolder)),
    controls: {
      emptyLibrary() {
        held = { photo: [], video: [], audio: [] };
        events.emit('changed');
      },
    },
    forApp() {
      events = createEmitter();
      return { ...library, on: events.on };
    },
  } satisfies HostPart;
}
