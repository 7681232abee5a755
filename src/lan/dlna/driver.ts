import { noop } from 'es-toolkit/function/noop';
import type { CastDriver, CastDriverEvents, FoundDevice, TvStatus } from '../../ports/castDriver';
import type { Fetch } from '../../ports/fetch';
import type { Endpoint, Sockets } from '../../ports/sockets';
import { CastError } from '../../shared/castError';
import { createEmitter } from '../../shared/emitter';
import type { Timings } from '../../shared/timings';
import { within } from './within';
import { createDiscovery } from './discovery';
import { spellForTv } from './formats';
import { createHttp, type Http } from './http';
import { createRenderer } from './renderer';
import { createSound } from './sound';
import { SSDP_GROUP } from './ssdp';
import { createTransport } from './transport';

/** A volume that comes later than this after the position goes out with the next poll. */
const VOLUME_WAIT_MS = 300;

export interface DlnaOptions {
  sockets: Sockets;
  fetch: Fetch;
  timings: Timings;
  /** Where searches go. By default, SSDP's multicast group. */
  ssdpTarget?: Endpoint;
}

function openLink(device: FoundDevice, http: Http, timings: Timings, onChange: (status: TvStatus) => void) {
  const place = { device };
  const renderer = createRenderer(http, timings, () => place.device);
  const transport = createTransport(renderer, timings, () => onChange(currentStatus()));
  const sound = createSound(renderer, timings);

  function currentStatus(): TvStatus {
    const { status, controls } = transport.current();
    const { volume, muted, isFixed } = sound.current();
    const stopReason = status.state === 'stopped' ? (status.stopReason ?? 'stopped') : null;
    const can = { ...controls, volume: place.device.volumeUrl !== null && !isFixed };
    return { ...status, stopReason, volume, muted, can };
  }

  return { place, transport, sound, currentStatus };
}

export function createDlnaDriver({ sockets, fetch, timings, ssdpTarget = SSDP_GROUP }: DlnaOptions): CastDriver {
  const { on, emit } = createEmitter<CastDriverEvents>();
  const http = createHttp(fetch);
  const { scan, findAt, locate } = createDiscovery({ sockets, http, timings, ssdpTarget, emit });
  let link: ReturnType<typeof openLink> | null = null;
  let wantedId: string | null = null;

  // A scan may bring the connected TV's new port, or formats that it was slow to list.
  on('deviceFound', (device) => {
    if (link?.place.device.id === device.id && link.place.device.address === device.address) link.place.device = device;
  });

  function linked() {
    if (!link) throw new CastError('unreachable', 'No TV is connected');
    return link;
  }

  return {
    on,
    scan,
    findAt,

    async connect(id, remembered) {
      wantedId = id;
      const giveUpAt = Date.now() + timings.commandMs;
      const device = await locate(id, remembered);
      await within(Math.max(1, giveUpAt - Date.now()), createRenderer(http, timings, () => device).readState);
      if (wantedId !== id) return device;
      if (link?.place.device.id === id) {
        link.place.device = device;
      } else {
        link?.transport.abandon();
        link = openLink(device, http, timings, (status) => emit('stateChanged', status));
      }
      return device;
    },

    async disconnect() {
      link?.transport.abandon();
      link = null;
      wantedId = null;
    },

    async load(url, mime, startSec, details) {
      const { place, transport, sound } = linked();
      await transport.load({ ...details, url, mime: spellForTv(mime, place.device.formats) }, startSec);
      void sound.refresh();
    },

    play: async () => linked().transport.play(),
    pause: async () => linked().transport.pause(),
    stop: async () => linked().transport.stop(),
    seek: async (positionSec) => linked().transport.seek(positionSec),
    setVolume: async (level) => linked().sound.setVolume(level),
    setMute: async (muted) => linked().sound.setMute(muted),

    async getPosition() {
      const { transport, sound, currentStatus } = linked();
      const hearing = sound.refresh();
      await within(timings.commandMs, transport.refresh);
      await within(VOLUME_WAIT_MS, () => hearing).catch(noop);
      return currentStatus();
    },
  };
}
