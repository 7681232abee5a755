export const standardTimings = {
  scanMs: 8_000,
  /** A TV not seen for this long leaves the list. */
  deviceExpiryMs: 60_000,
  /** How long a TV has to answer any one command. */
  commandMs: 8_000,
  /** Longer than a command, since some TVs ask their viewer first. */
  playbackStartMs: 30_000,
  /** Loading for this long brings the "check your TV" hint and a test of the link. */
  slowStartMs: 3_000,
  pollMs: 1_000,
  pausedPollMs: 2_500,
  savePositionMs: 5_000,
  /** How long a reopened page has to reveal a fresh link before the viewer is asked to help. */
  renewalMs: 6_000,
};

export type Timings = typeof standardTimings;
