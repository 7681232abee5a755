import { describe, expect } from 'vitest';
import { between, eventually, testEachHome } from '../home';

const LONG_SIGNED_FILM = `film.m3u8?a=1&b=%2F&token=${'x'.repeat(1100)}`;

const resumes = async ({ cast, screen }) => {
  expect(await cast('film.m3u8', { startSec: 300 })).toMatchObject({
    positionSec: between(300, 320),
    missedStart: false,
  });
  expect(screen().positionSec).toEqual(between(300, 320));
};

const playsFromTheStart = async ({ cast, screen }) => {
  expect(await cast('film.m3u8', { startSec: 300 })).toMatchObject({ missedStart: true });
  expect(screen()).toMatchObject({ state: 'playing', positionSec: between(0, 30) });
};

const neverJumpsBack = async ({ cast, driver }) => {
  await cast('film.m3u8', { startSec: 100 });
  await driver.seek(400);
  let positionSec = null;
  while (positionSec === null) ({ positionSec } = await driver.getPosition());
  expect(positionSec).toEqual(between(400, 420));
};

const tellsEndFromStop = async ({ cast, driver, tv, reads }) => {
  await cast('film.m3u8', { startSec: 560 });
  tv.player.stop();
  await reads({ state: 'stopped', stopReason: 'stopped' });
  await cast();
  await driver.seek(599);
  await reads({ state: 'stopped', stopReason: 'finished' });
};

const knowsItsOwnLink = async ({ cast, driver, url }) => {
  await cast(LONG_SIGNED_FILM);
  expect(await driver.getPosition()).toMatchObject({ state: 'playing', url: url(LONG_SIGNED_FILM) });
};

const answersEveryPoll = async ({ cast, driver }, polls) => {
  await cast();
  for (let poll = 0; poll < polls; poll++) expect(await driver.getPosition()).toMatchObject({ state: 'playing' });
};

describe('resuming on a DLNA TV that', () =>
  testEachHome('dlna', [
    ['refuses commands while it loads', { loadDelayMs: 600 }, resumes],
    ['has its own name for loading', { loadDelayMs: 600, ownStateName: true }, resumes],
    ['says PLAYING while it loads', { loadDelayMs: 600, deadLinks: 'playing' }, resumes],
    ['seeks only if the metadata offers ranges', { needsSeekFlag: true }, resumes],
    ['acknowledges the first seeks and ignores them', { ignoresSeeks: 2 }, resumes],
    ['echoes the target of a seek that it ignored', { ignoresSeeks: 1, afterSeek: 'target' }, resumes],
    ['seeks only by ABS_TIME', { absoluteSeekOnly: true }, resumes],
    ['counts whole seconds', { wholeSeconds: true }, resumes],
    ['ignores every seek', { ignoresSeeks: Infinity }, playsFromTheStart],
    ['stops when it seeks', { stopsOnSeek: true }, playsFromTheStart],
    ['gives no position and cannot seek', { noPosition: true, cannotSeek: true }, playsFromTheStart],
    [
      'lands on the key frame before the target',
      { keyFrameSec: 20 },
      async ({ cast, sent }) => {
        const status = await cast('film.m3u8', { startSec: 317 });
        expect(status).toMatchObject({ positionSec: between(300, 317), missedStart: false });
        expect(sent('Seek')).toHaveLength(1);
      },
    ],
    [
      'gives no position',
      { noPosition: true },
      async ({ cast, screen }) => {
        expect(await cast('film.m3u8', { startSec: 300 })).toMatchObject({ positionSec: null, missedStart: false });
        expect(screen().positionSec).toEqual(between(300, 320));
      },
    ],
    [
      'has a shorter film than the saved position',
      { wholeSeconds: true, zeroesWhenStopped: true },
      async ({ cast, screen }) => {
        expect(await cast('film.m3u8', { startSec: 900 })).toMatchObject({ missedStart: true });
        expect(screen()).toMatchObject({ state: 'playing', positionSec: between(0, 30), loadCount: 1 });
      },
    ],
  ]));

describe('playing on a DLNA TV that', () =>
  testEachHome('dlna', [
    [
      'is slow to hear the question that follows the end of the film',
      { zeroesWhenStopped: true },
      async ({ addPhone, tv, shows }) => {
        let holdUp = async () => {};
        const { cast, reads, driver } = addPhone({
          fetch: async (url, init) => {
            if (init.body?.includes('GetTransportInfo')) await holdUp();
            return fetch(url, init);
          },
        });
        await cast();
        tv.player.seek(597);
        await reads({ positionSec: between(597, 600) });
        holdUp = () => shows({ state: expect.not.stringMatching('playing') });
        expect(await driver.getPosition()).toMatchObject({ stopReason: 'finished' });
      },
    ],
    ['reads zero just after a seek', { afterSeek: 'zero' }, neverJumpsBack],
    ['reads the old position just after a seek', { afterSeek: 'old' }, neverJumpsBack],
    ['keeps its position at the end', {}, tellsEndFromStop],
    ['reports an end and a Stop alike', { zeroesWhenStopped: true }, tellsEndFromStop],
    ['reports no position to judge the end by', { zeroesWhenStopped: true, noPosition: true }, tellsEndFromStop],
    ...['cut', 'percentEncoded', 'escapedTwice', 'rewritten', 'never'].map((reportsUrl) => [
      `reports its URL ${reportsUrl}`,
      { reportsUrl },
      knowsItsOwnLink,
    ]),
    ['closes every seventh connection', { dropsEvery: 7 }, (home) => answersEveryPoll(home, 8)],
    [
      'leaves a question unanswered',
      { noVolumeService: true },
      async ({ cast, tv, driver }) => {
        await cast();
        await driver.getPosition();
        tv.setQuirks({ ignoresEvery: 3 });
        for (let poll = 0; poll < 2; poll++) expect(await driver.getPosition()).toMatchObject({ state: 'playing' });
      },
    ],
    [
      'is slow over a poll while the viewer pauses',
      {},
      async ({ cast, tv, driver, sent, screen }) => {
        await cast();
        const pollsBefore = sent('GetPositionInfo').length;
        tv.setCondition('slow');
        const polling = driver.getPosition();
        await eventually(() => expect(sent('GetPositionInfo').length).toBeGreaterThan(pollsBefore));
        tv.setCondition('normal');
        expect(await Promise.race([polling, driver.pause().then(() => screen().state)])).toBe('paused');
        expect(await polling).toMatchObject({ state: 'paused' });
      },
    ],
    [
      'refuses a target past the end',
      {},
      async ({ cast, driver, sent }) => {
        await cast();
        await driver.pause();
        await driver.seek(600);
        await driver.seek(-5);
        expect(sent('Seek')).toMatchObject([{ Unit: 'REL_TIME', Target: '0:09:59' }, { Target: '0:00:00' }]);
      },
    ],
    [
      'cannot pause or seek a website’s video',
      { needsDlnaHeaders: true },
      async ({ cast, driver, reads }) => {
        await cast();
        await expect(driver.pause()).rejects.toMatchObject({ code: 'refused' });
        await reads({ state: 'playing', can: { pause: false, seek: false, volume: true } });
      },
    ],
    [
      'refuses a command that changes nothing',
      { refusesRepeats: true },
      async ({ cast, driver, screen }) => {
        await cast();
        for (const command of ['play', 'pause', 'pause', 'stop', 'stop']) await driver[command]();
        expect(screen().state).toBe('stopped');
      },
    ],
    [
      'buffers in mid-film under a state name of its own',
      { ownStateName: true },
      async ({ cast, tv, driver, sent, screen }) => {
        await cast();
        tv.setQuirks({ buffering: true });
        expect(await driver.getPosition()).toMatchObject({ state: 'playing', stopReason: null });
        const pausing = driver.pause();
        await eventually(() => expect(sent('Pause').length).toBeGreaterThan(1));
        tv.setQuirks({ buffering: false });
        await pausing;
        expect(screen().state).toBe('paused');
      },
    ],
    [
      'is told of a live stream',
      {},
      async ({ cast, sent }) => {
        await cast('live.m3u8', { isLive: true, startSec: 60 });
        expect(sent('SetAVTransportURI')[0].CurrentURIMetaData).toContain('DLNA.ORG_OP=00');
        expect(sent('Seek')).toEqual([]);
      },
    ],
    [
      'refuses SetVolume',
      { fixedVolume: true },
      async ({ cast, driver, reads }) => {
        await cast();
        await expect(driver.setVolume(40)).rejects.toMatchObject({ code: 'refused' });
        await reads({ state: 'playing', volume: 30, can: { pause: true, seek: true, volume: false } });
      },
    ],
    [
      'takes a volume only after its own was read',
      { needsVolumeRead: true },
      async ({ driver, id, screen }) => {
        await driver.connect(id);
        await driver.setVolume(140);
        expect(screen().volume).toBe(100);
      },
    ],
    [
      'mutes by turning its level down for good',
      { mutesByLevel: true },
      async ({ driver, id, screen }) => {
        await driver.connect(id);
        await driver.setMute(true);
        expect(await driver.getPosition()).toMatchObject({ volume: 30, muted: true });
        await driver.setMute(false);
        expect(screen()).toMatchObject({ volume: 30, muted: false });
      },
    ],
    [
      'has no volume service',
      { noVolumeService: true },
      async ({ cast }) => expect(await cast()).toMatchObject({ volume: null, can: { volume: false } }),
    ],
  ]));
