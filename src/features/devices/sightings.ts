import type { CastDrivers, FoundDevice, MirrorOnlyDevice } from '../../ports/castDriver';
import { groupIntoTvs, type Tv } from './tvs';

export interface Nearby {
  tvs: Tv[];
  mirrorOnly: MirrorOnlyDevice[];
}

/** Keeps the list of what has answered lately. */
export function collectSightings(drivers: CastDrivers, expiryMs: number, onChange: (nearby: Nearby) => void) {
  const castable = new Map<string, { device: FoundDevice; seenAt: number }>();
  const others = new Map<string, { device: MirrorOnlyDevice; seenAt: number }>();

  function publish() {
    const devices = [...castable.values()].map(({ device }) => device);
    const mirrorOnly = [...others.values()]
      .map(({ device }) => device)
      .filter((other) => !devices.some(({ address, name }) => address === other.address && name === other.name));
    onChange({ tvs: groupIntoTvs(devices), mirrorOnly });
  }

  function add(device: FoundDevice) {
    castable.set(device.id, { device, seenAt: Date.now() });
    publish();
  }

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
    driver.on('mirrorOnlyFound', (device) => {
      others.set(device.id, { device, seenAt: Date.now() });
      publish();
    });
  }

  return { add, dropExpired };
}
