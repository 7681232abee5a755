import { CastError } from '../../src/shared/castError';
import { createEmitter } from '../../src/shared/emitter';

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

export const aDevice = (details = {}) => ({
  id: 'uuid:living-room',
  name: 'Living Room',
  model: 'QE55',
  protocol: 'dlna',
  controlUrl: 'http://192.0.2.20:9197/transport',
  lastSeen: '2027-01-07T20:00:00.000Z',
  address: '192.0.2.20',
  descriptionUrl: null,
  volumeUrl: null,
  audioOnly: false,
  formats: [],
  ...details,
});

/**
 * A TV behind a `CastDriver`, run by timers. `script` sets how it behaves: `fails` maps a method to an error code or
 * to 'silence', and `replyMs` delays each answer after the command has taken effect.
 */
export function createScriptedTv(devices = [aDevice()]) {
  const script = { fails: {}, replyMs: () => 10, confirmMs: 500, neverStarts: false, ignoresSeeks: false };
  const calls = [];
  const status = {
    state: 'stopped',
    url: null,
    positionSec: null,
    durationSec: null,
    volume: 20,
    muted: false,
    stopReason: 'stopped',
    errorCode: null,
    missedStart: false,
    can: { pause: true, seek: true, volume: true },
  };
  let events = createEmitter();
  let confirmation;
  let tickedAt = Date.now();

  function read() {
    if (status.state === 'playing') status.positionSec += (Date.now() - tickedAt) / 1000;
    tickedAt = Date.now();
    if (status.state === 'playing' && status.durationSec && status.positionSec >= status.durationSec) {
      Object.assign(status, { state: 'stopped', stopReason: 'finished', positionSec: null });
    }
    return { ...status };
  }
  const set = (changes) => void Object.assign(status, read(), changes);

  function push(changes) {
    set(changes);
    events.emit('stateChanged', read());
  }

  const commands = {
    connect: (id) => devices.find((device) => device.id === id),
    findAt: (address) => devices.filter((device) => device.address === address),
    getPosition: read,
    load(url, mime, startSec) {
      clearTimeout(confirmation);
      set({ state: 'loading', url, positionSec: null, durationSec: null, stopReason: null, missedStart: false });
      if (script.neverStarts) return;
      const missedStart = script.ignoresSeeks && startSec > 0;
      const durationSec = mime.startsWith('image/') ? null : tv.durationOf(url);
      const playing = { state: 'playing', positionSec: missedStart ? 0 : startSec, durationSec, missedStart };
      confirmation = setTimeout(() => push(playing), script.confirmMs);
    },
    play: () => set(read().state === 'paused' && { state: 'playing' }),
    pause: () => set(read().state === 'playing' && { state: 'paused' }),
    stop() {
      clearTimeout(confirmation);
      set({ state: 'stopped', stopReason: 'stopped', positionSec: null });
    },
    seek: (positionSec) => set(!script.ignoresSeeks && read().positionSec !== null && { positionSec }),
    setVolume: (volume) => set({ volume }),
    setMute: (muted) => set({ muted }),
  };

  /** A new launch's driver. The one before it goes dead, as a killed app's does. */
  function newDriver() {
    const own = (events = createEmitter());
    const never = new Promise(() => {});
    async function perform(name, ...args) {
      if (own !== events) return never;
      calls.push([name, ...args]);
      const failure = script.fails[name] ?? script.fails.all;
      if (failure === 'silence') return never;
      const reply = failure ? undefined : commands[name]?.(...args);
      await wait(script.replyMs());
      if (own !== events) return never;
      if (failure) throw new CastError(failure);
      return reply;
    }
    return {
      ...Object.fromEntries(Object.keys(commands).map((name) => [name, (...args) => perform(name, ...args)])),
      on: own.on,
      disconnect: async () => {},
      async scan(durationMs) {
        await perform('scan');
        devices.forEach((device) => own.emit('deviceFound', device));
        await wait(durationMs - 10);
      },
    };
  }

  const tv = {
    devices,
    script,
    read,
    set,
    push,
    newDriver,
    durationOf: () => 600,
    callsTo: (name) => calls.filter(([called]) => called === name).map(([, ...args]) => args),
  };
  return tv;
}
