import type { Unsubscribe } from '../../src/ports/events';
import type { Endpoint } from '../../src/ports/sockets';
import { startSsdpHub } from './dlna/ssdpHub';
import { startMdnsResponder } from './googleCast/mdnsResponder';
import { startStandInTv, type StandInTv, type TvOptions } from './standInTv';

export type { StandInTv };

export interface TvNetwork {
  /** Where a phone sends its searches, in place of the multicast groups. */
  discovery: { ssdp: Endpoint; mdns: Endpoint };
  addTv(options: TvOptions): Promise<StandInTv>;
  /** Hears each SSDP search, as any other device on the network would. */
  onSearch(listener: (target: string, from: Endpoint) => void): Unsubscribe;
  close(): Promise<void>;
}

/** A home network of stand-in TVs. It uses unicast on loopback and free ports only, so any number can run at once. */
export async function startTvNetwork(): Promise<TvNetwork> {
  const [ssdp, mdns] = await Promise.all([startSsdpHub(), startMdnsResponder()]);
  const tvs: StandInTv[] = [];

  return {
    discovery: { ssdp: ssdp.endpoint, mdns: mdns.endpoint },
    async addTv(options) {
      const tv = await startStandInTv(options, { ssdp, mdns });
      tvs.push(tv);
      return tv;
    },
    onSearch: (listener) => ssdp.on('search', listener),
    async close() {
      await Promise.all(tvs.map((tv) => tv.close()));
      await Promise.all([ssdp.close(), mdns.close()]);
    },
  };
}
