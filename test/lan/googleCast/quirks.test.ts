import { describe, expect, test } from 'vitest';
import { noCastQuirks } from '../../../dev/tv/googleCast/quirks';
import { eventually, it, TV_ID } from './livingRoom';

async function resumesAndObeys({ cast, driver, player, statuses, url }) {
  await cast('film.m3u8', { startSec: 300 });
  expect(statuses.at(-1).positionSec).toBeGreaterThan(300);
  await driver.pause();
  await driver.seek(120);
  await driver.setVolume(57);
  await driver.setMute(true);
  const expected = {
    state: 'paused',
    url: url('film.m3u8'),
    positionSec: 120,
    durationSec: 600,
    volume: 57,
    muted: true,
  };
  expect(await driver.getPosition()).toMatchObject({ ...expected, missedStart: false });
  expect(await Promise.all([driver.getPosition(), driver.getPosition()])).toMatchObject([expected, expected]);
  expect(player.snapshot()).toMatchObject(expected);
  await driver.play();
  await driver.stop();
  const states = statuses.map(({ state }) => state).filter((state, index, all) => state !== all[index - 1]);
  expect(states.slice(states.indexOf('loading'))).toEqual(['loading', 'playing', 'paused', 'playing', 'stopped']);
  expect(await driver.getPosition()).toMatchObject({ stopReason: 'stopped' });
  expect(player.snapshot().state).toBe('stopped');
}

const rows = [
  ['answers late', { replyDelayMs: 40 }],
  ['lists no idle screen', { noIdleScreen: true }],
  ['cancels the first launch', { cancelsFirstLaunch: true }],
  ['answers a launch before the app is open', { answersLaunchEarly: true, launchDelayMs: 250 }],
  ['opens the app without ever answering the launch', { leavesLaunchUnanswered: true, launchDelayMs: 50 }],
  ['answers a load before it has the media', { answersLoadEarly: true, loadDelayMs: 250 }],
  ['passes through PAUSED as it starts', { startsPaused: true }],
  ['ignores the position in a load', { ignoresStartPosition: true }],
  ['describes the media only once', { omitsMedia: true }],
  ['gives empty statuses in the middle of a film', { emptyStatuses: true }],
  ['leaves its apps out of a volume change', { bareVolumeStatus: true }],
  ['splits its frames', { splitsFrames: true }],
  ['sends nonsense between its messages', { chatters: true }],
  ['does not describe itself', { anonymous: true }],
  [
    'takes longer to launch and to load than a command may',
    { launchDelayMs: 3_200, loadDelayMs: 500 },
    ({ addPhone }) => addPhone({ timings: { commandMs: 3_000 } }).cast(),
  ],
  [
    'asks its viewer, who agrees',
    { asksViewer: true },
    async ({ load, driver, tv, hears }) => {
      await load();
      expect(await driver.getPosition()).toMatchObject({ state: 'loading' });
      expect(tv.isAsking()).toBe(true);
      tv.answerPrompt(true);
      await hears({ state: 'playing' });
    },
  ],
  [
    'asks its viewer, who says no',
    { asksViewer: true },
    async ({ load, tv, hears, sent }) => {
      await load();
      await eventually(() => expect(tv.isAsking()).toBe(true));
      tv.answerPrompt(false);
      await hears({ state: 'stopped', stopReason: 'failed', errorCode: 'notAllowed' });
      expect(sent('LAUNCH')).toHaveLength(1);
    },
  ],
  [
    'plays without ever answering the load',
    { leavesLoadUnanswered: true },
    async ({ load, driver, hears }) => {
      await load();
      await eventually(async () => expect(await driver.getPosition()).toMatchObject({ state: 'playing' }));
      await driver.seek(600);
      await hears({ stopReason: 'finished' });
    },
  ],
  [
    'stays on its logo',
    { loadsForever: true },
    async ({ load, driver, player }) => {
      await load();
      await eventually(() => expect(player.snapshot().state).toBe('loading'));
      expect(await driver.getPosition()).toMatchObject({ state: 'loading', positionSec: null });
      await driver.stop();
      expect(await driver.getPosition()).toMatchObject({ state: 'stopped', stopReason: 'stopped' });
      expect(player.snapshot().state).toBe('stopped');
    },
  ],
  [
    'says PLAYING while nothing moves',
    { frozenPosition: true },
    async ({ load, driver, sent }) => {
      await load();
      await eventually(() => expect(sent('GET_STATUS').length).toBeGreaterThan(7));
      expect(await driver.getPosition()).toMatchObject({ state: 'loading' });
    },
  ],
  [
    'gives no position',
    { noPosition: true },
    async ({ cast, driver }) => {
      await cast('film.m3u8', { startSec: 300 });
      expect(await driver.getPosition()).toMatchObject({ state: 'playing', positionSec: null });
    },
  ],
  [
    'will not go to the saved position',
    { ignoresStartPosition: true, cannotSeek: true },
    async ({ cast, driver }) => {
      await cast('film.m3u8', { startSec: 300 });
      await expect(driver.seek(60)).rejects.toMatchObject({ code: 'refused' });
      expect(await driver.getPosition()).toMatchObject({ state: 'playing', missedStart: true, can: { seek: false } });
    },
  ],
  [
    'buffers',
    { buffering: true },
    async ({ load, driver, tv, hears }) => {
      await load();
      expect(await driver.getPosition()).toMatchObject({ state: 'loading' });
      tv.setQuirks({ buffering: false });
      await hears({ state: 'playing' });
      tv.setQuirks({ buffering: true });
      expect(await driver.getPosition()).toMatchObject({ state: 'playing' });
    },
  ],
  [
    'finds a link dead after it has accepted the load',
    { answersLoadEarly: true },
    async ({ load, hears }) => {
      await load('gone.mp4');
      await hears({ stopReason: 'failed', errorCode: 'mediaUnreachable' });
    },
  ],
  [
    'fails without saying why',
    { vagueErrors: true },
    async ({ load, hears }) => {
      await Promise.allSettled([load('gone.mp4')]);
      await hears({ stopReason: 'failed', errorCode: 'playbackFailed' });
    },
  ],
  [
    'calls a photo finished once it is shown',
    { finishesPhotos: true },
    async ({ cast, driver, player }) => {
      await cast('photo.jpg');
      expect(await driver.getPosition()).toMatchObject({ state: 'playing' });
      await driver.stop();
      expect(player.snapshot().state).toBe('stopped');
    },
  ],
  [
    'has a fixed volume',
    { fixedVolume: true },
    async ({ cast, driver }) => {
      await cast();
      expect((await driver.getPosition()).can).toEqual({ pause: true, seek: true, volume: false });
    },
  ],
  [
    'quits in a long pause',
    { quitsAfterPauseMs: 50 },
    async ({ cast, driver, hears, player, sent }) => {
      await cast('film.m3u8', { startSec: 300 });
      await driver.pause();
      await hears({ state: 'stopped', stopReason: 'receiverQuit' });
      const { positionSec } = await driver.getPosition();
      await cast('film.m3u8', { startSec: positionSec });
      expect(player.snapshot().positionSec).toBeGreaterThan(300);
      expect(sent('LAUNCH')).toHaveLength(2);
    },
  ],
  [
    'quits some time after the end',
    { quitsAfterIdleMs: 60_000, noIdleScreen: true },
    async ({ cast, driver, hears, player, tv }) => {
      await cast();
      tv.setQuirks({ quitsAfterIdleMs: 1 });
      player.seek(600);
      await hears({ stopReason: 'finished' });
      await eventually(() => expect(tv.isMediaAppOpen()).toBe(false));
      expect(await driver.getPosition()).toMatchObject({ stopReason: 'finished' });
    },
  ],
  [
    'hangs up on a sender that ignores its pings',
    { pingsEveryMs: 60 },
    async ({ cast, player, sent, tv }) => {
      await cast();
      await eventually(() => expect(player.snapshot().positionSec).toBeGreaterThan(0.6));
      expect(tv.senderCount()).toBe(1);
      expect(sent('GET_DEVICE_INFO')).toHaveLength(1);
    },
  ],
  [
    'sends a frame over 64 KiB',
    { oversizedFrames: true },
    async ({ cast, driver, tv }) => {
      await expect(driver.connect(TV_ID)).rejects.toMatchObject({ code: 'badReply' });
      tv.setQuirks({ oversizedFrames: false });
      await cast();
    },
  ],
  [
    'is a speaker that discovery cannot reach',
    { undiscoverable: true, audioOnly: true },
    async ({ cast, driver }) => {
      expect(await driver.findAt('127.0.0.1', null)).toMatchObject([{ id: TV_ID, name: 'Den TV', audioOnly: true }]);
      await cast('song.wav');
    },
  ],
];

describe('a receiver that', () => {
  for (const [behaviour, quirks, check = resumesAndObeys] of rows) {
    it(behaviour, async (room) => {
      room.tv.setQuirks(quirks);
      await check(room);
    });
  }
});

test('has a row for every switch on the stand-in', () => {
  expect(new Set(rows.flatMap(([, quirks]) => Object.keys(quirks)))).toEqual(new Set(Object.keys(noCastQuirks)));
});
