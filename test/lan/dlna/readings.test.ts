import { describe, expect, test } from 'vitest';
import { afterCommand, afterSeek, follow, nothingPlaying, withStatus } from '../../../src/lan/dlna/playback';
import { advance, afterPlay, afterResumeSeek, justLoaded } from '../../../src/lan/dlna/startUp';

const url = 'http://films.example/valley.mp4';
const reading = ([atSec, state, positionSec, more = {}]) => ({
  ...{ at: atSec * 1000, state, positionSec, url, durationSec: 600, hasError: false },
  ...more,
});
const followed = (rows, playback = nothingPlaying) => rows.map(reading).reduce(follow, playback);

// prettier-ignore
describe('a film that stops', () =>
  test.each([
    ['a poll after its last seconds', 'finished', [[0, 'playing', 597], [1, 'stopped', 0]]],
    ['by way of a busy state', 'finished', [[0, 'playing', 597], [1, 'busy', 0], [2, 'stopped', 0]]],
    ['after reading zero for a moment', 'finished', [[0, 'playing', 597], [1, 'playing', 0], [2, 'stopped', 0]]],
    ['after a few dropped polls', 'finished', [[0, 'playing', 592], [9, 'stopped', 0]]],
    ['in its closing titles', 'stopped', [[0, 'playing', 590], [1, 'stopped', 0]]],
    ['after a long pause near the end', 'stopped', [[0, 'paused', 594], [60, 'stopped', 0]]],
    ['after buffering near the end', 'stopped', [[0, 'playing', 590], [1, 'busy', 0], [9, 'busy', 0], [10, 'stopped', 0]]],
    ['at some time while the phone was locked', 'stopped', [[0, 'playing', 100], [900, 'stopped', 0]]],
    ['with an error', 'failed', [[0, 'playing', 100], [1, 'stopped', 0, { hasError: true }]]],
  ])('%s has %s', (_, stopReason, rows) => {
    expect(followed(rows).status).toMatchObject({ state: 'stopped', stopReason, positionSec: null });
  }));

test('a command that the TV acknowledged and ignored is believed only for a moment', () => {
  const playing = followed([[0, 'playing', 100]]);
  const paused = afterCommand(playing, 'paused', 0);
  expect([1, 2].map((at) => followed([[at, 'playing', 100 + at]], paused).status.state)).toEqual(['paused', 'playing']);
  const sought = afterSeek(playing, 300, 0);
  expect([1, 4].map((at) => followed([[at, 'playing', 100 + at]], sought).status.positionSec)).toEqual([null, 104]);
});

function lastStep(startSec, rows) {
  const playback = withStatus(nothingPlaying, { state: 'loading', url });
  let startUp = afterPlay(
    { ...justLoaded, playback, startSec, expectedSec: 4, previousUrl: url, stallMs: 15_000 },
    true,
    0,
  );
  let step;
  for (const next of rows.map(reading)) {
    expect(step?.do ?? 'wait').toMatch(/wait|seek/);
    [startUp, step] = advance(startUp, next);
    if (step.do === 'seek') startUp = afterResumeSeek(startUp, step.toSec, true, next.at);
  }
  return step.playback ? (step.playback.status.stopReason ?? step.playback.status.state) : step.do;
}

// prettier-ignore
describe('starting', () =>
  test.each([
    ['over, while the old position lingers', 0, 'wait', [[0, 'playing', 0], [0.1, 'playing', 300], [0.2, 'playing', 0]]],
    ['a clip that is over before its clock moves', 0, 'finished', [[0, 'playing', 0, { durationSec: 1 }], [1, 'stopped', 0]]],
    ['a clip that is first seen near its end', 0, 'finished', [[5, 'playing', 5, { durationSec: 6 }], [6, 'stopped', 0]]],
    ['a clip that passes between two readings', 0, 'finished', [[0, 'playing', 0, { durationSec: null }], [6, 'stopped', 0, { durationSec: 6 }]]],
    ['a clip whose length the TV never tells', 0, 'finished', [[0, 'playing', 0, { durationSec: null }], [5, 'stopped', 0, { durationSec: null }]]],
    ['a clip that ran out before the first reading', 0, 'finished', [[6, 'stopped', 0, { durationSec: 4, url: null }]]],
    ['a clip that the TV has yet to start', 0, 'play', [[6, 'stopped', 0, { durationSec: 4 }]]],
    ['a dead link of known length', 0, 'failed', [[0, 'playing', 0, { durationSec: null }], [0.3, 'stopped', 0, { durationSec: null }]]],
    ['a dead link, with the end of the clip before', 0, 'failed', [[0, 'playing', 6, { durationSec: 6 }], [0.3, 'stopped', 6]]],
    ['with the duration of the clip before', 300, 'wait', [[0, 'playing', 0, { durationSec: 4 }]]],
    ['with a seek that freezes the picture', 300, 'reload', [[0, 'playing', 0], [1, 'playing', 300], [17, 'playing', 300]]],
    ['with a seek that buffers for long', 300, 'playing', [[0, 'playing', 0], [1, 'busy', 300], [20, 'playing', 300], [21, 'playing', 301]]],
    ['just as the phone is locked', 300, 'playing', [[0, 'playing', 0], [100, 'playing', 399], [100.1, 'playing', 399], [101, 'playing', 400]]],
    ['and paused at once by the TV’s remote', 300, 'paused', [[0, 'playing', 0], [1, 'paused', 300]]],
  ])('%s, from %i s, gives %s', (_, startSec, outcome, rows) => {
    expect(lastStep(startSec, rows)).toBe(outcome);
  }));
