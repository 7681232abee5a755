import type { PageState } from '../browser/visit';
import type { Findings, FoundVideo } from '../detection/pageDetection';
import type { WebHistoryEntry } from '../history/entry';
import { findEntryFor } from '../history/sameVideo';

/** Adverts stitched into a stream change its length a little from day to day. */
const LENGTH_TOLERANCE = 0.1;

export type RenewalPhase =
  'looking' | 'needsPlay' | 'unsure' | 'nothingSeen' | 'uncastable' | 'videoGone' | 'pageGone' | 'pageFailed';

interface Evidence {
  entry: WebHistoryEntry;
  entries: readonly WebHistoryEntry[];
  page: Pick<PageState, 'loading' | 'problem'>;
  findings: Findings;
  /** The page has loaded and gone quiet. That is enough to ask the viewer for help, but not to give up. */
  hasRested: boolean;
  /** The page has had its time to reveal the video by itself. */
  hasWaited: boolean;
}

/** The videos that could be this entry's, for the viewer to pick from. */
export const candidatesFor = (entry: WebHistoryEntry, videos: readonly FoundVideo[]): FoundVideo[] =>
  videos.filter(({ isSecondary, isLive, durationSec }) => {
    if (isSecondary || isLive !== entry.isLive) return false;
    return !durationSec || !entry.durationSec || Math.abs(durationSec / entry.durationSec - 1) <= LENGTH_TOLERANCE;
  });

/** The entry's video, once it is certain. Half a page may show one episode and not yet its twin. */
export function freshVideo({ entry, entries, page, findings, hasWaited }: Evidence): FoundVideo | undefined {
  const { videos, settling } = findings;
  if ((page.loading || settling) && !hasWaited) return undefined;
  return videos.find((video) => findEntryFor(entries, video, videos)?.id === entry.id);
}

/** What to tell the viewer while there is no fresh video. */
export function phaseOf({ entry, page, findings, hasRested, hasWaited }: Evidence): RenewalPhase {
  if (page.problem) return page.problem === 'notFound' ? 'pageGone' : 'pageFailed';
  if (!hasRested && !hasWaited) return 'looking';
  if (candidatesFor(entry, findings.videos).length > 0) return 'unsure';

  const showsOthers = findings.videos.some(({ isSecondary }) => !isSecondary);
  if (findings.hasPlayer && !showsOthers && !findings.uncastable) return 'needsPlay';
  if (!hasWaited || page.loading || findings.settling) return 'looking';
  if (findings.uncastable) return 'uncastable';
  return showsOthers ? 'videoGone' : 'nothingSeen';
}
