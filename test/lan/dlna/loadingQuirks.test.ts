import { describe, expect } from 'vitest';
import { between, eventually, testEachHome } from '../home';
import { serve } from '../serve';

const plays = async ({ cast, screen }) => {
  await cast();
  expect(screen()).toMatchObject({ state: 'playing', loadCount: 1 });
};

const playsOneAfterAnother = async ({ cast, screen, url }) => {
  await cast();
  await cast('other.m3u8');
  expect(screen()).toMatchObject({ state: 'playing', url: url('other.m3u8') });
};

const failsWith =
  (errorCode) =>
  async ({ addPhone }) => {
    const { load, hears, statuses } = addPhone({
      timings: errorCode === 'neverStarted' ? { playbackStartMs: 400 } : {},
    });
    await load('gone.mp4', { startSec: 300 });
    await hears({ state: 'stopped', stopReason: 'failed', errorCode });
    expect(statuses).toHaveLength(1);
  };

describe('loading on a DLNA TV that', () =>
  testEachHome('dlna', [
    [
      'still says PLAYING after its viewer left, and is locked until stopped',
      { lockedUntilStopped: true },
      async ({ cast, tv, sent }) => {
        await cast();
        tv.player.stop();
        await cast('other.m3u8');
        expect(sent('SetAVTransportURI')).toHaveLength(2);
      },
    ],
    ['is locked at the first try', { lockedAtFirst: true }, plays],
    ['refuses a Stop when idle', { refusesRepeats: true }, plays],
    ['refuses a load until it has finished stopping', { stopDelayMs: 700 }, playsOneAfterAnother],
    ['drops a load that comes while it stops', { stopDelayMs: 700, dropsEarlyLoad: true }, playsOneAfterAnother],
    ['starts by itself and refuses Play', { startsByItself: true }, plays],
    ['is not ready for Play at once', { readyDelayMs: 700 }, plays],
    ['takes the first Play and does nothing', { ignoresFirstPlay: true }, plays],
    ['takes a while over every reply', { replyDelayMs: 150 }, plays],
    [
      'wants full metadata, with its own spelling of the type',
      { strictMetadata: true, formats: ['application/x-mpegURL', 'audio/x-wav'] },
      async ({ cast, finds, screen, sent }) => {
        await eventually(async () => expect((await finds()).formats).toHaveLength(2));
        await cast('song.wav');
        expect(screen().mime).toBe('audio/x-wav');
        expect(sent('SetAVTransportURI')[0].CurrentURIMetaData).toContain('object.item.audioItem');
        await cast();
      },
    ],
    ['plays a format that it does not list', { formats: ['video/mpeg'] }, plays],
    [
      'refuses PrepareForConnection',
      {},
      async ({ cast, sent }) => {
        await cast();
        expect(sent('PrepareForConnection')).toEqual([]);
      },
    ],
    [
      'asks with HEAD first, of a site that allows only GET',
      { checksWithHead: true },
      async ({ cast, load, sent, onFinished }) => {
        const site = await serve((_, response) => response.sendStatus(405));
        onFinished(site.close);
        await cast();
        await expect(load(site.url('film.mp4'))).rejects.toMatchObject({ code: 'mediaUnreachable' });
        expect(sent('Play'), 'a Play would restart the old film').toHaveLength(1);
      },
    ],
    [
      'refuses correctly escaped metadata',
      { refusesEscapedMetadata: true },
      async ({ cast, screen, url }) => {
        await cast('film.m3u8?a=1&b=2', { title: 'Tom & <b>Jerry</b>' });
        expect(screen()).toMatchObject({ url: url('film.m3u8?a=1&b=2'), title: 'Tom ＆ ‹b›Jerry‹/b›' });
      },
    ],
    [
      'cannot fetch https',
      { refusesHttps: true },
      ({ load, url }) =>
        expect(load(url('film.m3u8').replace('http', 'https'))).rejects.toMatchObject({ code: 'mediaUnreachable' }),
    ],
    [
      'cannot play HLS',
      { refusesHls: true },
      async ({ load, cast, reads }) => {
        await expect(load()).rejects.toMatchObject({ code: 'unsupportedFormat' });
        await reads({ stopReason: 'failed', errorCode: 'unsupportedFormat' });
        await cast('song.wav');
      },
    ],
    [
      'asks its viewer, who says yes only after the command has timed out',
      { asksViewer: true },
      async ({ addPhone, tv }) => {
        const { load, hears } = addPhone({ timings: { commandMs: 2_500 } });
        await expect(load('film.m3u8', { startSec: 300 })).rejects.toMatchObject({ code: 'timeout' });
        tv.answerPrompt(true);
        await hears({ state: 'playing', positionSec: between(300, 320) });
      },
    ],
    [
      'asks its viewer, who says no',
      { asksViewer: true },
      async ({ load, tv }) => {
        const outcome = load().catch((error) => error);
        await eventually(() => expect(tv.isAsking()).toBe(true));
        tv.answerPrompt(false);
        expect(await outcome).toMatchObject({ code: 'notAllowed' });
      },
    ],
    [
      'is still asking its viewer when the cast is called off',
      { asksViewer: true },
      async ({ load, tv, driver, sent, reads }) => {
        const loading = load();
        await eventually(() => expect(tv.isAsking()).toBe(true));
        await Promise.all([driver.stop(), loading]);
        tv.answerPrompt(true);
        await reads({ stopReason: 'stopped' });
        expect(sent('Play')).toEqual([]);
      },
    ],
    ['reports an error for a dead link', { deadLinks: 'error' }, failsWith('playbackFailed')],
    ['plays a dead link for a moment', { deadLinks: 'blink' }, failsWith('playbackFailed')],
    ['plays a dead link for ever', { deadLinks: 'playing' }, failsWith('neverStarted')],
    [
      'says PLAYING before anything moves',
      { frozenPosition: true },
      async ({ load, tv, sent, statuses, hears }) => {
        await load();
        await eventually(() => expect(sent('GetPositionInfo').length).toBeGreaterThan(8));
        expect(statuses).toEqual([]);
        tv.setQuirks({ frozenPosition: false });
        await hears({ state: 'playing' });
        const times = sent('GetPositionInfo').map(({ at }) => at);
        expect(Math.min(...times.slice(1).map((at, index) => at - times[index]))).toBeGreaterThanOrEqual(99);
      },
    ],
    [
      'goes on reporting the previous item after a load',
      {},
      async ({ cast, tv, url }) => {
        await cast('film.m3u8', { startSec: 300 });
        tv.setQuirks({ staleForMs: 600 });
        expect(await cast('other.m3u8')).toMatchObject({ url: url('other.m3u8'), positionSec: between(0, 20) });
      },
    ],
    [
      'is taken by another sender while it loads',
      { loadsForever: true },
      async ({ load, tv, url, hears, sent }) => {
        await load();
        await eventually(() => expect(sent('GetPositionInfo').length).toBeGreaterThan(1));
        tv.castFromElsewhere(url('other.m3u8'));
        await hears({ stopReason: 'replaced' });
      },
    ],
    [
      'is given another position while it loads',
      { buffering: true },
      async ({ load, driver, tv, hears }) => {
        await load('film.m3u8', { startSec: 300 });
        await driver.seek(100);
        tv.setQuirks({ buffering: false });
        await hears({ state: 'playing', positionSec: between(100, 120) });
      },
    ],
    [
      'is paused before its position has moved',
      { frozenPosition: true },
      async ({ load, driver, hears, shows }) => {
        await load();
        await shows({ state: 'playing' });
        await driver.pause();
        await hears({ state: 'paused' });
      },
    ],
    [
      'is unplugged while it loads',
      { loadsForever: true },
      async ({ load, tv, hears }) => {
        await load();
        tv.setCondition('unplugged');
        await hears({ stopReason: 'failed', errorCode: 'unreachable' });
      },
    ],
  ]));
