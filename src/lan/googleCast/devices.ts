import type { FoundDevice } from '../../ports/castDriver';
import type { AnnouncedService } from '../../ports/serviceBrowser';
import type { Endpoint } from '../../ports/sockets';
import type { Message } from './messages';
import { capabilityBits } from './protocol';

const LONGEST_NAME = 100;

interface Identity {
  id: string;
  name?: string;
  model?: string;
  capabilities?: number;
}

/** mDNS gives a TV's id as bare hex digits, and the TV itself may give it as a UUID. */
export const canonicalId = (id: string) => (/^[\da-f-]{32,36}$/i.test(id) ? id.replace(/-/g, '').toLowerCase() : id);

const tidy = (name = '') => name.trim().slice(0, LONGEST_NAME);

function toDevice({ address, port }: Endpoint, { id, name, model, capabilities = 0 }: Identity): FoundDevice {
  return {
    id: canonicalId(id),
    name: tidy(name) || tidy(model) || address,
    model: tidy(model),
    protocol: 'cast',
    controlUrl: `tls://${address}:${port}`,
    lastSeen: new Date().toISOString(),
    address,
    descriptionUrl: null,
    volumeUrl: null,
    audioOnly: capabilities > 0 && !(capabilities & capabilityBits.videoOut),
    formats: [],
  };
}

export function announcedDevice(service: AnnouncedService): FoundDevice {
  const { id, fn, md, ca } = service.txt;
  return toDevice(service, { id: id || service.name, name: fn, model: md, capabilities: Number(ca) });
}

/** A receiver that does not describe itself goes by its address. */
export function describedDevice(at: Endpoint, info: Message | null): FoundDevice {
  return toDevice(at, {
    id: info?.deviceId || `${at.address}:${at.port}`,
    name: info?.friendlyName,
    model: info?.deviceModel,
    capabilities: info?.deviceCapabilities,
  });
}

export function endpointOf({ address, controlUrl }: FoundDevice): Endpoint {
  return { address, port: Number(controlUrl.split(':').pop()) };
}
