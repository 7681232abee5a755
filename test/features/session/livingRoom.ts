import { afterEach, beforeEach, vi } from 'vitest';
import { groupIntoTvs } from '../../../src/features/devices/tvs';
import { castableFile, castableVideo } from '../../../src/features/queue/item';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { aDevice, createScriptedTv } from '../../fakes/scriptedDriver';
import { aVideo, startCasting } from '../../support/casting';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

export const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

export const aFilm = (name, details = {}) =>
  castableVideo(aVideo({ title: name, mediaUrl: `http://films.example/${name}.mp4`, ...details }));

export const aSong = (name, details = {}) =>
  castableFile(name, {
    title: name,
    kind: 'audio',
    mimeType: 'audio/mpeg',
    durationSec: 600,
    artworkUri: null,
    ...details,
  });

/** The app connected to a scripted DLNA TV, with a Google Cast one (`other`) nearby. */
export async function inLivingRoom({ otherDevice = {}, ...given } = {}) {
  const tv = createScriptedTv();
  const other = createScriptedTv([
    aDevice({ id: 'bedroom', name: 'Bedroom', protocol: 'cast', address: '192.0.2.21', ...otherDevice }),
  ]);
  const storage = createMemoryRepository();
  let launches = 0;

  const room = {
    tv,
    other,
    storage,
    tvs: groupIntoTvs([...tv.devices, ...other.devices]),
    async restart() {
      const launch = ++launches;
      const write = async (...args) => (launch === launches ? storage.write(...args) : undefined);
      const drivers = { dlna: tv.newDriver(), cast: other.newDriver() };
      Object.assign(room, await startCasting({ ...given, drivers, repository: { readAll: storage.readAll, write } }));
      await pass(0.1);
    },
    async connect(index = 0) {
      const connecting = room.session.connect(room.tvs[index]);
      await pass(0.1);
      return connecting;
    },
    async cast(media = aFilm('valley'), request = {}) {
      room.session.cast({ media, ...request });
      await pass(0.6);
    },
    /** Leaves the film in History at this position, and the TV stopped. */
    async watchUntil(positionSec, media = aFilm('valley')) {
      await room.cast(media);
      tv.push({ state: 'paused', positionSec });
      room.session.stop();
      await pass(0.1);
    },
    savedPosition: (title = 'valley') => room.history.all().find((entry) => entry.title === title)?.lastPositionSec,
  };
  await room.restart();
  await room.connect();
  return room;
}
