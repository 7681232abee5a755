import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { CastDrivers, FoundDevice, MirrorOnlyDevice } from '../../ports/castDriver';
import { groupIntoTvs, type Tv } from './tvs';

export interface Nearby {
  tvs: Tv[];
  mirrorOnly: MirrorOnlyDevice[];
}

type Seen<Device> = Map<string, { device: Device; seenAt: number }>;

const undated = (device: object | undefined) => ({ ...device, lastSeen: null });

/** Keeps the list of what has answered lately. */
export function collectSightings(drivers: CastDrivers, expiryMs: number, onChange: (nearby: Nearby) => void) {
  const castable: Seen<FoundDevice> = new Map();
  const others: Seen<MirrorOnlyDevice> = new Map();

  function publish() {
    const devices = [...castable.values()].map(({ device }) => device);
    const mirrorOnly = [...others.values()]
      .map(({ device }) => device)
      .filter((other) => !devices.some(({ address, name }) => address === other.address && name === other.name));
    onChange({ tvs: groupIntoTvs(devices), mirrorOnly });
  }

  function note<Device extends { id: string }>(seen: Seen<Device>, device: Device) {
    const isNews = !isEqual(undated(seen.get(device.id)?.device), undated(device));
    seen.set(device.id, { device, seenAt: Date.now() });
    if (isNews) publish();
  }

  const add = (device: FoundDevice) => note(castable, device);

  function dropExpired() {
    const count = castable.size + others.size;
    for (const seen of [castable, others]) {
      for (const [id, { seenAt }] of seen) if (Date.now() - seenAt >= expiryMs) seen.delete(id);
    }
    if (castable.size + others.size < count) publish();
  }

  for (const driver of Object.values(drivers)) {
    driver.on('deviceFound', add);
    driver.on('deviceLost', (id) => castable.delete(id) && publish());
    driver.on('mirrorOnlyFound', (device) => note(others, device));
  }

  return { add, dropExpired };
}
