import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { loadAndConfirm } from '../../../dev/node/lanDrivers';
import { castableVideo } from '../../../src/features/queue/item';
import { aVideo } from '../../support/casting';

const from = (startSec) => (positionSec) => positionSec >= startSec && positionSec < startSec + 30;
const linkTo = (mediaUrl, details = {}) => castableVideo(aVideo({ mediaUrl, pageUrl: mediaUrl, ...details }));

async function tvTool(...args) {
  const { stdout, code = 0 } = await promisify(execFile)('npm', ['run', '-s', 'tv', '--', ...args]).catch((e) => e);
  return { code, ...JSON.parse(stdout) };
}

export const scenarios = {
  async 'casts, pauses, seeks, sets the volume, mutes, stops and resumes'({ openApp, url, tvShows }) {
    const { session, shows } = await openApp();
    const media = linkTo(url('film.mp4'));
    session.cast({ media });
    await shows({ state: 'playing', durationSec: from(599) });
    await tvShows({ state: 'PLAYING', uri: url('film.mp4'), title: media.video.title });

    session.pause();
    await tvShows({ state: 'PAUSED_PLAYBACK' });
    session.play();
    await tvShows({ state: 'PLAYING' });
    session.seek(300);
    await tvShows({ state: 'PLAYING', position: from(301) });

    session.setVolume(40);
    await tvShows({ volume: 40, muted: false });
    session.setMuted(true);
    await tvShows({ muted: true });
    await shows({ state: 'playing', volume: 40, muted: true, positionSec: from(303) });
    session.setMuted(false);
    await tvShows({ volume: 40, muted: false });

    session.stop();
    await tvShows({ state: 'STOPPED' });
    session.cast({ media });
    await shows({ state: 'playing', positionSec: from(301) });
    await tvShows({ state: 'PLAYING', position: from(301) });
  },

  async 'resumes from a slow site, over a paused film'({ openApp, url, tvShows, requests }) {
    const { session, shows } = await openApp();
    session.cast({ media: linkTo(url('film.mp4')), startSec: 100 });
    await shows({ state: 'playing', positionSec: from(100) });
    session.pause();
    await tvShows({ state: 'PAUSED_PLAYBACK' });
    session.cast({ media: linkTo(url('slow/film.mp4')), startSec: 300 });
    await shows({ state: 'playing', positionSec: from(300) });
    await tvShows({ state: 'PLAYING', uri: url('slow/film.mp4'), position: from(300) });
    assert.ok(requests.includes('GET /slow/film.mp4'));
  },

  async 'advances the queue at each natural end, and stops after the last'({ openApp, url, tvShows, requests }) {
    const { session, queue, shows } = await openApp();
    session.cast({ media: linkTo(url('clip.mp4?first'), { durationSec: 4 }) });
    queue.add([
      linkTo(url('memo.m4a'), { mimeType: 'audio/mp4', durationSec: 1.2 }),
      linkTo(url('clip.mp4?last'), { durationSec: 4 }),
    ]);
    await shows({ state: 'playing', cast: (cast) => cast.url === url('clip.mp4?last') });
    await shows({ state: 'stopped', cast: (cast) => cast.endedBy === 'finished' });
    await tvShows({ state: 'STOPPED' });
    assert.ok(requests.includes('GET /memo.m4a'));
  },

  async 'does not advance when someone else stops the film'({ openApp, url, driver, device }) {
    const { session, queue, shows } = await openApp();
    session.cast({ media: linkTo(url('film.mp4')), startSec: 200 });
    queue.add([linkTo(url('clip.mp4'))]);
    await shows({ state: 'playing' });
    await driver.connect(device.id);
    await driver.stop();
    await shows({ state: 'stopped', positionSec: from(200), cast: (cast) => cast.endedBy === 'stopped' });
  },

  async 'rejoins after a restart, and lets go when someone else casts'({ openApp, url, driver, device, tvShows }) {
    const before = await openApp();
    before.session.cast({ media: linkTo(url('film.mp4?a=1&b=2')), startSec: 200 });
    await before.shows({ state: 'playing' });
    const { shows } = await openApp({ repository: before.repository });
    await shows({ state: 'playing', positionSec: from(200) });

    await driver.connect(device.id);
    await loadAndConfirm(driver, url('film.mp4?other'), 'video/mp4', 0, aVideo());
    await shows({ state: 'stopped', positionSec: from(200) });
    await tvShows({ state: 'PLAYING', uri: url('film.mp4?other') });
  },

  async 'reports a dead link as an error, also straight after a good one'({ openApp, url }) {
    const { session, shows } = await openApp();
    const began = [];
    session.on('began', ({ refId }) => began.push(refId));
    const isGone = (failure) => failure.cause === 'gone';
    session.cast({ media: linkTo(url('gone.mp4')) });
    await shows({ state: 'error', failure: isGone });
    session.cast({ media: linkTo(url('film.mp4')) });
    await shows({ state: 'playing' });
    session.cast({ media: linkTo(url('gone-too.mp4')), startSec: 300 });
    await shows({ state: 'error', failure: isGone });
    assert.deepEqual(began, [url('film.mp4')]);
  },

  async 'plays from the start when the site serves no byte ranges'({ openApp, url, tvShows }) {
    const { session, shows } = await openApp();
    session.cast({ media: linkTo(url('whole/film.mp4')), startSec: 300 });
    await shows({ playback: 'playing', errorCode: 'resumeRefused' });
    await tvShows({ state: 'PLAYING', position: from(1) });
  },

  async 'gets a signed link and an awkward title across intact'({ openApp, url, requests, tvShows, renderer }) {
    const { session, shows } = await openApp();
    const [link, title] = ['film.mp4?e=1&amp=2&sig=a%2Fb%26c', 'Café & <b>"日本語"</b>'];
    session.cast({ media: linkTo(url(link), { title }) });
    await shows({ state: 'playing', positionSec: from(2) });
    assert.ok(requests.includes(`GET /${link}`));
    // Rygel echoes metadata with one level of escaping lost, so its title cannot be read back.
    if (renderer !== 'rygel') await tvShows({ title });
  },

  async 'keeps each photo up, and resumes a song after them'({ driver, device, url, requests, renderer }) {
    await driver.connect(device.id);
    for (const photo of ['photo.jpg?1', 'photo.jpg?2']) {
      await loadAndConfirm(driver, url(photo), 'image/jpeg', 0, aVideo());
      await sleep(2_000);
      assert.equal((await driver.getPosition()).state, 'playing');
    }
    // Kodi takes the first photo after it starts and never fetches it.
    assert.ok(requests.includes('GET /photo.jpg?1') || renderer === 'kodi');
    assert.ok(requests.includes('GET /photo.jpg?2'));
    const { positionSec } = await loadAndConfirm(driver, url('song.m4a'), 'audio/mp4', 20, aVideo());
    assert.ok(from(20)(positionSec));
  },

  async 'is found, and left playing at 5:00, by npm run tv'({ url, device, tvShows }) {
    const scanning = tvTool('scan');
    const failed = await tvTool('cast', url('gone.mp4'));
    assert.deepEqual([failed.code, failed.state], [1, 'error']);
    const cast = await tvTool('cast', url('film.mp4'), '--at', '300', '--to', device.name.toUpperCase());
    assert.deepEqual([cast.code, cast.state, from(300)(cast.positionSec)], [0, 'playing', true]);
    await tvShows({ state: 'PLAYING', position: from(300) });
    const { id, protocol, controlUrl } = await scanning;
    assert.deepEqual([id, protocol, controlUrl], [device.id, 'dlna', device.controlUrl]);
  },
};
