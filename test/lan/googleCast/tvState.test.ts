import { noop } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { requestedItem } from '../../../src/lan/googleCast/item';
import { readMessage } from '../../../src/lan/googleCast/messages';
import { createTvState } from '../../../src/lan/googleCast/tvState';

const url = 'https://films.example/harbour.mp4';
const playing = (currentTime) => ({ playerState: 'PLAYING', currentTime });
const idle = (idleReason, more = {}) => ({ playerState: 'IDLE', currentTime: 0, idleReason, ...more });
const underWay = [playing(300), playing(301)];

afterEach(() => void vi.useRealTimers());

/** A film of ten minutes was loaded at 5:00, and the TV has said this since. */
function after(entries) {
  const state = createTvState(noop);
  state.beginLoad(requestedItem({ url, mime: 'video/mp4', startSec: 300, isLive: false }));
  state.loadSent();
  state.endLoad([{ mediaSessionId: 7, playerState: 'BUFFERING', media: { contentId: url, duration: 600 } }]);
  for (const entry of entries) {
    state.hearMedia(readMessage(JSON.stringify({ status: [{ mediaSessionId: 7, ...entry }] })).mediaEntries);
  }
  return state;
}

it.each([
  ['a position that stands still', [playing(300), playing(300)], { state: 'loading', positionSec: null }],
  ['the jump of a seek', [playing(1), playing(300)], { state: 'loading' }],
  ['a start on the key frame before', [playing(298), playing(299), playing(300.1)], { state: 'playing' }],
  ['a late word on the item before', [...underWay, idle('FINISHED', { mediaSessionId: 6 })], { state: 'playing' }],
  ['IDLE with no reason', [...underWay, idle()], { state: 'playing', positionSec: 301 }],
  ['a stale idle reason', [...underWay, { ...playing(302), idleReason: 'FINISHED' }], { state: 'playing' }],
  ['an unknown state', [...underWay, { playerState: 'THINKING' }], { state: 'playing' }],
  ['an end in someone’s queue', [...underWay, idle('FINISHED', { loadingItemId: 2 })], { stopReason: 'replaced' }],
  ['a rewritten link', [...underWay, { ...playing(302), media: { contentId: 'other' } }], { url, durationSec: 600 }],
  ['odd fields', [...underWay, { ...playing(302), media: { duration: null }, idleReason: 5 }], { positionSec: 302 }],
])('reads %s', (_, entries, expected) => {
  expect(after(entries).status()).toMatchObject(expected);
});

it('plays on after an error that does not stop the media, and names one that does', () => {
  const state = after(underWay);
  state.hearError('mediaUnreachable');
  expect(state.status()).toMatchObject({ state: 'playing', errorCode: null });
  state.hearMedia([idle('ERROR')]);
  expect(state.status()).toMatchObject({ stopReason: 'failed', errorCode: 'mediaUnreachable' });
});

it.each([
  [100, 'hearNoMedia', { stopReason: 'stopped', positionSec: 301 }],
  [320, 'hearNoMedia', { stopReason: 'finished', positionSec: 600 }],
  [86_400, 'hearAppGone', { stopReason: 'stopped', positionSec: 301 }],
])('after %i s away, %s means %j', (awaySec, news, expected) => {
  const state = after(underWay);
  vi.setSystemTime(Date.now() + awaySec * 1000);
  state[news]();
  expect(state.status()).toMatchObject(expected);
});

it('reads any payload without throwing', () => {
  const isReadOrIgnored = fc.property(
    fc.oneof(fc.json(), fc.string()),
    (payload) => typeof readMessage(payload) === 'object',
  );
  fc.assert(isReadOrIgnored, { seed: 8009, numRuns: 1_000 });
});

it('keeps its status coherent whatever the TV says', () => {
  const mostly = (usual) =>
    fc.oneof({ arbitrary: usual, weight: 5 }, { arbitrary: fc.jsonValue({ maxDepth: 1 }), weight: 1 });
  const some = (fields) => fc.record(fields, { requiredKeys: [] });
  const seconds = mostly(fc.integer({ min: -10, max: 700 }));
  const media = mostly(
    some({ contentId: mostly(fc.string()), duration: seconds, streamType: fc.constantFrom('LIVE', 'NONE') }),
  );
  const entry = some({
    mediaSessionId: mostly(fc.constantFrom(7, 7, 7, 8)),
    playerState: mostly(fc.constantFrom('PLAYING', 'PLAYING', 'PAUSED', 'BUFFERING', 'IDLE')),
    idleReason: mostly(fc.constantFrom('FINISHED', 'CANCELLED', 'INTERRUPTED', 'ERROR')),
    currentTime: seconds,
    media,
    extendedStatus: mostly(some({ media })),
  });
  const isCoherent = fc.property(fc.array(entry), (entries) => {
    const status = after(entries).status();
    expect(status.url).toBe(url);
    expect(status.stopReason !== null).toBe(status.state === 'stopped');
    expect(status.errorCode !== null).toBe(status.stopReason === 'failed');
    expect(status.positionSec ?? 0).toBeGreaterThanOrEqual(0);
    expect(status.durationSec ?? 1).toBeGreaterThan(0);
  });
  fc.assert(isCoherent, { seed: 8009, numRuns: 1_000 });
});
