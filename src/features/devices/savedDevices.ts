import { z } from 'zod';
import type { FoundDevice } from '../../ports/castDriver';
import type { Repository } from '../../ports/repository';
import { openCollection, type Collection } from '../storage/collection';
import type { TvAddress } from './tvAddress';
import { groupIntoTvs, type Tv } from './tvs';

const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  model: z.string(),
  protocol: z.enum(['dlna', 'cast']),
  controlUrl: z.string(),
  lastSeen: z.string(),
  isLast: z.boolean(),
  address: z.string(),
  descriptionUrl: z.string().nullable(),
  volumeUrl: z.string().nullable(),
  audioOnly: z.boolean(),
  formats: z.array(z.string()),
  /** It last failed on an https link that was in order. Many renderers cannot open any. */
  failsHttps: z.boolean(),
  /** Set for a TV that was added by address. */
  typedAt: z.object({ address: z.string(), port: z.int().nullable() }).optional(),
});

type Device = z.infer<typeof deviceSchema>;

/** The TVs that the viewer has connected to or added. */
export interface SavedDevices extends Pick<Collection<Device>, 'get' | 'all' | 'subscribe'> {
  lastTv(): Tv | null;
  rememberAsLast(tv: Tv): Promise<void>;
  rememberTyped(devices: readonly FoundDevice[], typedAt: TvAddress): Promise<void>;
  noteHttps(deviceId: string, works: boolean): Promise<void>;
}

export async function openSavedDevices(repository: Repository): Promise<SavedDevices> {
  const { get, all, put, subscribe } = await openCollection(repository, 'devices', deviceSchema);

  function recordOf(device: FoundDevice): Device {
    const { isLast = false, failsHttps = false, typedAt } = get(device.id) ?? {};
    return { ...device, isLast, failsHttps, typedAt };
  }

  return {
    get,
    all,
    subscribe,
    lastTv: () => groupIntoTvs(all().filter(({ isLast }) => isLast))[0] ?? null,
    rememberAsLast({ devices }) {
      const formerlyLast = all().filter(({ id, isLast }) => isLast && !devices.some((device) => device.id === id));
      return put([
        ...formerlyLast.map((device) => ({ ...device, isLast: false })),
        ...devices.map((device) => ({ ...recordOf(device), isLast: true })),
      ]);
    },
    rememberTyped: (devices, typedAt) => put(devices.map((device) => ({ ...recordOf(device), typedAt }))),
    noteHttps(deviceId, works) {
      const device = get(deviceId);
      return put(device?.failsHttps === works ? [{ ...device, failsHttps: !works }] : []);
    },
  };
}
