import { t } from 'i18next';
import type { WebHistoryEntry } from '../../features/history/entry';
import { isWatched, resumePoint } from '../../features/history/resume';
import { formatClock, formatTimeLeft } from '../../i18n/format';

/** From 0 to 1, for the line along a poster. */
export function watchedShare(entry: WebHistoryEntry): number {
  if (isWatched(entry)) return 1;
  return entry.durationSec ? resumePoint(entry) / entry.durationSec : 0;
}

/** "18 min left" or "Watched". Null when there is nothing to say, as for a live stream. */
export function describeProgress(entry: WebHistoryEntry): string | null {
  const position = resumePoint(entry);
  if (isWatched(entry)) return t('history.watched');
  if (entry.durationSec) return formatTimeLeft(entry.durationSec - position);
  return position > 0 ? t('history.stoppedAt', { time: formatClock(position) }) : null;
}

/** "Resume at 42:10", or "Cast" from the start. */
export const castLabel = (startSec: number): string =>
  startSec > 0 ? t('history.resumeAt', { time: formatClock(startSec) }) : t('history.cast');
