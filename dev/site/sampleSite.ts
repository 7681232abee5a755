import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { films } from './films';
import { createSiteApp, type SiteState } from './routes';

export interface SampleSite {
  /** With no closing slash. A film's page is `${url}/${slug}`. */
  url: string;
  /** Every signed link given out so far answers 403 from now on. */
  expireLinks(): void;
  /** The film's page and video answer 404. */
  takeDown(slug: string): void;
  /** The page stays, with a trailer in place of its video. */
  replaceVideo(slug: string): void;
  close(): Promise<void>;
}

async function serve(app: RequestListener, host: string, port: number) {
  const server = createServer(app).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function startSampleSite({ port = 0, host = '127.0.0.1' } = {}): Promise<SampleSite> {
  const state: SiteState = { validTokens: new Set(), withdrawn: new Map(), embedOrigin: '' };
  const app = createSiteApp(state);
  const site = await serve(app, host, port);
  // A second port is another origin, as an embedded player's is.
  const embeds = await serve(app, host, 0);
  state.embedOrigin = embeds.url;

  const withdraw = (how: 'takenDown' | 'replaced') => (slug: string) => {
    if (!films.some((film) => film.slug === slug)) throw new Error(`The sample site has no film "${slug}"`);
    state.withdrawn.set(slug, how);
  };

  return {
    url: site.url,
    expireLinks: () => state.validTokens.clear(),
    takeDown: withdraw('takenDown'),
    replaceVideo: withdraw('replaced'),
    async close() {
      await Promise.all([site.close(), embeds.close()]);
    },
  };
}
