import { clamp } from 'es-toolkit/math/clamp';

/** TVs land on a key frame, which can be this far from the target. */
const KEY_FRAME_SEC = 30;
/** Most TVs count in whole seconds. */
const ROUNDING_SEC = 1.5;

export interface Jump {
  fromSec: number;
  toSec: number;
  /** When it was asked for, in ms. */
  at: number;
}

/** TVs refuse a target at or past the end. */
export const reachableTarget = (positionSec: number, durationSec: number | null) =>
  Math.max(0, Math.floor(Math.min(positionSec, (durationSec ?? Infinity) - 1)));

/** Whether a position shows the jump to have happened, rather than the film running on from where it was. */
export function hasLanded({ fromSec, toSec, at }: Jump, positionSec: number, now: number): boolean {
  const slack = clamp(Math.abs(toSec - fromSec) / 3, ROUNDING_SEC, KEY_FRAME_SEC);
  return positionSec >= toSec - slack && positionSec <= toSec + slack + (now - at) / 1000;
}
