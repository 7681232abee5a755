import { delay } from 'es-toolkit/promise/delay';
import { noop } from 'es-toolkit/function/noop';
import type { CastDriverEvents, FoundDevice, MirrorOnlyDevice } from '../../ports/castDriver';
import type { Emitter } from '../../shared/emitter';
import type { Timings } from '../../shared/timings';
import { within } from './within';
import { parseDescription, type RendererDescription } from './description';
import { hasNoPicture, parseFormats } from './formats';
import type { Http } from './http';
import { createSightings } from './sightings';
import { callAction } from './soap';
import type { SearchReply } from './ssdp';

/** A TV that takes longer to list its formats is shown without them, and again once they are known. */
const FORMATS_WAIT_MS = 250;
const MAX_KNOWN = 512;

interface Described {
  renderer?: FoundDevice;
  mirrorOnly?: MirrorOnlyDevice;
}

export const looksTheSame = (one: MirrorOnlyDevice, other: MirrorOnlyDevice) =>
  one.address === other.address && one.name === other.name && one.model === other.model;

/** Turns description URLs into devices, and remembers where each was last seen. */
export function createDirectory(http: Http, timings: Timings, emit: Emitter<CastDriverEvents>['emit']) {
  const known = new Map<string, FoundDevice>();
  const sight = createSightings(describe, timings.deviceExpiryMs / 2);

  function remember(device: FoundDevice): FoundDevice {
    device.lastSeen = new Date().toISOString();
    known.delete(device.id);
    known.set(device.id, device);
    const [longestUnseen] = known.keys();
    if (longestUnseen && known.size > MAX_KNOWN) known.delete(longestUnseen);
    return { ...device };
  }

  /** Some sets make up a new id for every search. They keep the one under which they are listed. */
  function earlierSighting(described: RendererDescription): FoundDevice | undefined {
    const isListed = ({ lastSeen }: FoundDevice) => Date.now() - Date.parse(lastSeen) < timings.deviceExpiryMs;
    return known.get(described.id) ?? [...known.values()].find((one) => isListed(one) && looksTheSame(one, described));
  }

  async function addFormats(device: FoundDevice, url: string): Promise<void> {
    const call = { url, service: 'ConnectionManager', action: 'GetProtocolInfo' } as const;
    const { Sink } = await within(timings.commandMs, (signal) => callAction(http, call, signal));
    device.formats = parseFormats(Sink);
    device.audioOnly ||= hasNoPicture(device.formats);
  }

  async function toDevice(described: RendererDescription, descriptionUrl: string): Promise<FoundDevice> {
    const { formatsUrl, ...details } = described;
    const { id, formats } = earlierSighting(described) ?? { id: described.id, formats: [] };
    const audioOnly = details.audioOnly || hasNoPicture(formats);
    const device: FoundDevice = { ...details, id, formats, audioOnly, descriptionUrl, protocol: 'dlna', lastSeen: '' };
    remember(device);
    if (!formatsUrl) return device;
    const asking = addFormats(device, formatsUrl);
    const isLate = await Promise.race([asking.catch(noop), delay(FORMATS_WAIT_MS).then(() => true)]);
    if (isLate) asking.then(() => emit('deviceFound', remember(device)), noop);
    return device;
  }

  async function describe(url: string): Promise<Described> {
    const { text } = await within(timings.commandMs, async (signal) => {
      const reply = await http({ url }, signal);
      // Some Samsungs send an empty description the first time.
      return reply.text === '' ? http({ url }, signal) : reply;
    });
    const { kind, device } = parseDescription(text, url);
    if (kind === 'renderer') return { renderer: await toDevice(device, url) };
    return kind === 'mirrorOnly' ? { mirrorOnly: device } : {};
  }

  return {
    lastSeen: (id: string) => known.get(id),

    /** Announces whoever sent the reply, and resolves with it if it takes casts. */
    async report(reply: SearchReply): Promise<FoundDevice | null> {
      const { renderer, mirrorOnly } = (await sight(reply)) ?? {};
      if (mirrorOnly) emit('mirrorOnlyFound', mirrorOnly);
      const device = renderer ? remember(renderer) : null;
      if (device) emit('deviceFound', device);
      return device;
    },

    /** The renderer that is at this description URL now, if there is one. */
    async visit(url: string): Promise<FoundDevice | null> {
      const described = await describe(url).catch(() => null);
      return described?.renderer ? remember(described.renderer) : null;
    },
  };
}
