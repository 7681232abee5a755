import { format } from 'date-fns/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';
import prettyBytes from 'pretty-bytes';

type Moment = Date | string | number;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "4:05" or "1:36:04". */
export function formatClock(seconds: number): string {
  const whole = Number.isFinite(seconds) ? Math.max(0, Math.floor(seconds)) : 0;
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** "21 s left", "18 min left" or "1 h 5 min left". */
export function formatTimeLeft(seconds: number): string {
  const whole = Math.max(0, Math.round(seconds));
  if (whole < 60) return t('common.secondsLeft', { seconds: whole });
  const inMinutes = Math.round(whole / 60);
  const [hours, minutes] = [Math.floor(inMinutes / 60), inMinutes % 60];
  if (hours === 0) return t('common.minutesLeft', { minutes });
  return minutes === 0 ? t('common.hoursLeft', { hours }) : t('common.hoursAndMinutesLeft', { hours, minutes });
}

/** "48 MB". */
export const formatSize = (bytes: number) => prettyBytes(bytes);

/** "Today", "Yesterday", "5 Jan" or "28 Dec 2025". */
export function formatDay(moment: Moment, now: Moment = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, moment);
  if (daysAgo === 0) return t('common.today');
  if (daysAgo === 1) return t('common.yesterday');
  return format(moment, isSameYear(moment, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "20:14". */
export const formatTimeOfDay = (moment: Moment) => format(moment, 'HH:mm');

/** "48 MB · 4 Jan", leaving out what is missing. */
export const joinDetails = (...details: (string | false | null | undefined)[]) => details.filter(Boolean).join(' · ');
