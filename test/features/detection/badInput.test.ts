import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { webVideoSchema } from '../../../src/features/detection/webVideo';
import { CDN, openPage, PAGE, player, report, wire } from './support';

const FILM = `${CDN}/film.mp4`;
const real = report({ title: 'Harbour', players: [player([FILM])] });
const many = (count, make) => Array.from({ length: count }, (_, n) => make(n));

beforeEach(() => {
  vi.useFakeTimers();
  return vi.useRealTimers;
});

describe('a page that misbehaves', () => {
  it('cannot bury its video under junk', async () => {
    const junk = ['', 'null', '{', '[]', '{"sofabeam":"1","kind":"report"', wire({ kind: 'report', frame: 'x' })];

    expect((await openPage().after(real, ...many(10_000, (n) => junk[n % 6]))).videos).toMatchObject([
      { mediaUrl: FILM },
    ]);
  });

  it('gets a short list, few updates and few requests for 10,000 reports', async () => {
    const page = openPage();
    const updated = vi.fn();
    page.detection.store.subscribe(updated);
    const framed = (n) =>
      report({ frame: `${n}`, isTop: false, players: many(4, (m) => player([`${CDN}/${n}x${m}.m3u8`])) });
    const { videos } = await page.after(...many(10_000, framed));

    expect(videos).toHaveLength(100);
    expect(updated.mock.calls.length).toBeLessThan(10);
    expect(page.fetched().length).toBeLessThanOrEqual(24);
  });

  it('gets no huge title listed', async () => {
    const page = openPage();

    expect((await page.after({ ...real, title: 'x'.repeat(1_000_000) })).videos).toEqual([]);
    expect((await page.after({ ...real, title: 'x'.repeat(100_000) })).videos).toMatchObject([{ title: 'film' }]);
  });

  it.each([
    'javascript:alert(1)//a.mp4',
    'file:///sdcard/a.mp4',
    'data:video/mp4,a.mp4',
    `${CDN}/${'a'.repeat(9000)}.mp4`,
  ])('gets no row for a URL that is not a web link (%#)', async (url) => {
    const page = openPage();
    page.detection.addDirectLink(url);
    const findings = await page.after(
      { kind: 'text', id: '1', base: PAGE, excerpts: [JSON.stringify({ file: url })] },
      report({
        players: [player([url])],
        requests: [{ url, at: 1 }],
        meta: [['og:video', url]],
        tags: [{ name: 'a', attributes: [['href', url]], labels: [], markers: '' }],
        texts: [{ id: '1', at: 1, via: 'data' }],
      }),
    );

    expect(findings).toMatchObject({ videos: [], hasPlayer: true });
  });

  it('cannot send the app into the home network, by link, redirect, variant, poster or a claimed address', async () => {
    const home = 'http://192.168.1.1';
    const [redirect, master] = [`${CDN}/a.m3u8`, `${CDN}/b.m3u8`];
    const page = openPage({
      [redirect]: () => Response.redirect(`${home}/reboot`),
      [master]: `#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\n${home}/reboot\n`,
    });
    const players = [`${home}/a.m3u8`, redirect, master].map((url) => player([url], { poster: `${home}/reboot` }));
    const { videos } = await page.after(report({ address: `${home}/`, players }));

    expect(page.fetched()).toEqual([redirect, master]);
    expect(videos).toMatchObject(many(3, () => ({ pageUrl: PAGE, posterUrl: null })));
  });

  it('yields only sound rows, whatever its messages hold', async () => {
    const or = (arbitrary) =>
      fc.oneof({ weight: 8, arbitrary }, { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1 }) });
    const text = fc.string({ unit: 'binary' });
    const url = fc
      .tuple(
        fc.constantFrom(`${CDN}/`, 'http://', 'http://[', 'file:///', '//'),
        fc.string({ maxLength: 3 }),
        fc.constantFrom('.mp4', '.m3u8', ''),
      )
      .map((parts) => parts.join(''));
    const signs = fc.constantFrom(...'{}[]:,"\n', '#EXTM3U\n', '#EXTINF:', '#EXT-X-STREAM-INF:', '<MPD>', '"file":"');
    const body = fc.array(fc.oneof(signs, url, text)).map((parts) => parts.join(''));
    const state = fc.record({
      labels: fc.array(or(text)),
      durationSec: or(fc.double()),
      poster: or(url),
      scripted: or(fc.boolean()),
    });
    const view = fc.record({
      title: or(text),
      base: or(url),
      meta: fc.array(fc.tuple(fc.constantFrom('og:video', 'og:title', 'og:video:duration'), or(url))),
      players: or(
        fc.array(fc.tuple(fc.array(or(url), { maxLength: 2 }), state).map(([urls, rest]) => player(urls, rest))),
      ),
      requests: or(fc.array(fc.record({ url: or(url), at: or(fc.nat()), format: or(text) }))),
      texts: fc.constant([{ id: '1', at: 1, via: 'data' }]),
    });
    const message = fc.oneof(
      view.map(report),
      fc.record({ kind: fc.constant('manifest'), url, finalUrl: url, text: body }),
      fc.record({ kind: fc.constant('text'), id: fc.constant('1'), base: url, excerpts: fc.array(body) }),
    );
    let rows = 0;

    await fc.assert(
      fc.asyncProperty(fc.array(message, { maxLength: 5 }), async (messages) => {
        for (const video of (await openPage().after(...messages)).videos) {
          rows++;
          expect(webVideoSchema.parse(video).pageUrl).toBe(PAGE);
          expect(new URL(video.mediaUrl).protocol).toMatch(/^https?:$/);
          expect(video.title).toMatch(/^\P{Cc}{1,200}$/u);
        }
      }),
      { seed: 3, numRuns: 400 },
    );
    expect(rows).toBeGreaterThan(100);
  });
});
