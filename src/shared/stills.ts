import type { Size } from '../ports/mediaTools';

/** Keeps the shape, and never enlarges. */
export function fitWithin({ width, height }: Size, box: Size): Size {
  const scale = Math.min(1, box.width / width, box.height / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** A little way in, since many videos open on black. */
export const stillTimeSec = (durationSec: number | null) => Math.min((durationSec ?? 0) / 10, 30);

/** Players give 0, NaN or Infinity for what they do not know. */
export const known = (measure = 0) => (Number.isFinite(measure) && measure > 0 ? measure : null);
