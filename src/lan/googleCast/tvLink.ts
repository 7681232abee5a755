import { noop } from 'es-toolkit';
import type { FoundDevice } from '../../ports/castDriver';
import { CastError, castErrorCode } from '../../shared/castError';
import { createEmitter } from '../../shared/emitter';
import type { Channel } from './channel';
import type { Call } from './dialer';
import type { Frame } from './frames';
import { failureIn, type Message, type ReceiverStatus } from './messages';
import { IDLE_SCREEN_APP_ID, MEDIA_RECEIVER_APP_ID, namespaces, PLATFORM_ID, type Command } from './protocol';
import type { TvState } from './tvState';

interface MediaApp {
  sessionId: string | undefined;
  transportId: string;
}

interface TvLinkOptions {
  dial(lastKnown: FoundDevice | undefined): Promise<Call>;
  state: TvState;
  commandMs: number;
}

function mediaAppIn({ applications = [] }: ReceiverStatus): MediaApp | null {
  const { sessionId, transportId } = applications.find(({ appId }) => appId === MEDIA_RECEIVER_APP_ID) ?? {};
  return transportId ? { sessionId, transportId } : null;
}

const isBusy = ({ applications = [] }: ReceiverStatus) =>
  applications.some(({ appId, isIdleScreen }) => !isIdleScreen && appId !== IDLE_SCREEN_APP_ID);

export type TvLink = ReturnType<typeof createTvLink>;

/** The tie to one TV and its media app, over as many connections as it takes. All that it hears goes to `state`. */
export function createTvLink({ dial, state, commandMs }: TvLinkOptions) {
  const events = createEmitter<{ askingViewer: [] }>();
  let call: Call | null = null;
  let dialling: Promise<Call> | null = null;
  let app: MediaApp | null = null;
  let isReleased = false;

  function hearApps(status: ReceiverStatus) {
    const before = app;
    app = mediaAppIn(status);
    const hasGone = before !== null && before.transportId !== app?.transportId;
    if (hasGone) call?.channel.forget(before.transportId);
    if (hasGone || !app) state.hearAppGone(isBusy(status));
  }

  function hear(message: Message, { source, namespace }: Frame) {
    const { type, receiverStatus, mediaEntries } = message;
    if (type === 'LAUNCH_STATUS') events.emit('askingViewer');
    if (receiverStatus && namespace === namespaces.receiver) {
      state.hearVolume(receiverStatus.volume);
      // A change of volume may come without the apps, so only the answer to GET_STATUS proves that there are none.
      if (receiverStatus.applications) hearApps(receiverStatus);
    }
    if (source !== app?.transportId) return;
    if (type === 'CLOSE') readApps().catch(noop);
    if (mediaEntries) state.hearMedia(mediaEntries);
    const failure = failureIn(message);
    if (failure && failure.code !== 'refused') state.hearError(failure.code);
  }

  function answer(next: Call) {
    if (isReleased) next.channel.close();
    assertHeld();
    call = next;
    next.channel.on('message', hear);
    state.hearVolume(next.status.volume);
    hearApps(next.status);
    return next;
  }

  function assertHeld() {
    if (isReleased) throw new CastError('unreachable', 'The TV was disconnected');
  }

  async function open(): Promise<Call> {
    assertHeld();
    if (call?.channel.isOpen()) return call;
    dialling ??= dial(call?.device)
      .then(answer)
      .finally(() => (dialling = null));
    return dialling;
  }

  /** A connection often turns out to be dead only when it is used. */
  async function redialling<Result>(work: (channel: Channel) => Promise<Result>): Promise<Result> {
    const { channel } = await open();
    try {
      return await work(channel);
    } catch (error) {
      if (castErrorCode(error) !== 'unreachable') throw error;
      return work((await open()).channel);
    }
  }

  const askTv = (command: Command, timeoutMs = commandMs) =>
    redialling((channel) => channel.request(PLATFORM_ID, namespaces.receiver, command, timeoutMs));

  const requestOfApp = async (channel: Channel, command: Command, timeoutMs: number) =>
    app && channel.request(app.transportId, namespaces.media, command, timeoutMs);

  /** Null when the media app is not running. */
  const askApp = (command: Command) => redialling((channel) => requestOfApp(channel, command, commandMs));

  async function readApps() {
    const status = (await askTv({ type: 'GET_STATUS' }))?.receiverStatus;
    if (!status) throw new CastError('badReply', 'The TV gave no status');
    hearApps(status);
  }

  /** Some receivers now and then give an empty status in the middle of a film, so it takes two to be believed. */
  async function readMedia() {
    const isEmpty = async () => (await askApp({ type: 'GET_STATUS' }))?.mediaEntries?.length === 0;
    if ((await isEmpty()) && state.item().state !== 'stopped' && (await isEmpty())) state.hearNoMedia();
  }

  return {
    on: events.on,
    state,
    app: () => app,
    askTv,
    askApp,
    /** For a command that would do harm if it arrived twice. */
    askAppOnce: async (command: Command, timeoutMs: number) => requestOfApp((await open()).channel, command, timeoutMs),
    readApps,
    readMedia,

    async check(): Promise<FoundDevice> {
      if (call?.channel.isOpen()) await readApps();
      return { ...(await open()).device, lastSeen: new Date().toISOString() };
    },
    async refresh() {
      await open();
      const asked = app?.transportId;
      await Promise.all([readApps(), readMedia()]);
      if (app?.transportId !== asked) await readMedia();
    },
    release() {
      isReleased = true;
      call?.channel.close();
    },
  };
}
