import { describe, expect } from 'vitest';
import { between, eventually, testEachHome } from './home';

const AWKWARD_TITLE = `Café & <b>"日本語"</b> it's 🎬`;
const SIGNED_FILM = 'film.m3u8?a=1&amp=2&copy=3&sig=x%2Fy%26z&lt;=4';

const contract = (protocol) => ({
  async 'lists a TV with its name, model and address'({ finds, id }) {
    const device = await finds();
    expect(device).toMatchObject({ id, protocol, name: 'Den TV', model: 'Vista 55', address: '127.0.0.1' });
    expect(device.audioOnly).toBe(false);
    expect(Date.parse(device.lastSeen)).toEqual(between(Date.now() - 20_000, Date.now()));
  },

  async 'marks a speaker'({ addTv, finds }) {
    const speaker = await addTv({ name: 'Kitchen', quirks: { audioOnly: true } });
    await eventually(async () => expect(await finds(speaker.ids[protocol])).toMatchObject({ audioOnly: true }));
  },

  async 'goes on with a long scan after a short one has ended'({ driver, addTv, found }) {
    void driver.scan(8_000);
    await driver.scan(50);
    const latecomer = await addTv({ name: 'Bedroom TV' });
    await eventually(() => expect(found.has(latecomer.ids[protocol])).toBe(true));
  },

  async 'finds a TV by its address'({ driver, id }) {
    expect(await driver.findAt('127.0.0.1', null)).toMatchObject([{ id, name: 'Den TV' }]);
  },

  async 'connects to an idle TV without waking it'({ driver, id, screen, reads }) {
    expect(await driver.connect(id)).toMatchObject({ id });
    await reads({ state: 'stopped', stopReason: 'stopped', url: null, volume: 30, muted: false });
    expect(screen().state).toBe('idle');
  },

  async 'finds a remembered TV on its new port'({ finds, tv, addPhone, id }) {
    const remembered = await finds();
    await tv.restart();
    const phone = addPhone();
    expect((await phone.driver.connect(id, remembered)).controlUrl).not.toBe(remembered.controlUrl);
    await phone.cast();
  },

  async 'refuses commands while no TV is connected'({ driver }) {
    for (const command of [driver.play, driver.pause, driver.stop, driver.getPosition, () => driver.seek(5)]) {
      await expect(command()).rejects.toMatchObject({ name: 'CastError', code: 'unreachable' });
    }
  },

  async 'casts a film and confirms it once it runs'({ cast, screen, url }) {
    expect(await cast()).toMatchObject({ url: url('film.m3u8'), durationSec: 600, stopReason: null, errorCode: null });
    expect(screen()).toMatchObject({ state: 'playing', title: 'Harbour at Dawn' });
  },

  async 'gets an awkward title and a link full of & to the TV intact'({ cast, screen, reads, url }) {
    await cast(SIGNED_FILM, { title: AWKWARD_TITLE, posterUrl: url('photo.jpg?w=1&h=2') });
    expect(screen()).toMatchObject({ title: AWKWARD_TITLE, url: url(SIGNED_FILM) });
    await reads({ state: 'playing', url: url(SIGNED_FILM) });
  },

  async 'resumes, and reports no position short of the start'({ cast, screen, statuses }) {
    expect(await cast('film.m3u8', { startSec: 300 })).toMatchObject({ missedStart: false });
    expect(screen().positionSec).toEqual(between(300, 320));
    expect(statuses.filter(({ positionSec }) => positionSec !== null && positionSec < 300)).toEqual([]);
  },

  async 'pauses, seeks while paused, plays and stops'({ cast, driver, screen, reads }) {
    await cast();
    await driver.pause();
    await driver.seek(120);
    expect(screen()).toMatchObject({ state: 'paused', positionSec: 120 });
    await reads({ state: 'paused', positionSec: 120 });
    await driver.play();
    await reads({ state: 'playing', positionSec: between(120.01, 140) });
    await driver.stop();
    expect(screen().state).toBe('stopped');
    await reads({ state: 'stopped', stopReason: 'stopped' });
  },

  async 'sets the volume, and keeps it through a mute'({ cast, driver, screen, reads }) {
    await cast();
    await driver.setVolume(40);
    await driver.setMute(true);
    expect(screen()).toMatchObject({ volume: 40, muted: true });
    await reads({ volume: 40, muted: true });
    await driver.setMute(false);
    await reads({ volume: 40, muted: false, can: { pause: true, seek: true, volume: true } });
  },

  async 'follows the TV’s own remote'({ cast, tv, reads }) {
    await cast();
    tv.player.pause();
    tv.player.seek(200);
    tv.player.setVolume(14);
    await reads({ state: 'paused', positionSec: 200, volume: 14 });
    tv.player.stop();
    await reads({ state: 'stopped', stopReason: 'stopped' });
  },

  async 'reports a natural end until the next load'({ cast, driver, reads }) {
    await cast();
    await driver.seek(599);
    await reads({ state: 'stopped', stopReason: 'finished' });
    expect(await driver.getPosition()).toMatchObject({ stopReason: 'finished' });
    expect(await cast('other.m3u8')).toMatchObject({ stopReason: null });
  },

  async 'notices another sender, and leaves its film alone'({ cast, tv, driver, url, reads, shows, screen }) {
    await cast();
    tv.castFromElsewhere(url('other.m3u8'));
    await shows({ state: 'playing', url: url('other.m3u8') });
    await reads({ state: 'stopped', stopReason: 'replaced' });
    await driver.stop();
    expect(screen().state).toBe('playing');
  },

  async 'replaces its own film without reporting a stop'({ cast, statuses, url }) {
    await cast();
    expect(await cast('other.m3u8')).toMatchObject({ url: url('other.m3u8') });
    expect(statuses.map(({ state }) => state)).not.toContain('stopped');
  },

  async 'plays only the later of two quick loads'({ load, cast, tv, screen, url }) {
    tv.setQuirks({ loadDelayMs: 300 });
    await load('film.m3u8', { startSec: 300 });
    await cast('other.m3u8');
    expect(screen()).toMatchObject({ url: url('other.m3u8'), positionSec: between(0, 20) });
  },

  async 'abandons a load that is stopped'({ load, tv, driver, reads, screen }) {
    tv.setQuirks({ loadsForever: true });
    await load();
    expect(await driver.getPosition()).toMatchObject({ state: 'loading', positionSec: null });
    await driver.stop();
    await reads({ state: 'stopped', stopReason: 'stopped' });
    expect(screen().state).toBe('stopped');
  },

  async 'stops the film before, when stopped while the next is on its way'({ cast, driver, url, shows }) {
    await cast();
    const details = { title: 'Next', posterUrl: null, isLive: false, segmentFormat: null };
    for (const next of ['other.m3u8?1', 'other.m3u8?2']) {
      driver.load(url(next), 'application/x-mpegURL', 0, details).catch(() => {});
    }
    await driver.stop();
    await shows({ state: 'stopped' });
  },

  async 'lets go of a TV that plays on, and rejoins it'({ cast, driver, addPhone, id, screen, url }) {
    await cast('film.m3u8', { startSec: 100 });
    await driver.disconnect();
    const phone = addPhone();
    await phone.driver.connect(id);
    await phone.reads({ state: 'playing', url: url('film.m3u8'), positionSec: between(100, 130), durationSec: 600 });
    await phone.driver.seek(599);
    await phone.reads({ stopReason: 'finished' });
    expect(screen().loadCount).toBe(1);
  },

  async 'plays a live stream with no duration and no resume'({ cast }) {
    const status = await cast('live.m3u8', { isLive: true, startSec: 300 });
    expect(status).toMatchObject({ durationSec: null, missedStart: false });
  },

  async 'keeps a photo up after the TV calls it finished'({ cast, tv, driver, screen }) {
    tv.setQuirks({ finishesPhotos: true });
    await cast('photo.jpg');
    expect(screen().kind).toBe('photo');
    expect(await driver.getPosition()).toMatchObject({ state: 'playing' });
  },

  async 'reports a dead link as a failure, never as playing'({ load, reads, statuses }) {
    await load('gone.mp4').catch((error) => expect(error.name).toBe('CastError'));
    await reads({ state: 'stopped', stopReason: 'failed', errorCode: expect.any(String) });
    expect(statuses.map(({ state }) => state)).not.toContain('playing');
  },

  async 'plays from the start on a TV that cannot seek, and says so'({ cast, tv, driver, reads }) {
    tv.setQuirks({ cannotSeek: true, ignoresStartPosition: true });
    expect(await cast('film.m3u8', { startSec: 300 })).toMatchObject({ missedStart: true });
    await expect(driver.seek(100)).rejects.toMatchObject({ code: 'refused' });
    await reads({ state: 'playing', can: { seek: false } });
  },

  async 'reports a refusing TV, and casts once it relents'({ load, cast, tv }) {
    tv.setCondition('refusing');
    await expect(load()).rejects.toMatchObject({ name: 'CastError', code: 'refused' });
    tv.setCondition('normal');
    await cast();
  },

  async 'gives up on a slow TV, and works once it is quick again'({ cast, addPhone, id, tv, shows }) {
    await cast();
    const { driver } = addPhone({ timings: { commandMs: 1_000 } });
    await eventually(() => driver.connect(id));
    tv.setCondition('slow');
    await expect(driver.setVolume(10)).rejects.toMatchObject({ name: 'CastError', code: 'timeout' });
    tv.setCondition('normal');
    await eventually(() => driver.connect(id).then(driver.pause));
    await shows({ state: 'paused' });
  },

  async 'reports an unplugged TV, and resumes once it is back'({ addPhone, tv }) {
    const { cast, driver } = addPhone({ timings: { commandMs: 3_000 } });
    await cast();
    tv.setCondition('unplugged');
    await expect(driver.getPosition()).rejects.toMatchObject({ name: 'CastError', code: 'unreachable' });
    tv.setCondition('normal');
    expect(await cast('film.m3u8', { startSec: 60 })).toMatchObject({ positionSec: between(60, 80) });
  },
});

describe.each(['dlna', 'cast'])('the %s driver', (protocol) => {
  const rows = Object.entries(contract(protocol)).map(([name, check]) => [name, {}, check]);
  testEachHome(protocol, rows);
});
