import { expect, it } from 'vitest';
import { describeProgress, watchedShare } from '../../src/components/history/progress';
import '../../src/i18n';

it.each([
  [{ lastPositionSec: 120, durationSec: 1200 }, '18 min left', 0.1],
  [{ lastPositionSec: 5, durationSec: 1200 }, '20 min left', 0],
  [{ lastPositionSec: 1190, durationSec: 1200 }, 'Watched', 1],
  [{ lastPositionSec: 2530, durationSec: null }, 'Stopped at 42:10', 0],
  [{ lastPositionSec: 0, durationSec: null, isLive: true }, null, 0],
])('describes %j as %s', (entry, words, share) => {
  expect([describeProgress(entry), watchedShare(entry)]).toEqual([words, share]);
});
