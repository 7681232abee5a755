import { describe, expect, it } from 'vitest';
import { castableVideo } from '../../../src/features/queue/item';
import { reduceSession } from '../../../src/features/session/reducer';
import { noSession } from '../../../src/features/session/state';
import { aDevice, createScriptedTv } from '../../fakes/scriptedDriver';
import { aVideo } from '../../support/casting';

const url = 'http://films.example/valley.mp4?a=1&b=2';
const tv = { name: 'Living Room', model: '', audioOnly: false, devices: [aDevice()] };
const item = { ...castableVideo(aVideo({ mediaUrl: url })), id: 'item', order: 0 };
const report = (status) => ({
  type: 'tvReported',
  status: { ...createScriptedTv().read(), url, stopReason: null, ...status },
});

const connecting = [{ type: 'connectStarted', tv }];
const connected = [...connecting, { type: 'connected', tv, deviceId: tv.devices[0].id }];
const loading = [...connected, { type: 'castStarted', cast: { item, entryId: 'entry', url, startSec: 0 } }];
const playing = [...loading, report({ state: 'playing', positionSec: 42 })];
const refusedSeek = [...playing, { type: 'failed', failure: { step: 'seek', code: 'refused' } }];
const after = (events) => events.reduce(reduceSession, noSession);

describe('the session state', () => {
  it.each([
    ['connecting', 'while it connects', connecting],
    ['idle', 'once connected', connected],
    ['loading', 'after a cast', loading],
    [
      'loading',
      'while the TV still plays something else',
      [...loading, report({ state: 'playing', url: 'http://x/' })],
    ],
    ['loading', 'when the item before it stops', [...loading, report({ stopReason: 'finished', url: 'http://x/' })]],
    ['playing', 'once the TV confirms', playing],
    [
      'playing',
      'when the TV escapes the link again',
      [...playing, report({ state: 'playing', url: url.replace('&', '&amp;') })],
    ],
    ['paused', 'when the TV pauses', [...playing, report({ state: 'paused' })]],
    ['stopped', 'at the end', [...playing, report({ stopReason: 'finished' })]],
    ['stopped', 'when someone else casts', [...playing, report({ state: 'playing', url: 'http://x/' })]],
    ['error', 'after a refused command, though the film plays on', [...refusedSeek, report({ state: 'playing' })]],
    ['playing', 'when that error is dismissed', [...refusedSeek, { type: 'failureDismissed' }]],
  ])('is %s %s', (state, _, events) => {
    expect(after(events).state).toBe(state);
  });

  it('keeps the level when a muted TV reads 0', () => {
    const session = after([...playing, report({ state: 'playing', volume: 0, muted: true })]);
    expect(session).toMatchObject({ volume: 20, muted: true });
  });

  it('keeps the position when the TV gives none', () => {
    expect(after([...playing, report({ state: 'playing', positionSec: null })]).positionSec).toBe(42);
  });
});
