import { delay } from 'es-toolkit/promise/delay';
import { noop } from 'es-toolkit/function/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CastProtocol } from '../../ports/castDriver';
import type { Unsubscribe } from '../../ports/events';
import type { Platform } from '../../ports/platform';
import type { Notices } from '../notices/notices';
import type { WifiStatus } from '../wifi/wifiStatus';
import type { SavedDevices } from './savedDevices';
import { collectSightings, type Nearby } from './sightings';
import type { TvAddress } from './tvAddress';
import { groupIntoTvs, type Tv } from './tvs';

export interface DiscoveryState extends Nearby {
  /** `listening` follows the first scan: the search goes on quietly. `denied` is the local-network permission. */
  phase: 'scanning' | 'listening' | 'denied' | 'noWifi';
  /** Protocols whose search the phone refused. With any of these, an empty list does not mean that no TV is there. */
  blocked: CastProtocol[];
}

export interface Discovery {
  store: StoreApi<DiscoveryState>;
  /** Searches until the returned function is called. */
  search(): Unsubscribe;
  rescan(): void;
  /** Resolves with the TVs at that address, which also join the list. */
  findAt(address: TvAddress): Promise<Tv[]>;
}

type Needs = Pick<Platform, 'drivers' | 'permissions' | 'system' | 'timings'> & {
  wifi: WifiStatus;
  notices: Notices;
  savedDevices: SavedDevices;
};

const networkOf = (address: string | null) => address?.replace(/\.\d+$/, '');

export function createDiscovery(needs: Needs): Discovery {
  const { drivers, permissions, system, timings, wifi, notices, savedDevices } = needs;
  const store = createStore<DiscoveryState>(() => ({ phase: 'scanning', blocked: [], tvs: [], mirrorOnly: [] }));
  const sightings = collectSightings(drivers, timings.deviceExpiryMs, store.setState);
  const allDrivers = Object.values(drivers);
  let round = 0;

  /** A TV that was added by address need not be typed in again. */
  function askKnownDevices() {
    for (const { protocol, address, typedAt } of savedDevices.all()) {
      // A phone dials Google Cast TVs one at a time, so one that is off would hold up the one being picked.
      const isCheap = protocol === 'dlna' && networkOf(address) === networkOf(wifi.getState().address);
      if (!typedAt && !isCheap) continue;
      drivers[protocol].findAt(address, typedAt?.port ?? null).then((devices) => devices.forEach(sightings.add), noop);
    }
  }

  async function scanOnce(): Promise<CastProtocol[]> {
    askKnownDevices();
    const scans = await Promise.allSettled(allDrivers.map((driver) => driver.scan(timings.scanMs)));
    return (Object.keys(drivers) as CastProtocol[]).filter((_, index) => scans[index]?.status === 'rejected');
  }

  async function keepScanning(ask: 'request' | 'check') {
    const thisRound = ++round;
    sightings.dropExpired();
    if (!wifi.getState().address) return store.setState({ phase: 'noWifi' });
    store.setState({ phase: 'scanning', blocked: [] });
    const permission = await permissions[ask]('localNetwork');
    if (thisRound === round && permission === 'denied') return store.setState({ phase: 'denied' });

    while (thisRound === round) {
      const blocked = await scanOnce();
      if (thisRound !== round) return;
      store.setState({ phase: 'listening', blocked });
      if (blocked.length === allDrivers.length) await delay(timings.scanMs);
    }
  }

  const rescan = () => notices.watch(keepScanning('request'));

  return {
    store,
    rescan,
    search() {
      rescan();
      const expiry = setInterval(sightings.dropExpired, timings.pollMs);
      const subscriptions = [
        wifi.subscribe(rescan),
        system.on('foreground', () => notices.watch(keepScanning('check'))),
      ];
      return () => {
        round++;
        clearInterval(expiry);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    async findAt({ address, port }) {
      const answers = await Promise.all(allDrivers.map((driver) => driver.findAt(address, port).catch(() => [])));
      const devices = answers.flat();
      devices.forEach(sightings.add);
      notices.watch(savedDevices.rememberTyped(devices, { address, port }));
      return groupIntoTvs(devices);
    },
  };
}
