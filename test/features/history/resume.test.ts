import { expect, it } from 'vitest';
import { isWatched, resumePoint } from '../../../src/features/history/resume';

it.each([
  { lastPositionSec: 5, durationSec: 600, from: 0, watched: false },
  { lastPositionSec: 5.1, durationSec: 600, from: 5.1, watched: false },
  { lastPositionSec: 589.9, durationSec: 600, from: 589.9, watched: false },
  { lastPositionSec: 590, durationSec: 600, from: 0, watched: true },
  { lastPositionSec: 252, durationSec: null, from: 252, watched: false },
  { lastPositionSec: 252, durationSec: null, isLive: true, from: 0, watched: false },
  { lastPositionSec: 0, durationSec: 8, from: 0, watched: false },
  { lastPositionSec: 8, durationSec: 8, from: 0, watched: true },
])('$lastPositionSec s of $durationSec casts again from $from', ({ from, watched, ...progress }) => {
  expect(resumePoint(progress)).toBe(from);
  expect(isWatched(progress)).toBe(watched);
});
