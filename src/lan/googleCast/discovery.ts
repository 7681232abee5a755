import { delay } from 'es-toolkit/promise/delay';
import { noop } from 'es-toolkit/function/noop';
import type { CastDriverEvents, FoundDevice } from '../../ports/castDriver';
import type { ServiceBrowser } from '../../ports/serviceBrowser';
import { CastError } from '../../shared/castError';
import type { Emitter } from '../../shared/emitter';
import { announcedDevice } from './devices';
import { SERVICE_TYPE } from './protocol';

export type Discovery = ReturnType<typeof createDiscovery>;

export function createDiscovery(serviceBrowser: ServiceBrowser, events: Emitter<CastDriverEvents>) {
  const devices = new Map<string, FoundDevice>();
  /** A TV that restarts may announce itself under a new name before the old one's goodbye arrives. */
  const serviceNames = new Map<string, string>();

  function report(device: FoundDevice) {
    devices.set(device.id, device);
    events.emit('deviceFound', device);
  }

  function browse(onDevice: (device: FoundDevice) => void, onBlocked: () => void = noop) {
    return serviceBrowser.browse(SERVICE_TYPE, {
      onBlocked,
      onFound(service) {
        const device = announcedDevice(service);
        serviceNames.set(device.id, service.name);
        report(device);
        onDevice(device);
      },
      onGone(goneName) {
        for (const [id, name] of serviceNames) {
          if (name !== goneName) continue;
          serviceNames.delete(id);
          events.emit('deviceLost', id);
        }
      },
    });
  }

  async function scan(durationMs: number) {
    const blocked = new AbortController();
    const stopBrowsing = browse(noop, () => blocked.abort());
    try {
      await delay(durationMs, { signal: blocked.signal });
    } catch {
      throw new CastError('scanBlocked');
    } finally {
      stopBrowsing();
    }
  }

  return {
    scan,
    browse,
    report,
    lastSeen: (id: string) => devices.get(id),
    lastSeenAt: (url: string) => [...devices.values()].find(({ controlUrl }) => controlUrl === url),
  };
}
