import type { CastDriver, CastDriverEvents, FoundDevice } from '../../ports/castDriver';
import type { ServiceBrowser } from '../../ports/serviceBrowser';
import type { Sockets } from '../../ports/sockets';
import { CastError } from '../../shared/castError';
import { createEmitter } from '../../shared/emitter';
import type { Timings } from '../../shared/timings';
import { withDeadline } from '../../shared/deadline';
import { createControls, type Controls } from './controls';
import { createDialer } from './dialer';
import { createDiscovery } from './discovery';
import { createTvLink } from './tvLink';
import { createTvState } from './tvState';

interface GoogleCastOptions {
  sockets: Sockets;
  serviceBrowser: ServiceBrowser;
  timings: Timings;
  /** Where `findAt` asks when it is given no port. */
  usualPort?: number;
}

export function createGoogleCastDriver(options: GoogleCastOptions): CastDriver {
  const { sockets, serviceBrowser, timings, usualPort = 8009 } = options;
  const { commandMs } = timings;
  const events = createEmitter<CastDriverEvents>();
  const discovery = createDiscovery(serviceBrowser, events);
  const dialer = createDialer(sockets, discovery, commandMs);
  let connected: { id: string; tv: Controls } | null = null;

  function controlsFor(id: string, remembered?: FoundDevice) {
    const state = createTvState((status) => connected?.tv === tv && events.emit('stateChanged', status));
    const link = createTvLink({ state, commandMs, dial: (lastKnown = remembered) => dialer.dial(id, lastKnown) });
    const tv: Controls = createControls(link, timings);
    return tv;
  }

  function release() {
    connected?.tv.release();
    connected = null;
  }

  async function onTv<Result>(work: (tv: Controls) => Promise<Result>): Promise<Result> {
    if (!connected) throw new CastError('unreachable', 'No TV is connected');
    return withDeadline(work(connected.tv), commandMs);
  }

  return {
    on: events.on,
    scan: discovery.scan,
    findAt: (address, port) =>
      withDeadline(dialer.findAt({ address, port: port ?? usualPort }), commandMs).then(
        (device) => [device],
        () => [],
      ),
    connect(id, remembered) {
      if (connected?.id !== id) {
        release();
        connected = { id, tv: controlsFor(id, remembered) };
      }
      return onTv((tv) => tv.check());
    },
    disconnect: async () => release(),
    load: (url, mime, startSec, details) => onTv((tv) => tv.load({ ...details, url, mime, startSec })),
    play: () => onTv((tv) => tv.play()),
    pause: () => onTv((tv) => tv.pause()),
    stop: () => onTv((tv) => tv.stop()),
    seek: (positionSec) => onTv((tv) => tv.seek(positionSec)),
    setVolume: (level) => onTv((tv) => tv.setVolume(level)),
    setMute: (muted) => onTv((tv) => tv.setMute(muted)),
    getPosition: () => onTv((tv) => tv.getPosition()),
  };
}
