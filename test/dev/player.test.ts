import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startSampleSite } from '../../dev/site/sampleSite';
import { createPlayer } from '../../dev/tv/player';

let site;
beforeAll(async () => {
  site = await startSampleSite();
});
afterAll(() => site.close());
afterEach(() => vi.useRealTimers());

test.each([
  ['/media/valley.mp4', { kind: 'video', durationSec: 600, isLive: false, acceptsRanges: true, hls: null }],
  ['/streams/hedgerow/master.m3u8', { durationSec: 480, hls: { segmentFormat: 'ts', allowsCors: true } }],
  ['/streams/harbour/master.m3u8', { kind: 'video', durationSec: null, isLive: true }],
  ['/posters/valley.jpg', { kind: 'photo', durationSec: null, headers: { 'content-type': 'image/jpeg' } }],
])('learns what %s is by fetching it', async (path, expected) => {
  expect(await createPlayer().load(site.url + path)).toMatchObject(expected);
});

test('says why a link does not play', async () => {
  const player = createPlayer();
  const closed = await startSampleSite();
  await closed.close();

  await expect(player.load(`${site.url}/media/none.mp4`)).rejects.toMatchObject({ reason: 'httpStatus', status: 404 });
  await expect(player.load(`${site.url}/valley`)).rejects.toMatchObject({ reason: 'notMedia' });
  await expect(player.load(`${closed.url}/media/valley.mp4`)).rejects.toMatchObject({ reason: 'unreachable' });
  expect(player.snapshot()).toMatchObject({ state: 'stopped', stopReason: 'failed', loadCount: 3 });
});

test('its clock runs only while it plays', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const player = createPlayer();
  await player.load(`${site.url}/media/valley.mp4`, { startSec: 100 });

  vi.advanceTimersByTime(5000);
  player.pause();
  vi.advanceTimersByTime(5000);
  expect(player.snapshot()).toMatchObject({ state: 'paused', positionSec: 105 });

  player.seek(300);
  player.play();
  vi.advanceTimersByTime(2000);
  expect(player.snapshot()).toMatchObject({ state: 'playing', positionSec: 302 });
});

test('announces the natural end', async () => {
  const player = createPlayer();
  await player.load(`${site.url}/media/first-light.mp4`, { startSec: 3.95 });

  const ended = await new Promise((resolve) => player.on('changed', resolve));

  expect(ended).toMatchObject({ state: 'stopped', stopReason: 'ended', positionSec: 4 });
});

test('a newer load cancels the one under way', async () => {
  const player = createPlayer();

  const [older] = await Promise.allSettled([
    player.load(`${site.url}/media/valley.mp4`),
    player.load(`${site.url}/media/night-train.mp4`),
  ]);

  expect(older).toMatchObject({ reason: { reason: 'cancelled' } });
  expect(player.snapshot()).toMatchObject({ state: 'playing', durationSec: 420 });
});
