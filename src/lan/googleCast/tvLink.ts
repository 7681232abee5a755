import { noop } from 'es-toolkit/function/noop';
import type { FoundDevice } from '../../ports/castDriver';
import { CastError, castErrorCode } from '../../shared/castError';
import { createEmitter } from '../../shared/emitter';
import { withDeadline } from '../../shared/deadline';
import type { Channel } from './channel';
import type { Call } from './dialer';
import type { Frame } from './frames';
import { assertAccepted, failureIn, type Message, type ReceiverStatus } from './messages';
import { IDLE_SCREEN_APP_ID, MEDIA_RECEIVER_APP_ID, namespaces, PLATFORM_ID, type Command } from './protocol';
import type { TvState } from './tvState';

/** A viewer may take minutes to find the remote and approve, and a late start still counts. */
const PATIENCE_MS = 5 * 60_000;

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
  const app = applications.find(({ appId }) => appId === MEDIA_RECEIVER_APP_ID);
  const takesMedia = app?.namespaces?.some(({ name }) => name === namespaces.media) ?? true;
  return app?.transportId && takesMedia ? { sessionId: app.sessionId, transportId: app.transportId } : null;
}

const isBusy = ({ applications = [] }: ReceiverStatus) =>
  applications.some(({ appId, isIdleScreen }) => !isIdleScreen && appId !== IDLE_SCREEN_APP_ID);

export type TvLink = ReturnType<typeof createTvLink>;

/** The tie to one TV and its media app, over as many connections as it takes. All that it hears goes to `state`. */
export function createTvLink({ dial, state, commandMs }: TvLinkOptions) {
  const events = createEmitter<{ launching: []; appListed: [] }>();
  let call: Call | null = null;
  let dialling: Promise<Call> | null = null;
  let app: MediaApp | null = null;
  let emptyStatusesInARow = 0;
  let isReleased = false;

  function hearApps(status: ReceiverStatus) {
    const before = app;
    app = mediaAppIn(status);
    const hasGone = before !== null && before.transportId !== app?.transportId;
    if (hasGone) call?.channel.forget(before.transportId);
    if (hasGone || !app) state.hearAppGone(isBusy(status));
    if (app) events.emit('appListed');
  }

  function hear(message: Message, { source, namespace }: Frame) {
    const { type, receiverStatus, mediaEntries } = message;
    if (type === 'LAUNCH_STATUS') events.emit('launching');
    if (receiverStatus && namespace === namespaces.receiver) {
      state.hearVolume(receiverStatus.volume);
      // A change of volume may come without the apps, so only the answer to GET_STATUS proves that there are none.
      if (receiverStatus.applications) hearApps(receiverStatus);
    }
    if (source !== app?.transportId) return;
    if (type === 'CLOSE') readApps().catch(noop);
    if (mediaEntries) {
      emptyStatusesInARow = mediaEntries.length > 0 ? 0 : emptyStatusesInARow + 1;
      state.hearMedia(mediaEntries);
    }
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

  const askTv = (command: Command) =>
    redialling((channel) => channel.request(PLATFORM_ID, namespaces.receiver, command, commandMs));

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
    const looksGone = (await isEmpty()) && state.item().state !== 'stopped' && (await isEmpty());
    if (looksGone && emptyStatusesInARow > 1) state.hearNoMedia();
  }

  async function refresh() {
    await open();
    const asked = app?.transportId;
    await Promise.all([readApps(), readMedia()]);
    if (app?.transportId !== asked) await readMedia();
  }

  return {
    on: events.on,
    state,
    app: () => app,
    askTv,
    askApp,
    /** These two are for commands that take long, and would do harm if they arrived twice. */
    askTvOnce: async (command: Command) =>
      (await open()).channel.request(PLATFORM_ID, namespaces.receiver, command, PATIENCE_MS),
    askAppOnce: async (command: Command) => requestOfApp((await open()).channel, command, PATIENCE_MS),
    readApps,
    readMedia,

    async check(): Promise<FoundDevice> {
      if (call?.channel.hasStalled()) call.channel.close();
      if (call?.channel.isOpen()) await readApps();
      return { ...(await open()).device, lastSeen: new Date().toISOString() };
    },
    refresh,
    /** A `refresh` that waits only briefly for the media app, and says whether it has hung. */
    async survey() {
      const answered = refresh().then(() => true, noop);
      await readApps();
      return { isAppHung: !(await withDeadline(answered, commandMs / 4).catch(noop)) && app !== null };
    },
    async closeApp() {
      const reply = await askTv({ type: 'STOP', sessionId: app?.sessionId });
      if (app) assertAccepted(reply);
      hearApps({});
    },
    release() {
      isReleased = true;
      call?.channel.close();
    },
  };
}
