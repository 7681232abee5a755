import { pickBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { castableFile } from '../../../src/features/queue/item';
import { lackingControls, usableControls } from '../../../src/features/remote/usableControls';
import { noSession } from '../../../src/features/session/state';

const film = { item: { sourceType: 'web', video: { isLive: false } } };
const live = { item: { sourceType: 'web', video: { isLive: true } } };
const photo = { item: castableFile('lake', { kind: 'photo' }) };
const bare = { pause: false, seek: false, volume: false };
const playing = { ...noSession, connection: 'connected', playback: 'playing', cast: film };

it.each([
  ['a film', {}, ['playPause', 'seek', 'volume', 'stop'], []],
  ['a film that is loading', { playback: 'loading' }, ['volume', 'stop'], []],
  ['a stopped film', { playback: 'stopped' }, ['playPause', 'volume'], []],
  ['a live stream', { cast: live, can: { ...noSession.can, seek: false } }, ['playPause', 'volume', 'stop'], []],
  ['a photo', { cast: photo, can: bare }, ['stop'], []],
  ['a TV with no controls', { can: bare }, ['stop'], ['pause', 'seek', 'volume']],
  ['such a TV, paused by its own remote', { can: bare, playback: 'paused' }, ['playPause', 'stop'], ['seek', 'volume']],
  ['a lost TV', { connection: 'none', can: bare }, [], []],
])('offers what works for %s', (_, facts, usable, lacking) => {
  const session = { ...playing, ...facts };
  expect(Object.keys(pickBy(usableControls(session), Boolean))).toEqual(usable);
  expect(lackingControls(session)).toEqual(lacking);
});
