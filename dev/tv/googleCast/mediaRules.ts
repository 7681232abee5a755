import { setTimeout } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { mediaCommandBits } from '../../../src/lan/googleCast/protocol';
import { LoadError } from '../download';
import type { MediaInfo } from '../inspectMedia';
import type { PlayerSnapshot } from '../player';
import type { CastQuirks } from './quirks';
import type { CastMedia } from './requests';

const errorCodes = { network: 103, unsupported: 104, masterPlaylist: 311 };

/** The receiver is a web page, so it fetches HLS across origins. */
export const receiverHeaders = { origin: 'https://www.gstatic.com' };

export interface MediaSession {
  mediaSessionId: number;
  media: CastMedia;
  isLoaded: boolean;
}

/** Refuses what a real receiver refuses, and stays pending where a real one hangs. */
export async function admit({ hls }: MediaInfo, media: CastMedia, quirks: CastQuirks): Promise<void> {
  if (hls && !hls.allowsCors) throw new LoadError('unreachable');
  const hints = [media.hlsSegmentFormat, media.hlsVideoSegmentFormat].map((hint) => hint?.toLowerCase());
  const hasWrongHints =
    hls?.segmentFormat === 'fmp4'
      ? hints.some((hint) => hint !== 'fmp4')
      : hints.includes('fmp4') || (hls?.segmentFormat === 'audio' && hints.includes('ts'));
  if (quirks.loadsForever || (hls && hasWrongHints)) await new Promise(noop);
  if (quirks.loadDelayMs > 0) await setTimeout(quirks.loadDelayMs, null, { ref: false });
}

export function errorDetail(error: unknown, { contentType }: CastMedia, quirks: CastQuirks) {
  if (quirks.vagueErrors || !(error instanceof LoadError)) return {};
  if (error.reason === 'notMedia') return { detailedErrorCode: errorCodes.unsupported };
  return { detailedErrorCode: /mpegurl/i.test(contentType) ? errorCodes.masterPlaylist : errorCodes.network };
}

function playerStateOf({ state, kind }: PlayerSnapshot, quirks: CastQuirks) {
  if (state === 'paused' || kind === 'photo') return 'PAUSED';
  return quirks.buffering ? 'BUFFERING' : 'PLAYING';
}

export function describeSession(session: MediaSession, now: PlayerSnapshot, quirks: CastQuirks, withMedia: boolean) {
  const { mediaSessionId, media } = session;
  const canSeek = !now.isLive && !quirks.cannotSeek;
  const entry = {
    mediaSessionId,
    playbackRate: 1,
    supportedMediaCommands: mediaCommandBits.pause | (canSeek ? mediaCommandBits.seek : 0),
    // The stream's own volume, which is not the TV's.
    volume: { level: 1, muted: false },
    ...(!quirks.noPosition && { currentTime: quirks.frozenPosition ? 0 : now.positionSec }),
  };
  if (now.state === 'loading') {
    return { ...entry, playerState: 'IDLE', extendedStatus: { playerState: 'LOADING', mediaSessionId, media } };
  }
  return {
    ...entry,
    playerState: playerStateOf(now, quirks),
    ...(withMedia && { media: { ...media, duration: now.isLive ? -1 : now.durationSec } }),
  };
}
