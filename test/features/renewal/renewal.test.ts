import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createBrowser } from '../../../src/features/browser/browser';
import { openRecentSites } from '../../../src/features/browser/recentSites';
import { castableVideo } from '../../../src/features/queue/item';
import { createRenewal } from '../../../src/features/renewal/renewal';
import { candidatesFor } from '../../../src/features/renewal/verdict';
import { standardTimings } from '../../../src/shared/timings';
import { mountPage } from '../browser/scriptedPage';
import { aFilm, inLivingRoom, pass } from '../session/livingRoom';

const PAGE = 'https://films.example/valley';
const PATIENCE_SEC = standardTimings.renewalMs / 1000;
const link = (day, name = 'valley') => `http://films.example/${name}.mp4?signed=${day}`;
const fresh = { url: link('today'), durationSec: 600 };

/** The film was left at 4:10 yesterday. The viewer has tapped it, and the TV has failed on the old link. */
async function afterTapOnExpired({ details = {}, request = {}, file = 'video bytes' } = {}) {
  const fetch = async (url) => new Response(file, { status: url.includes('yesterday') ? 403 : 200 });
  const room = await inLivingRoom({ fetch });
  const browser = createBrowser({ fetch, notices: room.notices, recentSites: await openRecentSites(room.storage) });
  const renewal = createRenewal({ ...room, browser, timings: standardTimings });
  room.session.on('linkExpired', renewal.start);

  await room.watchUntil(250, aFilm('valley', { mediaUrl: link('yesterday'), ...details }));
  const [entry] = room.history.all();
  room.tv.script.fails.load = 'mediaUnreachable';
  await room.cast(castableVideo(entry, entry.id), request);
  room.tv.script.fails = {};

  return {
    ...room,
    browser,
    renewal,
    entry,
    page: mountPage(browser),
    phase: () => renewal.store.getState().attempt?.phase,
    newLoads: () =>
      room.tv
        .callsTo('load')
        .slice(2)
        .map(([url, , startSec]) => [url, startSec]),
  };
}

describe('goes on by itself', () => {
  it('with the fresh link, in the same entry, from the saved position', async () => {
    const { page, phase, newLoads, history, entry } = await afterTapOnExpired();
    expect([page.initialUrl, phase()]).toEqual([PAGE, 'looking']);
    page.navigate();
    await page.show(fresh);
    expect(newLoads()).toEqual([[fresh.url, 250]]);
    expect(history.all()).toMatchObject([{ id: entry.id, mediaUrl: fresh.url, lastPositionSec: 250 }]);
    expect(phase()).toBeUndefined();
  });

  it('from the start when the viewer chose to start over', async () => {
    const { page, newLoads } = await afterTapOnExpired({ request: { startSec: 0 } });
    page.navigate();
    await page.show(fresh);
    expect(newLoads()).toEqual([[fresh.url, 0]]);
  });

  it('after asking for a tap on play, and past the advert', async () => {
    const { page, phase, newLoads } = await afterTapOnExpired();
    page.navigate();
    await page.show({});
    expect(phase()).toBe('looking');
    await pass(1.5);
    expect(phase()).toBe('needsPlay');

    await page.show({ url: 'http://adverts.example/ads/preroll.mp4', durationSec: 15 });
    expect(newLoads()).toEqual([]);
    await page.show(fresh);
    expect(newLoads()).toEqual([[fresh.url, 250]]);
  });

  it('when only the file itself gives its length', async () => {
    const { page, newLoads } = await afterTapOnExpired({ file: readFileSync('dev/site/media/valley.mp4') });
    page.navigate();
    await page.show({ url: fresh.url });
    expect(newLoads()).toEqual([[fresh.url, 250]]);
  });

  it('on a page that never finishes loading', async () => {
    const { page, newLoads } = await afterTapOnExpired();
    await page.show(fresh);
    await pass(PATIENCE_SEC);
    expect(newLoads()).toEqual([[fresh.url, 250]]);
  });

  it('once a page that would not open is retried', async () => {
    const { browser, page, phase, newLoads } = await afterTapOnExpired();
    page.onFailure({ kind: 'offline', url: PAGE });
    expect(phase()).toBe('pageFailed');
    browser.reload();
    page.navigate();
    await page.show(fresh);
    expect(newLoads()).toHaveLength(1);
  });
});

describe('lets the viewer pick', () => {
  it('between two videos that fit, even when one shows first', async () => {
    const [old, one, other] = ['a1', 'b2', 'c3'].map((token) => token.repeat(8));
    const room = await afterTapOnExpired({ details: { mediaUrl: link('yesterday', old) } });
    const twins = [one, other].map((name) => ({ url: link('today', name), durationSec: 600, labels: ['valley'] }));
    await room.page.show(twins[0]);
    await room.page.show(...twins, { url: link('today', 'interview'), durationSec: 112 });
    room.page.navigate();
    await pass(PATIENCE_SEC);
    expect([room.phase(), room.newLoads()]).toEqual(['unsure', []]);

    const candidates = candidatesFor(room.entry, room.page.videos());
    expect(candidates).toHaveLength(2);
    room.renewal.resumeWith(candidates[1]);
    await pass(1);
    expect(room.newLoads()).toEqual([[twins[1].url, 250]]);
    expect(room.history.all()).toHaveLength(1);
  });

  it('when nothing gives the length', async () => {
    const { page, phase, newLoads } = await afterTapOnExpired();
    page.navigate();
    await page.show({ url: fresh.url });
    await pass(PATIENCE_SEC);
    expect([phase(), newLoads()]).toEqual(['unsure', []]);
  });

  it('when the page has moved', async () => {
    const { page, phase, newLoads } = await afterTapOnExpired();
    page.navigate({ url: 'https://films.example/archive/valley' });
    await page.show(fresh);
    await pass(PATIENCE_SEC);
    expect([phase(), newLoads()]).toEqual(['unsure', []]);
  });
});

it.each([
  ['pageGone', (page) => page.onFailure({ kind: 'status', url: PAGE, status: 404 })],
  ['videoGone', (page) => page.show({ url: link('today', 'summit'), durationSec: 112 })],
  ['nothingSeen', (page) => page.show()],
  ['uncastable', (page) => page.show({ scripted: true, loaded: true, encrypted: true, durationSec: 600 })],
])('ends in %s with nothing cast and the position kept', async (outcome, happen) => {
  const { page, phase, newLoads, savedPosition } = await afterTapOnExpired();
  page.navigate();
  await happen(page);
  await pass(PATIENCE_SEC);
  expect([phase(), newLoads(), savedPosition()]).toEqual([outcome, [], 250]);
});

it.each([
  ['cancels', ({ renewal }) => renewal.cancel()],
  ['dismisses the error', ({ session }) => session.dismissFailure()],
  ['disconnects', ({ session }) => session.disconnect()],
  ['casts something else', ({ cast }) => cast(aFilm('hedgerow'))],
  ['deletes the entry', ({ history, entry }) => history.remove(entry.id)],
  ['goes back', ({ browser }) => browser.goBack()],
  ['types another address', ({ browser }) => browser.open('https://docs.example/')],
  ['follows a link', ({ page }) => pass(PATIENCE_SEC).then(() => page.navigate({ url: `${PAGE}-2` }))],
])('casts nothing once the viewer %s', async (_, moveOn) => {
  const room = await afterTapOnExpired();
  room.page.navigate();
  await moveOn(room);
  expect(room.phase()).toBeUndefined();
  await room.page.show(fresh);
  await pass(PATIENCE_SEC);
  expect(room.newLoads().map(([url]) => url)).not.toContain(fresh.url);
});

it('says so when the link never had a page', async () => {
  const { phase, phone } = await afterTapOnExpired({ details: { pageUrl: link('yesterday') } });
  expect(phase()).toBeUndefined();
  expect(phone.messages).toEqual([expect.stringContaining('no page')]);
});
