import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { launchChromium } from '../../dev/chromium';
import { openDetectingPage } from '../../dev/tools/detection/detectingPage';
import { pausePlayersScript } from '../../src/features/detection/pageDetection';
import { detectorScript } from '../../src/injected/bundled/detector';

const patience = { timeout: 15_000 };
const video = (name) => `<video controls preload=none title=${name} src=/${name}.mp4></video>`;
const pages = new Map();
let browser, server, port;
let endlessReplies = 0;

beforeAll(async () => {
  server = express()
    .get('/page/:id', (request, response) => response.send(pages.get(request.params.id)))
    .get('/endless', (_, response) => {
      endlessReplies++;
      response
        .type('video/webm')
        .on('close', () => endlessReplies--)
        .write(Buffer.alloc(20_000));
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  ({ port } = server.address());
  browser = await launchChromium({ loopbackOnly: true });
}, 60_000);
afterAll(async () => {
  await browser?.close();
  server.close();
}, 60_000);

function publish(html, host = '127.0.0.1') {
  const id = `${pages.size}`;
  pages.set(id, html);
  return `http://${host}:${port}/page/${id}`;
}

async function open(html, options = {}) {
  const { page, detection, close } = await openDetectingPage(browser, options);
  onTestFinished(close);
  await page.goto(publish(html));
  const titles = () =>
    detection.store
      .getState()
      .videos.map(({ title }) => title)
      .sort();
  return { page, detection, expectTitles: (...wanted) => expect.poll(titles, patience).toEqual(wanted) };
}

describe('the detector in Chromium', () => {
  it('is at most 20 KB', () => expect(Buffer.byteLength(detectorScript)).toBeLessThanOrEqual(20_000));

  it.each(['android', 'ios'])(
    'reports from every kind of frame over the %s bridge, though run twice',
    async (bridge) => {
      const { page, expectTitles } = await open(
        `${video('top')}<iframe src="${publish(video('foreign'), 'localhost')}"></iframe>
      <iframe srcdoc="${video('inline')}"></iframe><iframe sandbox=allow-scripts srcdoc="${video('boxed')}"></iframe>`,
        { bridge, start: 'twice' },
      );
      await expectTitles('boxed', 'foreign', 'inline', 'top');

      await page.evaluate(`document.querySelectorAll('iframe').forEach((frame) => frame.remove())`);
      await expectTitles('top');
    },
  );

  it('recovers frames and shadow roots when it starts late', async () => {
    const { expectTitles } = await open(
      `<title>Top</title><iframe src="${publish(video('framed'))}"></iframe><p id=host></p>
      <script>host.attachShadow({ mode: 'open' }).innerHTML = '${video('shadow')}'</script>`,
      { start: 'late' },
    );
    await expectTitles('framed', 'shadow');
  });

  it('follows a route change, going back and a reload', async () => {
    const { page, expectTitles } = await open(
      `<script>state = { title: 'first', file: '/first.mp4' }</script><main></main>`,
    );
    await expectTitles('first');
    await page.evaluate(
      `history.pushState(0, '', '?next'); document.querySelector('main').innerHTML = '${video('next')}'`,
    );
    await expectTitles('next');
    await page.goBack();
    await expectTitles('first', 'next');
    await page.reload();
    await expectTitles('first');
  });

  it('pauses a cross-origin player, unheard by the page', async () => {
    const playing = `<video muted autoplay></video><canvas></canvas><script>heard = []; onmessage = (e) => heard.push(e.data);
      const canvas = document.querySelector('canvas');
      document.querySelector('video').srcObject = canvas.captureStream();
      setInterval(() => canvas.getContext('2d').fillRect(0, 0, 9, 9), 50)</script>`;
    const { page, detection } = await open(`<iframe src="${publish(playing, 'localhost')}"></iframe>`);
    const inFrame = (script) => page.frames()[1].evaluate(script);
    const isPaused = () => inFrame(`document.querySelector('video').paused`);
    await expect.poll(() => detection.store.getState().uncastable, patience).toBe('blob');
    await expect.poll(isPaused, patience).toBe(false);

    await expect.poll(() => page.evaluate(pausePlayersScript).then(isPaused), patience).toBe(true);
    expect(await inFrame('heard')).toEqual([]);
  });

  it('tells a real tap from a scripted one, and sees a play button', async () => {
    const { page, detection } = await open(
      `<body onclick="event.preventDefault()"><a href="app://scripted">A</a> <a href="app://real">B</a>
      <div class="play-icon">▶</div><script>document.links[0].click()</script>`,
    );
    await expect.poll(() => detection.store.getState().hasPlayer, patience).toBe(true);
    expect(detection.wasTapped('app://scripted')).toBe(false);

    await page.click('text=B');
    await expect.poll(() => detection.wasTapped('app://real'), patience).toBe(true);
  });

  it('leaves fetch as the page knows it, and holds no media body open', async () => {
    const { page, expectTitles } = await open(`<title>${'Long '.repeat(200_000)}</title>
      <script>unhandled = new Promise((resolve) => (onunhandledrejection = (e) => resolve(e.reason.name)));
      fetch('/endless', { signal: AbortSignal.abort() })</script>`);

    expect(await page.evaluate('unhandled')).toBe('AbortError');
    expect(await page.evaluate('[fetch.name, fetch.length, /native code/.test(fetch)]')).toEqual(['fetch', 1, true]);
    await page.evaluate(`fetch('/endless').then((reply) => reply.body.cancel())`);
    await expectTitles('Long '.repeat(40).trim());
    await expect.poll(() => endlessReplies, patience).toBe(0);
  });
});
