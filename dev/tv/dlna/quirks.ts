/** How real DLNA renderers differ from a plain one. A name that Cast's quirks also have means the same there. */
export const noDlnaQuirks = {
  /** Every control reply is this late. */
  replyDelayMs: 0,
  /** Closes every nth control request with no reply. 0 is never. */
  dropsEvery: 0,
  /** Leaves every nth question unanswered. 0 is never. */
  ignoresEvery: 0,

  /** Hears no searches but those sent to it directly, for which it needs an address other than 127.0.0.1. */
  undiscoverable: false,
  /** Misses this many searches before it answers one. */
  missesSearches: 0,
  searchDelayMs: 0,
  emptyFirstDescription: false,
  /** Makes up a new id whenever it is searched for. */
  changesId: false,
  /** Also answers as a second device, of the same name, that takes no casts. */
  secondDevice: false,
  /** Answers searches but has no AVTransport, as a Roku. */
  mirrorOnly: false,
  /** A speaker. */
  audioOnly: false,
  /** The renderer is the second device inside another, beside a GroupRenderingControl. */
  embedded: false,
  servicePaths: 'rooted' as 'rooted' | 'relative' | 'colons' | 'query' | 'urlBase',
  serviceVersion: 1,
  /** No namespace, bare ampersands, broken nested metadata and bytes after the closing tag. */
  sloppyXml: false,
  /** Other prefixes, attributes on values, and faults with HTTP 200. */
  oddSoap: false,
  /** The MIME types that it lists. */
  formats: ['video/mp4', 'video/webm', 'application/vnd.apple.mpegurl', 'audio/mpeg', 'audio/mp4', 'image/jpeg'],

  /** Says PLAYING after its viewer has left, and gives 705 for a load, until a sender stops it. */
  lockedUntilStopped: false,
  /** Gives 705 for the first load, whatever came before. */
  lockedAtFirst: false,
  /** Gives 701 for a Stop with nothing to stop, and for a Play or Pause that changes nothing. */
  refusesRepeats: false,
  /** Acknowledges a Stop this long before it stops. A load in that time gives 701. */
  stopDelayMs: 0,
  /** Acknowledges that load instead, and drops it. */
  dropsEarlyLoad: false,
  /** Plays as soon as it has a URL, and refuses the Play. */
  startsByItself: false,
  /** Refuses Play for this long after a load. */
  readyDelayMs: 0,
  /** Acknowledges the first Play and does nothing. */
  ignoresFirstPlay: false,
  /** Gives 714 unless the metadata has a title, a class and one of its `formats`. */
  strictMetadata: false,
  /** Sends HEAD before it takes a URL, and gives 716 if that fails. */
  checksWithHead: false,
  /** Gives HTTP 500 for metadata with an entity in it. */
  refusesEscapedMetadata: false,
  refusesHttps: false,
  refusesHls: false,
  /** Holds a load until `answerPrompt`. */
  asksViewer: false,
  /** Media takes this long to load, and commands give 701 meanwhile. */
  loadDelayMs: 0,
  loadsForever: false,
  /** What it says of a link that it cannot play. `blink` is PLAYING for a moment, then STOPPED with no error. */
  deadLinks: 'error' as 'error' | 'playing' | 'blink',
  /** Reports the previous item's URL and times for this long after a load. */
  staleForMs: 0,

  /** Cannot seek unless the metadata has DLNA.ORG_OP=01. */
  needsSeekFlag: false,
  /** Cannot pause or seek unless the site sends contentFeatures.dlna.org. */
  needsDlnaHeaders: false,
  /** Says that it cannot seek, and refuses to. */
  cannotSeek: false,
  /** Acknowledges this many seeks of each item and ignores them. */
  ignoresSeeks: 0,
  /** What it gives as the position just after a seek. */
  afterSeek: 'truth' as 'truth' | 'target' | 'zero' | 'old',
  /** A seek lands on the last multiple of this. 0 is exact. */
  keyFrameSec: 0,
  /** Gives 710 for REL_TIME. */
  absoluteSeekOnly: false,
  /** A seek stops the film, as when the site serves no byte ranges. */
  stopsOnSeek: false,
  /** Says LG_TRANSITIONING for TRANSITIONING. */
  ownStateName: false,
  /** Says TRANSITIONING while it plays. */
  buffering: false,
  /** Gives NOT_IMPLEMENTED as its position. */
  noPosition: false,
  /** Says PLAYING while its position stands still. */
  frozenPosition: false,
  wholeSeconds: false,
  /** Reports 0 of 0 after any stop, so that a natural end looks like a press of Stop. */
  zeroesWhenStopped: false,
  /** Says STOPPED as soon as a photo is on the screen. */
  finishesPhotos: false,
  reportsUrl: 'asGiven' as 'asGiven' | 'cut' | 'percentEncoded' | 'escapedTwice' | 'rewritten' | 'never',

  /** Gives 402 for SetVolume. */
  fixedVolume: false,
  /** Gives 402 for SetVolume until GetVolume has been called. */
  needsVolumeRead: false,
  /** Mutes by setting its level to 0, where it stays. */
  mutesByLevel: false,
  noVolumeService: false,
};

export type DlnaQuirks = typeof noDlnaQuirks;
