import { standardTimings } from '../src/shared/timings';
import { startHost, type HostOptions } from './host/host';
import { startSampleSite } from './site/sampleSite';
import type { TvOptions } from './tv/standInTv';
import { startTvNetwork } from './tv/tvNetwork';

export const homeTvs = {
  livingRoom: { name: 'Living Room', model: 'Aurora 55', protocols: ['dlna'] },
  bedroom: { name: 'Bedroom', model: 'Chromecast', protocols: ['cast'] },
  den: { name: 'Den', model: 'Meridian 48', protocols: ['dlna', 'cast'] },
} satisfies Record<string, TvOptions>;

type Needed = 'appUrl' | 'chromium' | 'dataFolder';

interface HomeOptions extends Pick<HostOptions, Needed>, Partial<Omit<HostOptions, Needed | 'tvs' | 'timings'>> {
  tvs: TvOptions[];
  timings?: Partial<HostOptions['timings']>;
  sitePort?: number;
}

/** All that surrounds the app: its TVs, the sample site and the dev host. */
export async function startHome({ address = '127.0.0.1', sitePort, ...options }: HomeOptions) {
  const [network, site] = await Promise.all([startTvNetwork(), startSampleSite({ host: address, port: sitePort })]);
  const tvs = await Promise.all(options.tvs.map((tv) => network.addTv(tv)));
  const host = await startHost({
    address,
    discovery: network.discovery,
    bookmarks: [{ title: 'Open Films', url: `${site.url}/` }],
    canRunInBackground: true,
    ...options,
    timings: { ...standardTimings, ...options.timings },
    tvs,
  });

  return {
    host,
    network,
    site,
    tvs,
    async close() {
      await host.close();
      await Promise.all([network.close(), site.close()]);
    },
  };
}
