import { describe, expect } from 'vitest';
import { details, eventually, it, TV_ID } from './livingRoom';

describe('connecting', () => {
  it('asks questions and launches nothing', async ({ driver, tv }) => {
    await driver.connect(TV_ID);
    expect(await driver.getPosition()).toMatchObject({ state: 'stopped', url: null, volume: 30, muted: false });
    expect(tv.commands.filter(({ type }) => !type.startsWith('GET_'))).toEqual([]);
  });

  it('joins a film that is already playing, and controls it', async ({ cast, driver, addPhone, player, sent, url }) => {
    await cast('film.m3u8', { startSec: 200 });
    await driver.disconnect();
    const restarted = addPhone();
    await restarted.driver.connect(TV_ID);
    await restarted.driver.pause();
    const { positionSec } = player.snapshot();
    expect(await restarted.driver.getPosition()).toMatchObject({ state: 'paused', url: url('film.m3u8'), positionSec });
    await restarted.driver.play();
    player.seek(600);
    await restarted.hears({ stopReason: 'finished' });
    await restarted.cast('other.m3u8');
    expect(sent('LAUNCH')).toHaveLength(1);
  });

  it('lets go on disconnect, and the TV plays on', async ({ cast, driver, tv, player }) => {
    await cast();
    await driver.disconnect();
    await eventually(() => expect(tv.senderCount()).toBe(0));
    await expect(driver.pause()).rejects.toMatchObject({ code: 'unreachable' });
    expect(player.snapshot().state).toBe('playing');
  });

  it('leaves no connection behind when disconnected halfway', async ({ driver, tv }) => {
    const connecting = driver.connect(TV_ID);
    await driver.disconnect();
    await expect(connecting).rejects.toMatchObject({ code: 'unreachable' });
    await eventually(() => expect(tv.senderCount()).toBe(0));
  });
});

describe('loading', () => {
  it('gets an awkward title, link and poster to the TV intact', async ({ cast, player, sent, url }) => {
    const [title, name] = ['Café & <b>"日本語"</b> 🎬', 'film.m3u8?a=1&b=%2F%26&amp;c=é'];
    await cast(name, { title, posterUrl: url('photo.jpg') });
    expect(player.snapshot()).toMatchObject({ title, url: url(name) });
    expect(sent('LOAD')[0].media).toMatchObject({
      streamType: 'BUFFERED',
      metadata: { images: [{ url: url('photo.jpg') }] },
    });
  });

  it('plays although the page gave a huge title and an inline poster', async ({ cast, sent }) => {
    await cast('film.m3u8', { title: '🎬'.repeat(50_000), posterUrl: `data:image/png;base64,${'A'.repeat(90_000)}` });
    expect(sent('LOAD')[0].media.metadata).toMatchObject({ title: '🎬'.repeat(500), images: [] });
  });

  it('refuses a link that cannot fit in a frame, and stays usable', async ({ load, cast, sent }) => {
    await expect(load(`film.m3u8?${'x'.repeat(70_000)}`)).rejects.toMatchObject({ code: 'refused' });
    expect(sent('LOAD')).toEqual([]);
    await cast();
  });

  it('starts a live stream at its edge, with no duration and no seeking', async ({ cast, driver, sent }) => {
    await cast('live.m3u8', { isLive: true, startSec: 300 });
    expect(sent('LOAD')[0]).not.toHaveProperty('currentTime');
    expect(sent('LOAD')[0].media.streamType).toBe('LIVE');
    expect(await driver.getPosition()).toMatchObject({ durationSec: null, missedStart: false, can: { seek: false } });
  });

  for (const [name, segmentFormat, hint] of [
    ['fragmented.m3u8', 'fmp4', 'fmp4'],
    ['radio.m3u8', 'ts', undefined],
  ]) {
    it(`hints ${hint ?? 'nothing'} for ${name}`, async ({ cast, sent }) => {
      await cast(name, { segmentFormat });
      const { hlsSegmentFormat, hlsVideoSegmentFormat } = sent('LOAD')[0].media;
      expect([hlsSegmentFormat, hlsVideoSegmentFormat]).toEqual([hint, hint]);
    });
  }

  it('shows a song as music', async ({ cast, player, sent }) => {
    await cast('song.wav');
    expect(player.snapshot().kind).toBe('audio');
    expect(sent('LOAD')[0].media.metadata.metadataType).toBe(3);
  });

  it('counts a photo as playing, though the TV says PAUSED', async ({ cast, driver }) => {
    await cast('photo.jpg');
    expect(await driver.getPosition()).toMatchObject({
      state: 'playing',
      positionSec: null,
      can: { pause: false, seek: false },
    });
  });

  for (const [name, errorCode] of [
    ['gone.mp4', 'mediaUnreachable'],
    ['no-cors.m3u8', 'mediaUnreachable'],
    ['page.html', 'unsupportedFormat'],
  ]) {
    it(`reports ${name} as ${errorCode}, then plays the next`, async ({ load, cast, hears, url }) => {
      await cast();
      await Promise.allSettled([load(name)]);
      await hears({ state: 'stopped', stopReason: 'failed', errorCode, url: url(name) });
      await cast();
    });
  }

  it('starts the same link over without taking the old item’s end for its own', async ({ cast, statuses }) => {
    await cast('film.m3u8', { startSec: 300 });
    statuses.length = 0;
    await cast();
    expect(statuses.filter(({ state, positionSec }) => state === 'stopped' || positionSec > 200)).toEqual([]);
  });

  it('plays the last of several quick loads', async ({ load, hears, tv, player, statuses, url }) => {
    tv.setQuirks({ loadsForever: true });
    const first = load('film.m3u8', { startSec: 100 });
    await eventually(() => expect(player.snapshot().state).toBe('loading'));
    tv.setQuirks({ loadsForever: false });
    statuses.length = 0;
    await Promise.all([first, load('other.m3u8'), load('film.m3u8', { startSec: 400 })]);
    await hears({ state: 'playing', url: url('film.m3u8') });
    expect(player.snapshot().positionSec).toBeGreaterThan(400);
    expect(statuses.map(({ state }) => state)).not.toContain('stopped');
  });

  it('plays the second video when it is chosen during the launch', async ({ load, cast, tv, sent, url }) => {
    tv.setQuirks({ launchDelayMs: 300 });
    const first = load();
    await eventually(() => expect(sent('LAUNCH')).toHaveLength(1));
    await Promise.all([first, cast('other.m3u8')]);
    expect(sent('LAUNCH')).toHaveLength(1);
    expect(tv.player.snapshot()).toMatchObject({ state: 'playing', url: url('other.m3u8') });
  });

  it('loads straight after a stop that is still under way', async ({ cast, driver, hears, player, url }) => {
    await cast();
    await Promise.all([driver.stop(), driver.load(url('song.wav'), 'audio/wav', 0, details)]);
    await hears({ state: 'playing', url: url('song.wav') });
    expect(player.snapshot().state).toBe('playing');
  });

  it('gives the TV back when its viewer approves a cast that was stopped', async ({ load, driver, tv, sent }) => {
    tv.setQuirks({ asksViewer: true });
    await load();
    await eventually(() => expect(tv.isAsking()).toBe(true));
    await driver.stop();
    tv.answerPrompt(true);
    await eventually(() => expect(sent('STOP')).toHaveLength(1));
    expect(sent('LOAD')).toEqual([]);
    expect(await driver.getPosition()).toMatchObject({ stopReason: 'stopped' });
  });
});

describe('following the TV', () => {
  it('hears its own remote without polling', async ({ cast, hears, player }) => {
    await cast();
    player.pause();
    player.seek(42);
    player.setVolume(65);
    await hears({ state: 'paused', positionSec: 42, volume: 65 });
  });

  for (const [what, happen, expected] of [
    ['the film ends', ({ player }) => player.seek(600), { stopReason: 'finished', positionSec: 600 }],
    ['its remote stops the film', ({ player }) => player.stop(), { stopReason: 'stopped' }],
    ['its viewer leaves the player', ({ tv }) => tv.quitApp(), { stopReason: 'stopped' }],
    ['another app opens', ({ tv }) => tv.openOtherApp(), { stopReason: 'replaced' }],
    [
      'someone casts the same link',
      ({ tv, url }) => tv.castFromElsewhere(url('film.m3u8')),
      { stopReason: 'replaced' },
    ],
    ['the stream breaks off', ({ tv }) => tv.loseStream(), { stopReason: 'failed', errorCode: 'mediaUnreachable' }],
  ]) {
    it(`keeps the position and says ${expected.stopReason} when ${what}`, async (room) => {
      await room.cast('film.m3u8', { startSec: 300 });
      happen(room);
      await room.hears(expected);
      const status = await room.driver.getPosition();
      expect(status).toMatchObject({ state: 'stopped', url: room.url('film.m3u8'), ...expected });
      expect(status.positionSec).toBeGreaterThan(300);
    });
  }

  it('never pauses or stops what someone else has cast since', async ({ cast, driver, tv, player, url }) => {
    await cast();
    tv.dropConnections();
    tv.castFromElsewhere(url('other.m3u8'));
    await eventually(() => expect(player.snapshot().state).toBe('playing'));
    await expect(driver.pause()).rejects.toMatchObject({ code: 'refused' });
    await driver.stop();
    expect(player.snapshot()).toMatchObject({ state: 'playing', url: url('other.m3u8') });
  });
});
