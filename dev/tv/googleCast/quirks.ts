/** How real Cast receivers differ from a plain one. HLS always needs CORS headers and the right segment hints. */
export const noCastQuirks = {
  /** All that it sends but its heartbeat is this late. */
  replyDelayMs: 0,
  /** The media app takes this long to open. */
  launchDelayMs: 0,
  /** Media takes this long to load. */
  loadDelayMs: 0,
  /** Does not answer mDNS, as on a network that blocks it. */
  undiscoverable: false,
  /** Does not answer GET_DEVICE_INFO. */
  anonymous: false,
  /** A speaker. */
  audioOnly: false,
  /** Lists no app at all when idle, as Google TV does. */
  noIdleScreen: false,
  /** Asks its viewer before a launch, and waits for `answerPrompt`. */
  asksViewer: false,
  /** Cancels the first launch, as when waking from standby. */
  cancelsFirstLaunch: false,
  /** Answers a launch before the app is listed. */
  answersLaunchEarly: false,
  /** Answers a launch only with USER_ALLOWED, and then lists the app. */
  leavesLaunchUnanswered: false,
  /** Answers a load while it is still loading. */
  answersLoadEarly: false,
  /** Takes a load and stays on its logo. */
  loadsForever: false,
  /** Plays what it is sent, but never answers the load itself. */
  leavesLoadUnanswered: false,
  /** Says PAUSED before it starts to play. */
  startsPaused: false,
  /** Says PLAYING while its position stands still. */
  frozenPosition: false,
  /** Gives no position. */
  noPosition: false,
  /** Starts at 0, whatever the load asks for. */
  ignoresStartPosition: false,
  /** Says that it cannot seek, and refuses to. */
  cannotSeek: false,
  /** Says BUFFERING while it plays. */
  buffering: false,
  /** Describes the media in its answer to a load, and never again. */
  omitsMedia: false,
  /** Every other status that it is asked for is an empty list. */
  emptyStatuses: false,
  /** Gives no code with a failure. */
  vagueErrors: false,
  /** Says FINISHED as soon as a photo is on the screen. */
  finishesPhotos: false,
  /** Reports a fixed volume and ignores changes. */
  fixedVolume: false,
  /** Leaves the apps out when it reports a change of volume. */
  bareVolumeStatus: false,
  /** The media app closes after this long paused. */
  quitsAfterPauseMs: 20 * 60_000,
  /** The media app closes after this long with nothing to play. */
  quitsAfterIdleMs: 5 * 60_000,
  /** Pings this often, and hangs up on a sender that keeps not answering. 0 is never. */
  pingsEveryMs: 0,
  /** Writes its frames a few bytes at a time. */
  splitsFrames: false,
  /** Sends a frame of nonsense before each real one. */
  chatters: false,
  /** Answers with a frame over 64 KiB that never ends. */
  oversizedFrames: false,
};

export type CastQuirks = typeof noCastQuirks;
