import { clearTimeout, setTimeout } from 'node:timers';
import type { Command } from '../../../src/lan/googleCast/protocol';
import { LoadError } from '../download';
import type { Player, PlayerSnapshot } from '../player';
import { admit, describeSession, errorDetail, receiverHeaders, type MediaSession } from './mediaRules';
import type { CastQuirks } from './quirks';
import type { CastMedia, CastRequest } from './requests';
import type { Reply } from './senders';

const idleReasons = { ended: 'FINISHED', stopped: 'CANCELLED', failed: 'ERROR' };

interface MediaAppOptions {
  player: Player;
  quirks(): CastQuirks;
  broadcast(message: Command): void;
  onTimedOut(): void;
  onScreenTaken(): void;
}

export type MediaApp = ReturnType<typeof openMediaApp>;

/** The default media receiver. As on a real TV, it gives an idle reason once, and an empty status from then on. */
export function openMediaApp({ player, quirks, broadcast, onTimedOut, onScreenTaken }: MediaAppOptions) {
  let session: MediaSession | null = null;
  let lastSessionId = 0;
  /** When the player's count differs, another protocol has taken the screen. */
  let ownLoadCount = player.snapshot().loadCount;
  let statusRequests = 0;
  let isCommanding = false;
  let isHung = false;
  let quitTimer: NodeJS.Timeout | undefined;

  const entries = (withMedia: boolean) =>
    session ? [describeSession(session, player.snapshot(), quirks(), withMedia)] : [];
  const announce = (status: object[], requestId = 0) => broadcast({ type: 'MEDIA_STATUS', requestId, status });

  function endSession(idleReason: string, requestId = 0) {
    if (!session) return;
    announce([{ mediaSessionId: session.mediaSessionId, playerState: 'IDLE', currentTime: 0, idleReason }], requestId);
    session = null;
  }

  function restartQuitTimer(state: PlayerSnapshot['state']) {
    clearTimeout(quitTimer);
    if (state === 'playing' || state === 'loading') return;
    quitTimer = setTimeout(
      onTimedOut,
      state === 'paused' ? quirks().quitsAfterPauseMs : quirks().quitsAfterIdleMs,
    ).unref();
  }

  const stopWatching = player.on('changed', ({ state, stopReason, loadCount }) => {
    if (loadCount !== ownLoadCount) return onScreenTaken();
    restartQuitTimer(state);
    if (isCommanding || !session?.isLoaded) return;
    if (stopReason) endSession(idleReasons[stopReason]);
    else announce(entries(false));
  });

  async function load(media: CastMedia, { requestId, currentTime, autoplay }: CastRequest, reply: Reply) {
    endSession('INTERRUPTED');
    const loading: MediaSession = { mediaSessionId: ++lastSessionId, media, isLoaded: false };
    session = loading;
    ownLoadCount++;
    try {
      const loaded = player.load(media.contentId, {
        title: media.metadata?.title,
        mime: media.contentType,
        startSec: quirks().ignoresStartPosition ? 0 : (currentTime ?? 0),
        autoplay,
        requestHeaders: receiverHeaders,
        accept: (info) => admit(info, media, quirks()),
      });
      announce(entries(true), quirks().answersLoadEarly ? requestId : 0);
      const { kind } = await loaded;
      loading.isLoaded = true;
      if (kind === 'photo' && quirks().finishesPhotos) return endSession('FINISHED', requestId);
      announce(
        entries(true).map((entry) => (quirks().startsPaused ? { ...entry, playerState: 'PAUSED' } : entry)),
        requestId,
      );
    } catch (error) {
      const isCancelled = error instanceof LoadError && error.reason === 'cancelled';
      reply(isCancelled ? { type: 'LOAD_CANCELLED' } : { type: 'LOAD_FAILED', ...errorDetail(error, media, quirks()) });
      if (session === loading) endSession(isCancelled ? 'CANCELLED' : 'ERROR');
    }
  }

  function seek({ currentTime, resumeState }: CastRequest) {
    player.seek(currentTime ?? 0);
    if (resumeState === 'PLAYBACK_START') player.play();
    if (resumeState === 'PLAYBACK_PAUSE') player.pause();
  }

  const controls = new Map([
    ['SEEK', seek],
    ['PLAY', () => player.play()],
    ['PAUSE', () => player.pause()],
    ['STOP', () => player.stop()],
  ]);

  function control(request: CastRequest, reply: Reply) {
    const apply = request.type === 'SEEK' && quirks().cannotSeek ? undefined : controls.get(request.type);
    if (!apply) return reply({ type: 'INVALID_REQUEST', reason: 'INVALID_COMMAND' });
    if (!session || request.mediaSessionId !== session.mediaSessionId) {
      return reply({ type: 'INVALID_REQUEST', reason: 'INVALID_MEDIA_SESSION_ID' });
    }
    isCommanding = true;
    apply(request);
    isCommanding = false;
    if (request.type === 'STOP') endSession('CANCELLED', request.requestId);
    else announce(entries(false), request.requestId);
  }

  restartQuitTimer('idle');

  return {
    handle(request: CastRequest, reply: Reply) {
      if (isHung) return;
      if (request.type === 'LOAD' && request.media) {
        return void load(request.media, quirks().leavesLoadUnanswered ? { ...request, requestId: 0 } : request, reply);
      }
      if (request.type !== 'GET_STATUS') return control(request, reply);
      const isEmpty = quirks().emptyStatuses && statusRequests++ % 2 === 0;
      reply({ type: 'MEDIA_STATUS', status: isEmpty ? [] : entries(!quirks().omitsMedia) });
    },
    hang: () => void (isHung = true),
    loseStream() {
      if (!session) return;
      const detail = errorDetail(new LoadError('unreachable'), session.media, quirks());
      broadcast({ type: 'ERROR', requestId: 0, ...detail });
      endSession('ERROR');
      player.stop();
    },
    close() {
      stopWatching();
      clearTimeout(quitTimer);
      session = null;
      if (player.snapshot().loadCount === ownLoadCount) player.stop();
    },
  };
}
