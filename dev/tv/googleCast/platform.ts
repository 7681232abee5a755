import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { isEqual } from 'es-toolkit';
import {
  IDLE_SCREEN_APP_ID,
  MEDIA_RECEIVER_APP_ID,
  namespaces,
  PLATFORM_ID,
  type Command,
} from '../../../src/lan/googleCast/protocol';
import type { Player } from '../player';
import { openMediaApp, type MediaApp } from './mediaApp';
import type { CastQuirks } from './quirks';
import type { CastRequest } from './requests';
import type { Reply } from './senders';

const OTHER_APP_ID = '0A1B2C3D';
const displayNames: Record<string, string> = {
  [IDLE_SCREEN_APP_ID]: 'Backdrop',
  [MEDIA_RECEIVER_APP_ID]: 'Default Media Receiver',
  [OTHER_APP_ID]: 'Another app',
};

interface PlatformOptions {
  player: Player;
  quirks(): CastQuirks;
  broadcast(source: string, namespace: string, message: Command): void;
}

interface RunningApp {
  appId: string;
  sessionId: string;
  transportId: string;
  media: MediaApp | null;
}

function describeApp({ media, ...ids }: RunningApp) {
  return {
    ...ids,
    displayName: displayNames[ids.appId],
    isIdleScreen: ids.appId === IDLE_SCREEN_APP_ID,
    namespaces: media ? [{ name: namespaces.media }] : [],
    statusText: '',
  };
}

/** The part of a receiver that launches apps and keeps the volume. */
export function createPlatform({ player, quirks, broadcast }: PlatformOptions) {
  let app = start(IDLE_SCREEN_APP_ID);
  let launches = 0;
  let prompts: ((isAllowed: boolean) => void)[] = [];
  let lastVolume = volume();

  function volume() {
    const { volume: level, muted } = player.snapshot();
    if (quirks().fixedVolume) return { controlType: 'fixed', level: 1, muted: false, stepInterval: 0.05 };
    return { controlType: 'attenuation', level: level / 100, muted, stepInterval: 0.05 };
  }

  function status(withApps = true) {
    const isListed = withApps && !(quirks().noIdleScreen && app.appId === IDLE_SCREEN_APP_ID);
    return {
      type: 'RECEIVER_STATUS',
      status: { volume: volume(), ...(isListed && { applications: [describeApp(app)] }) },
    };
  }

  const volumeStatus = () => status(!quirks().bareVolumeStatus);
  const announce = (message: Command) => broadcast(PLATFORM_ID, namespaces.receiver, { requestId: 0, ...message });

  function start(appId: string): RunningApp {
    const ids = { appId, sessionId: randomUUID(), transportId: randomUUID() };
    if (appId !== MEDIA_RECEIVER_APP_ID) return { ...ids, media: null };
    const media = openMediaApp({
      player,
      quirks,
      broadcast: (message) => broadcast(ids.transportId, namespaces.media, message),
      onTimedOut: () => switchTo(IDLE_SCREEN_APP_ID),
      onScreenTaken: () => switchTo(OTHER_APP_ID),
    });
    return { ...ids, media };
  }

  function switchTo(appId: string) {
    app.media?.close();
    broadcast(app.transportId, namespaces.connection, { type: 'CLOSE' });
    app = start(appId);
    announce(status());
  }

  async function launch({ appId, requestId }: CastRequest, reply: Reply) {
    const { cancelsFirstLaunch, asksViewer, answersLaunchEarly, leavesLaunchUnanswered, launchDelayMs } = quirks();
    const report = (progress: string) =>
      reply({ type: 'LAUNCH_STATUS', requestId: undefined, launchRequestId: requestId, status: progress });
    const cancel = () => reply({ type: 'LAUNCH_ERROR', reason: 'CANCELLED' });
    if (appId !== MEDIA_RECEIVER_APP_ID) return reply({ type: 'LAUNCH_ERROR', reason: 'NOT_FOUND' });
    const turn = ++launches;
    if (cancelsFirstLaunch && turn === 1) return cancel();
    if (asksViewer) {
      report('USER_PENDING_AUTHORIZATION');
      const isAllowed = await new Promise<boolean>((resolve) => prompts.push(resolve));
      if (!isAllowed) return reply({ type: 'LAUNCH_ERROR', extendedError: 'USER_NOT_ALLOWED' });
    }
    if (asksViewer || leavesLaunchUnanswered) report('USER_ALLOWED');
    if (answersLaunchEarly) reply(status());
    if (launchDelayMs > 0) await setTimeout(launchDelayMs, null, { ref: false });
    if (turn !== launches) return cancel();
    switchTo(MEDIA_RECEIVER_APP_ID);
    if (!answersLaunchEarly && !leavesLaunchUnanswered) reply(status());
  }

  function stop({ sessionId }: CastRequest, reply: Reply) {
    if (sessionId && sessionId !== app.sessionId)
      return reply({ type: 'INVALID_REQUEST', reason: 'INVALID_SESSION_ID' });
    switchTo(IDLE_SCREEN_APP_ID);
    reply(status());
  }

  function setVolume(request: CastRequest, reply: Reply) {
    const { level, muted } = (!quirks().fixedVolume && request.volume) || {};
    if (level !== undefined) player.setVolume(level * 100);
    if (muted !== undefined) player.setMuted(muted);
    reply(volumeStatus());
  }

  const stopWatching = player.on('changed', () => {
    if (!isEqual(lastVolume, volume())) announce(volumeStatus());
    lastVolume = volume();
  });

  return {
    app: () => app,
    isAsking: () => prompts.length > 0,
    quitApp: () => switchTo(IDLE_SCREEN_APP_ID),
    openOtherApp: () => switchTo(OTHER_APP_ID),
    joinMediaApp() {
      if (!app.media) switchTo(MEDIA_RECEIVER_APP_ID);
      return app.media;
    },
    answerPrompt(isAllowed: boolean) {
      prompts.forEach((answer) => answer(isAllowed));
      prompts = [];
    },
    handle(request: CastRequest, reply: Reply) {
      if (request.type === 'GET_STATUS') reply(status());
      else if (request.type === 'LAUNCH') void launch(request, reply);
      else if (request.type === 'STOP') stop(request, reply);
      else if (request.type === 'SET_VOLUME') setVolume(request, reply);
      else reply({ type: 'INVALID_REQUEST', reason: 'INVALID_COMMAND' });
    },
    close() {
      stopWatching();
      app.media?.close();
    },
  };
}
