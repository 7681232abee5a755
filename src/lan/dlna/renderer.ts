import { delay } from 'es-toolkit/promise/delay';
import type { FoundDevice } from '../../ports/castDriver';
import { CastError, castErrorCode } from '../../shared/castError';
import { isSameLink } from '../../shared/sameLink';
import type { Timings } from '../../shared/timings';
import { parseClockTime, toClockTime } from './clockTime';
import { within } from './within';
import type { Http } from './http';
import { callAction, FAULT, isRefusal, type Inputs, type Outputs, type ServiceName } from './soap';

const ATTEMPTS = 3;
const RETRY_GAP_MS = 50;

/** Makers add states of their own, such as LG_TRANSITIONING. Every unknown one is `busy`. */
export type TransportState = 'playing' | 'paused' | 'stopped' | 'busy';

const STATES = new Map<string, TransportState>([
  ['PLAYING', 'playing'],
  ['PAUSED_PLAYBACK', 'paused'],
  ['PAUSED', 'paused'],
  ['STOPPED', 'stopped'],
  ['NO_MEDIA_PRESENT', 'stopped'],
]);

/** What a renderer says about itself, taken at its word. */
export interface Reading {
  state: TransportState;
  hasError: boolean;
  url: string | null;
  positionSec: number | null;
  durationSec: number | null;
  /** When the position was read, in ms. For a stop, when that was: the film may have run out in between. */
  at: number;
}

/** Only the state is essential. A TV that refuses or garbles another question has not gone away. */
function orUnknown(error: unknown): Outputs {
  if (isRefusal(error) || castErrorCode(error) === 'badReply') return {};
  throw error;
}

export type Renderer = ReturnType<typeof createRenderer>;

/** The UPnP actions of one renderer, wherever `device` says that it is now. */
export function createRenderer(http: Http, timings: Timings, device: () => FoundDevice) {
  /** TVs drop connections at random. Every action used here is safe to repeat. */
  async function call(service: ServiceName, action: string, inputs: Inputs, signal: AbortSignal): Promise<Outputs> {
    for (let attempt = 1; ; attempt++) {
      const url = service === 'AVTransport' ? device().controlUrl : device().volumeUrl;
      if (!url) throw new CastError('refused', `The TV has no ${service}`);
      try {
        return await callAction(http, { url, service, action, inputs: { InstanceID: 0, ...inputs } }, signal);
      } catch (error) {
        if (attempt === ATTEMPTS || castErrorCode(error) !== 'unreachable') throw error;
        await delay(RETRY_GAP_MS);
      }
    }
  }

  /** An unanswered question is put again on a new connection. The first stays open, in case the TV is only slow. */
  function ask(service: ServiceName, action: string, inputs: Inputs, outer: AbortSignal): Promise<Outputs> {
    const askTwice = (signal: AbortSignal) => {
      const once = () => call(service, action, inputs, signal);
      return Promise.race([once(), delay(timings.commandMs / 4, { signal }).then(once)]);
    };
    return within(timings.commandMs, askTwice, outer);
  }

  const command = (action: string, inputs: Inputs, signal: AbortSignal) => call('AVTransport', action, inputs, signal);
  const query = (action: string, signal: AbortSignal) => ask('AVTransport', action, {}, signal);
  const setSound = (action: string, inputs: Inputs, signal: AbortSignal) =>
    call('RenderingControl', action, { Channel: 'Master', ...inputs }, signal);
  const querySound = (action: string, signal: AbortSignal) =>
    ask('RenderingControl', action, { Channel: 'Master' }, signal).catch(orUnknown);

  async function readState(signal: AbortSignal): Promise<Pick<Reading, 'state' | 'hasError'>> {
    const { CurrentTransportState: state, CurrentTransportStatus: status } = await query('GetTransportInfo', signal);
    if (!state) throw new CastError('badReply', 'The TV gave no state');
    return { state: STATES.get(state.toUpperCase()) ?? 'busy', hasError: status === 'ERROR_OCCURRED' };
  }

  async function readUrl(signal: AbortSignal): Promise<string | null> {
    const { CurrentURI } = await query('GetMediaInfo', signal).catch(orUnknown);
    return CurrentURI && CurrentURI !== 'NOT_IMPLEMENTED' ? CurrentURI : null;
  }

  return {
    readState,
    readUrl,

    /** The state is read last, so that a position zeroed by a stop is never taken for one of a playing film. */
    async read(expectedUrl: string | null, signal: AbortSignal): Promise<Reading> {
      const { TrackURI, RelTime, TrackDuration } = await query('GetPositionInfo', signal).catch(orUnknown);
      const times = { positionSec: parseClockTime(RelTime), durationSec: parseClockTime(TrackDuration) || null };
      const at = Date.now();
      // TrackURI is too often garbled to prove a change, but a match saves a request.
      const url = TrackURI && expectedUrl && isSameLink(TrackURI, expectedUrl) ? expectedUrl : await readUrl(signal);
      const { state, hasError } = await readState(signal);
      return { ...times, url, state, hasError, at: state === 'stopped' ? Date.now() : at };
    },

    async readControls(signal: AbortSignal) {
      const { Actions = '' } = await query('GetCurrentTransportActions', signal).catch(orUnknown);
      const isUnknown = !/play|stop/i.test(Actions);
      return { pause: isUnknown || /pause/i.test(Actions), seek: isUnknown || /seek/i.test(Actions) };
    },

    async readVolume(signal: AbortSignal): Promise<number | null> {
      const { CurrentVolume = '' } = await querySound('GetVolume', signal);
      return /^\d+$/.test(CurrentVolume) ? Math.min(Number(CurrentVolume), 100) : null;
    },

    async readMuted(signal: AbortSignal): Promise<boolean | null> {
      const { CurrentMute = '' } = await querySound('GetMute', signal);
      return /^(0|false|no)$/i.test(CurrentMute) ? false : /^(1|true|yes)$/i.test(CurrentMute) || null;
    },

    setUrl: (url: string, metadata: string, signal: AbortSignal) =>
      command('SetAVTransportURI', { CurrentURI: url, CurrentURIMetaData: metadata }, signal),
    play: (signal: AbortSignal) => command('Play', { Speed: 1 }, signal),
    pause: (signal: AbortSignal) => command('Pause', {}, signal),
    stop: (signal: AbortSignal) => command('Stop', {}, signal),

    async seek(positionSec: number, signal: AbortSignal): Promise<void> {
      const seekBy = (Unit: string) => command('Seek', { Unit, Target: toClockTime(positionSec) }, signal);
      await seekBy('REL_TIME').catch((error: unknown) => {
        if (isRefusal(error, FAULT.seekModeUnsupported)) return seekBy('ABS_TIME');
        throw error;
      });
    },

    setVolume: (level: number, signal: AbortSignal) => setSound('SetVolume', { DesiredVolume: level }, signal),
    // Several renderers ignore "true".
    setMuted: (muted: boolean, signal: AbortSignal) => setSound('SetMute', { DesiredMute: Number(muted) }, signal),
  };
}
