import { compact } from 'es-toolkit/array/compact';
import type { WebVideo } from '../detection/webVideo';
import type { WebHistoryEntry } from '../history/entry';
import { findEntryFor } from '../history/sameVideo';
import { castableVideo } from '../queue/item';
import type { SessionCore } from './core';
import { isDeadLink } from './diagnosis';
import type { Lineup } from './lineup';
import type { Playback } from './playback';
import { carryOnPoint } from './state';

export type NextStep = 'freshLink' | 'otherProtocol' | 'otherVideo' | 'mirroring';

export interface ExpiredLink {
  entry: WebHistoryEntry;
  /** Goes on with the same entry, from where it was to start. Does nothing once something else has been cast. */
  resumeWith(fresh: WebVideo, foundWith: readonly WebVideo[]): void;
}

/** What else can be tried when an item will not play. */
export function createNextSteps(
  core: SessionCore,
  playback: Playback,
  lineup: Lineup,
  renew: (link: ExpiredLink) => void,
) {
  const entry = () => core.history.get(core.now().cast?.entryId ?? '');
  const foundWith = () => lineup.store.getState().request?.foundWith;
  const otherProtocol = () => core.now().tv?.devices.find(({ id }) => id !== core.now().deviceId)?.protocol;

  function otherVideo() {
    const videos = foundWith() ?? [];
    return videos[videos.findIndex(({ mediaUrl }) => mediaUrl === core.now().cast?.item.refId) + 1];
  }

  function askForFreshLink() {
    const [expired, { cast }] = [entry(), core.now()];
    if (!expired || !cast) return;
    renew({
      entry: expired,
      resumeWith(fresh, videos) {
        const { tv, currentItemId } = core.now();
        if (!tv || (currentItemId !== null && currentItemId !== cast.item.id)) return;
        lineup.cast({ media: castableVideo(fresh, expired.id), startSec: carryOnPoint(cast), foundWith: videos });
      },
    });
  }

  function take(step: Exclude<NextStep, 'mirroring'>) {
    const video = otherVideo();
    if (step === 'freshLink') askForFreshLink();
    if (step === 'otherProtocol') lineup.carryOn({ protocol: otherProtocol() });
    if (step === 'otherVideo' && video) {
      const known = findEntryFor(core.history.all(), video, foundWith() ?? []);
      lineup.cast({ media: castableVideo(video, known?.id), foundWith: foundWith() });
    }
  }

  // A link that has only just come from its page would come back the same, so only saved ones renew by themselves.
  playback.on('linkDied', () => foundWith() ?? take('freshLink'));

  return {
    take,
    list(): NextStep[] {
      const { failure } = core.now();
      if (failure?.step !== 'load' || failure.code === 'noWifi' || failure.code === 'fileUnavailable') return [];
      const isDead = isDeadLink(failure.cause);
      const tvIsSilent = !failure.cause && (failure.code === 'timeout' || failure.code === 'unreachable');
      return compact([
        isDead && entry() && 'freshLink',
        !isDead && otherProtocol() && 'otherProtocol',
        !tvIsSilent && otherVideo() && 'otherVideo',
        !tvIsSilent && 'mirroring',
      ] as const);
    },
  };
}
