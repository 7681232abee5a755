import { beforeEach, describe, expect, it, vi } from 'vitest';
import { CDN, mediaPlaylist, openPage, PAGE, player, report, wire } from './support';

const FILM = `${CDN}/film.mp4`;
const MASTER = `${CDN}/film/master.m3u8`;
const masterText = '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1,RESOLUTION=1280x720\na/list.m3u8\n';
const urlsOf = ({ videos }) => videos.map(({ mediaUrl }) => mediaUrl);
const blobPlayer = (state = {}) => player([], { scripted: true, loaded: true, ...state });

beforeEach(() => {
  vi.useFakeTimers();
  return vi.useRealTimers;
});

describe('the rows', () => {
  it('reads a playlist that the page has not, through a redirect, for its length and quality', async () => {
    const link = `${CDN}/go.m3u8?sig=a%2Bb`;
    const page = openPage({
      [link]: () => Response.redirect(MASTER),
      [MASTER]: masterText,
      [`${CDN}/film/a/list.m3u8`]: mediaPlaylist([10, 10, 4.5]),
    });
    page.detection.receive(wire(report({ title: 'Tides | Coast', players: [player([link])] })));
    expect(page.detection.store.getState()).toMatchObject({ settling: true, videos: [{ durationSec: null }] });

    expect(await page.after()).toMatchObject({
      settling: false,
      videos: [{ title: 'Tides', pageUrl: PAGE, mediaUrl: link, durationSec: 24.5, height: 720, segmentFormat: 'ts' }],
    });
  });

  it('requests neither a file nor a playlist that the page has read', async () => {
    const page = openPage();
    const findings = await page.after(
      { kind: 'manifest', url: MASTER, finalUrl: MASTER, text: mediaPlaylist([6], '') },
      report({ requests: [{ url: MASTER, at: 100 }], players: [blobPlayer(), player([FILM])] }),
    );

    expect(findings).toMatchObject({ uncastable: null, videos: [{ isLive: true }, { mediaType: 'mp4' }] });
    expect(page.fetched()).toEqual([]);
  });

  it('keeps a link whose site never answers', async () => {
    const page = openPage({ [MASTER]: () => new Promise(() => undefined) });

    expect(await page.after(report({ players: [player([MASTER])] }))).toMatchObject({
      settling: false,
      videos: [{ mediaUrl: MASTER }],
    });
  });

  it('learns the format of a source with no extension', async () => {
    const page = openPage({ [`${CDN}/7`]: () => new Response('', { headers: { 'Content-Type': 'video/webm' } }) });
    const { videos } = await page.after(report({ players: [player([`${CDN}/7`])] }));

    expect(videos).toMatchObject([{ mediaType: 'other', mimeType: 'video/webm' }]);
  });

  it('reads the duration of a file when asked, also from a header at its end', async () => {
    const box = (name, body) =>
      Buffer.concat([Buffer.from(Uint32Array.of(body.length + 8).buffer).reverse(), Buffer.from(name), body]);
    const header = Buffer.alloc(100);
    header.writeUint32BE(600, 12);
    header.writeUint32BE(54_300, 16);
    const file = Buffer.concat([
      box('ftyp', Buffer.from('isom')),
      box('mdat', Buffer.alloc(50_000)),
      box('moov', box('mvhd', header)),
    ]);
    const page = openPage({
      [FILM]({ headers }) {
        const from = Number(/\d+/.exec(headers?.Range ?? '0'));
        return new Response(file.subarray(from), {
          status: from ? 206 : 200,
          headers: { 'Content-Type': 'video/mp4' },
        });
      },
    });
    await page.after(report({ players: [player([FILM])] }));
    page.detection.readDurations(true);

    expect((await page.after()).videos).toMatchObject([{ durationSec: 90.5 }]);
  });

  it('names equal videos by their captions, and numbers one whose file name says nothing', async () => {
    const players = [player([FILM], { heading: 'Voyage', caption: 'Part 1' }), player([`${CDN}/c3a1c3c3f9c3c3c3.mp4`])];
    const { videos } = await openPage().after(report({ title: 'Voyage', heading: 'Voyage', players }));

    expect(videos).toMatchObject([{ title: 'Part 1' }, { title: 'Voyage (2)' }]);
  });

  it('offers the best MP4 of one player’s sources', async () => {
    const sources = [`${CDN}/a.webm`, `${CDN}/a_360p.mp4`, `${CDN}/a_1080p.mp4`];
    const { videos } = await openPage().after(report({ players: [player(sources)] }));

    expect(videos).toMatchObject([{ mediaUrl: sources[2], height: 1080, alsoAt: sources.slice(0, 2) }]);
  });

  it('folds two signatures of one link, unless two players hold them', async () => {
    const [first, second] = [`${FILM}?token=a`, `${FILM}?token=b`];
    const page = openPage();

    expect(urlsOf(await page.after(report({ meta: [['og:video', second]], players: [player([first])] })))).toEqual([
      first,
    ]);
    expect(urlsOf(await page.after(report({ players: [player([first]), player([second])] })))).toEqual([first, second]);
  });

  it('ranks loops and adverts after a main video that has not started', async () => {
    const players = [
      player([`${CDN}/offer.mp4`], { started: true, markers: '<video> <div> ad-slot' }),
      player([`${CDN}/waves.mp4`], { started: true, muted: true, loop: true, controls: false }),
      player([FILM], { width: 200, markers: '<video> <div> ad-free' }),
    ];

    expect((await openPage().after(report({ players }))).videos).toMatchObject([
      { title: 'film', isSecondary: false },
      { title: 'waves', isSecondary: true },
      { title: 'offer', isSecondary: true },
    ]);
  });

  it('does not take an advert’s playlist to explain a long blob', async () => {
    const findings = await openPage({ [MASTER]: mediaPlaylist([10]) }).after(
      report({ requests: [{ url: MASTER, at: 100 }], players: [blobPlayer({ durationSec: 3000 })] }),
    );

    expect(findings.uncastable).toBe('blob');
  });

  it('knows DRM from the playlist before anything plays', async () => {
    const key = '#EXT-X-SESSION-KEY:METHOD=SAMPLE-AES,URI="skd://1",KEYFORMAT="com.apple.streamingkeydelivery"';
    const findings = await openPage({ [MASTER]: masterText + key }).after(report({ players: [player([MASTER])] }));

    expect(findings).toMatchObject({ videos: [], uncastable: 'drm' });
  });

  it('reads an encrypted player’s playlist too, so that its segments are not listed', async () => {
    const page = openPage({ [MASTER]: '#EXTM3U\n#EXT-X-MAP:URI="init.mp4"\n#EXTINF:4,\n1.m4s\n#EXT-X-ENDLIST' });
    const requests = [MASTER, `${CDN}/film/init.mp4`].map((url) => ({ url, at: 100 }));

    expect(await page.after(report({ requests, players: [blobPlayer({ encrypted: true })] }))).toMatchObject({
      videos: [],
      uncastable: 'drm',
    });
  });

  it('lists a direct link first, under its file’s name', async () => {
    const page = openPage();
    await page.after(report({ title: 'Harbour', players: [player([FILM])] }));
    page.detection.addDirectLink(`${CDN}/Winter%20concert.MKV`);

    expect(page.detection.store.getState().videos).toMatchObject([
      { title: 'Winter concert', mimeType: 'video/x-matroska' },
      { title: 'Harbour' },
    ]);
  });

  it.each([
    [{ title: 'Tides - Films' }, 'Tides'],
    [{ title: 'Oslo - Bergen' }, 'Oslo - Bergen'],
    [{ title: 'Coast TV – Tides', heading: 'Tides' }, 'Tides'],
    [{ title: 'Tides | Coast TV', heading: 'Coast TV', meta: [['og:site_name', 'Coast TV']] }, 'Tides'],
    [{ title: 'Video player', heading: 'Tides' }, 'Tides'],
    [{ title: '<b>Tides</b> & \u202emore\ud83c' }, '<b>Tides</b> & more'],
  ])('titles the video of %j', async (names, title) => {
    expect((await openPage().after(report({ ...names, players: [player([FILM])] }))).videos).toMatchObject([{ title }]);
  });
});

describe('following the page view', () => {
  const NEXT = 'https://films.example/next';
  const framed = report({ frame: 'embed', isTop: false, startedAt: 150, players: [player([FILM])] });
  const nextPage = report({ frame: 'next', address: NEXT, startedAt: 900, players: [player([`${CDN}/2.mp4`])] });

  it('drops the old page’s videos at once, and its late messages too', async () => {
    const page = openPage();
    await page.after(report(), framed);
    page.detection.navigated(NEXT);

    expect(urlsOf(page.detection.store.getState())).toEqual([]);
    expect(urlsOf(await page.after(report({ players: [player([FILM])] })))).toEqual([]);
    expect(urlsOf(await page.after(nextPage, framed))).toEqual([`${CDN}/2.mp4`]);
  });

  it('keeps a report that came before its navigation event', async () => {
    const page = openPage();
    await page.after(nextPage);
    page.detection.navigated(NEXT);

    expect(page.detection.store.getState().videos).toMatchObject([{ pageUrl: NEXT }]);
  });

  it('has the list back when a navigation is abandoned', async () => {
    const page = openPage();
    await page.after(report(), framed);
    [NEXT, PAGE].forEach(page.detection.navigated);

    expect(urlsOf(page.detection.store.getState())).toEqual([FILM]);
  });

  it('remembers a tap only briefly', () => {
    const { detection } = openPage();
    detection.receive(wire({ kind: 'tap', url: NEXT }));

    expect([NEXT, PAGE].map(detection.wasTapped)).toEqual([true, false]);
    vi.advanceTimersByTime(2_001);
    expect(detection.wasTapped(NEXT)).toBe(false);
  });
});
