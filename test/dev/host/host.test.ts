import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { launchChromium } from '../../../dev/chromium';
import { homeTvs, startHome } from '../../../dev/home';
import { link } from '../../../dev/rpc/link';
import { createDrivers } from '../../../dev/standIns/drivers';
import { createFetch } from '../../../dev/standIns/fetch';
import { CastError } from '../../../src/shared/castError';

async function openHome() {
  const dataFolder = await mkdtemp(path.join(tmpdir(), 'sofabeam-'));
  const home = await startHome({ dataFolder, appUrl: '/app/', tvs: [homeTvs.livingRoom], chromium: launchChromium });
  onTestFinished(() => home.close().then(() => rm(dataFolder, { recursive: true })));
  return home;
}

async function connectApp({ url }, origin = url) {
  const socket = new WebSocket(`${url}/link/app`, { origin });
  await once(socket, 'open');
  const host = await link(socket, {});
  return { socket, host, fetch: createFetch({ host }), drivers: createDrivers({ host }) };
}

async function serve(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/`;
}

async function serveEndlessly() {
  const hungUp = vi.fn();
  const url = await serve((_request, response) => response.on('close', hungUp).write('start'));
  return { url, hungUp };
}

describe('the dev host', () => {
  it('refuses a link from any page but its own and the app’s', async () => {
    const { host, site } = await openHome();
    for (const origin of [site.url, 'null', '']) await expect(connectApp(host, origin)).rejects.toThrow('403');
  });

  it('answers only to its own name', async () => {
    const { host } = await openHome();
    const [response] = await once(get(host.url, { headers: { host: 'other.localhost' } }), 'response');
    expect(response.statusCode).toBe(403);
    expect((await fetch(host.url)).status).toBe(200);
  });

  it('runs one app at a time', async () => {
    const { host } = await openHome();
    const first = await connectApp(host);
    const [[, reason]] = await Promise.all([once(first.socket, 'close'), connectApp(host)]);
    expect(String(reason)).toContain('another window');
  });

  it('brings a driver’s events and errors to the app', async () => {
    const { host } = await openHome();
    const { drivers } = await connectApp(host);
    const found = vi.fn();
    drivers.dlna.on('deviceFound', found);
    await drivers.dlna.scan(50);
    await expect.poll(() => found.mock.lastCall?.[0].name, { timeout: 10_000 }).toBe('Living Room');

    host.controls.phone.setPermission('localNetwork', 'denied');
    const error = await drivers.dlna.scan(50).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(CastError);
    expect(error.code).toBe('scanBlocked');
  });

  it('says what is missing when there is no Chromium', async () => {
    vi.stubEnv('CHROME_PATH', path.join(tmpdir(), 'no-such-chromium'));
    onTestFinished(() => vi.unstubAllEnvs());
    const app = await connectApp((await openHome()).host);
    await expect(app.host.pages.openTab({ script: '' }, {})).rejects.toThrow(/Chromium was not found.*CHROME_PATH/);
  });
});

describe('fetch through the dev host', () => {
  it('carries bytes both ways, and hands back a redirect when asked to', async () => {
    const app = await connectApp((await openHome()).host);
    const url = await serve((request, response) => request.pipe(response.writeHead(302, { location: '/next' })));
    const body = Uint8Array.from({ length: 200_000 }, (_, index) => index);

    const response = await app.fetch(url, { method: 'POST', body, redirect: 'manual' });

    expect([response.status, response.url, response.headers.get('location')]).toEqual([302, url, '/next']);
    expect(Buffer.from(await response.arrayBuffer()).equals(body)).toBe(true);
  });

  it.each([
    ['the request is aborted', ({ request }) => request.abort()],
    ['the body is cancelled', ({ reader }) => reader.cancel()],
    ['the Wi-Fi goes', ({ host }) => host.controls.phone.setWifi(false)],
    ['the app dies', ({ app }) => app.socket.terminate()],
  ])('streams, and hangs up when %s', async (_when, interrupt) => {
    const { host } = await openHome();
    const app = await connectApp(host);
    const { url, hungUp } = await serveEndlessly();
    const request = new AbortController();
    const reader = (await app.fetch(url, { signal: request.signal })).body.getReader();
    expect(new TextDecoder().decode((await reader.read()).value)).toBe('start');

    await interrupt({ app, host, reader, request });

    await expect.poll(() => hungUp, { timeout: 10_000 }).toHaveBeenCalled();
  });
});
