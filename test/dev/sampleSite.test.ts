import { afterEach, beforeEach, expect, test } from 'vitest';
import { startSampleSite } from '../../dev/site/sampleSite';

let site;
beforeEach(async () => {
  site = await startSampleSite();
});
afterEach(() => site.close());

const statusOf = async (path, headers = {}) => (await fetch(site.url + path, { method: 'HEAD', headers })).status;

async function linksOn(slug) {
  const page = await (await fetch(`${site.url}/${slug}`)).text();
  return page.match(/\/[\w/-]+\.mp4/g) ?? [];
}

test('a signed link expires, and its page gives a fresh one', async () => {
  const [old] = await linksOn('salt-road');
  expect(await statusOf(old)).toBe(200);

  site.expireLinks();
  const [fresh] = await linksOn('salt-road');

  expect([await statusOf(old), await statusOf(fresh)]).toEqual([403, 200]);
});

test('one page keeps its link back until play is tapped', async () => {
  const ticket = await (await fetch(`${site.url}/tickets/lighthouse`, { method: 'POST' })).json();

  expect(await linksOn('lighthouse')).toEqual([]);
  expect(await statusOf(ticket.src)).toBe(200);
});

test('a film that is taken down loses its page and its video', async () => {
  site.takeDown('valley');

  expect([await statusOf('/valley'), await statusOf('/media/valley.mp4')]).toEqual([404, 404]);
});

test('a replaced video leaves its page with another', async () => {
  const [old] = await linksOn('salt-road');

  site.replaceVideo('salt-road');
  const [other] = await linksOn('salt-road');

  expect(other).toMatch(/trailer\.mp4$/);
  expect([await statusOf(old), await statusOf(other)]).toEqual([404, 200]);
});

test('a members’ link needs the page’s cookie or Referer', async () => {
  const [link] = await linksOn('orchard');

  expect(await statusOf(link)).toBe(403);
  expect(await statusOf(link, { cookie: 'member=yes' })).toBe(200);
  expect(await statusOf(link, { referer: `${site.url}/orchard` })).toBe(200);
});
