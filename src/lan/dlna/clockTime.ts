const CLOCK_TIME = /^\+?(\d{1,3}):([0-5]?\d):([0-5]?\d)(?:\.(\d{1,9})(?:\/([1-9]\d{0,8}))?)?$/;

/** Reads `H:MM:SS`, with a fraction as `.25` or `.1/4`. Anything else, such as NOT_IMPLEMENTED, is unknown. */
export function parseClockTime(text = ''): number | null {
  const match = CLOCK_TIME.exec(text);
  if (!match) return null;
  const [, hours, minutes, seconds, numerator = '0', denominator] = match;
  const fraction = Number(numerator) / Number(denominator ?? 10 ** numerator.length);
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) + fraction;
}

/** Always three fields: given two, renderers refuse the seek or jump to the end. */
export function toClockTime(totalSec: number): string {
  const whole = Math.max(0, Math.floor(totalSec));
  const twoDigits = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(whole / 3600)}:${twoDigits(whole / 60)}:${twoDigits(whole)}`;
}
