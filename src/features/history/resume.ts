import type { WebHistoryEntry } from './entry';

const BARELY_STARTED_SEC = 5;
const NEARLY_OVER_SEC = 10;

type Progress = Pick<WebHistoryEntry, 'lastPositionSec' | 'durationSec' | 'isLive'>;

const isNearlyOver = ({ lastPositionSec, durationSec }: Progress) =>
  durationSec !== null && lastPositionSec >= durationSec - NEARLY_OVER_SEC;

/** Where a re-cast starts: 0 unless there is something to resume. */
export function resumePoint(progress: Progress): number {
  const resumes = !progress.isLive && progress.lastPositionSec > BARELY_STARTED_SEC && !isNearlyOver(progress);
  return resumes ? progress.lastPositionSec : 0;
}

/** A clip of a few seconds is nearly over from its start, so it must also be past its middle. */
export const isWatched = (progress: Progress): boolean =>
  !progress.isLive && isNearlyOver(progress) && progress.lastPositionSec > (progress.durationSec ?? 0) / 2;
