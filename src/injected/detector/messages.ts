/** Posted to a frame's own window, it pauses that frame's players and those of the frames below. */
export const PAUSE_REQUEST = 'sofabeam:pause';

/** The detector keeps within these, and the app refuses whatever does not. Lengths are in characters. */
export const limits = {
  message: 600_000,
  manifest: 500_000,
  text: 150_000,
  attribute: 20_000,
  url: 8_192,
  title: 200,
  players: 40,
  sources: 12,
  tags: 100,
  requests: 100,
  texts: 60,
  frames: 40,
};

export type Pair = [name: string, value: string];

/** The markup around a player, a frame or a link. */
export interface Surroundings {
  /** Its titles and its caption, nearest first. */
  labels: string[];
  /** The nearest heading, which may be about something else. */
  heading?: string;
  /** The paragraph that follows it. */
  caption?: string;
  /** The tags, ids and classes of it and its wrappers, with spaces between. */
  markers: string;
}

export interface Source {
  url: string;
  type?: string;
  label?: string;
  /** The page's player gave up on it, though a TV may not. */
  failed?: boolean;
}

/** A video element while it holds one video. */
export interface Player extends Surroundings {
  sources: Source[];
  /** The source that the element chose. */
  current?: string;
  attributes: Pair[];
  poster?: string;
  since: number;
  /** On screen, in CSS pixels. */
  width: number;
  /** Of the picture. */
  height?: number;
  durationSec?: number;
  endless?: boolean;
  /** Fed by a script, through a blob or a stream. */
  scripted?: boolean;
  loaded?: boolean;
  encrypted?: boolean;
  controls?: boolean;
  started?: boolean;
  muted?: boolean;
  loop?: boolean;
  /** The element has since left the page or moved on to another video. */
  former?: boolean;
}

/** Any other element with a video in its attributes. Microdata is named `item`, with its properties as attributes. */
export interface Tag extends Surroundings {
  name: string;
  attributes: Pair[];
  text?: string;
  poster?: string;
}

export interface Embed extends Surroundings {
  url: string;
}

export interface Requested {
  url: string;
  at: number;
  /** A video's MIME type, `part` for a piece of a stream, or `dead` for a URL that only looks like a video. */
  format?: string;
  finalUrl?: string;
}

/** Stands for a script, a reply or a worker's message that was posted as a `text`. */
export interface TextSeen {
  id: string;
  at: number;
  via: 'metadata' | 'data' | 'message';
  /** It came with another view of the page. */
  stale?: boolean;
}

/** The contents of a frame's current view. */
export interface View {
  title?: string;
  heading?: string;
  logo?: string;
  meta: Pair[];
  hasPlayButton?: boolean;
  players: Player[];
  tags: Tag[];
  embeds: Embed[];
  requests: Requested[];
  texts: TextSeen[];
}

/** All that a frame sees at this moment. It replaces the frame's previous report. */
export interface FrameReport extends View {
  kind: 'report';
  frame: string;
  isTop: boolean;
  address?: string;
  base?: string;
  startedAt: number;
  width: number;
  /** Frames that have gone. The top frame tells, since a frame's own last words may be lost. */
  closedFrames: string[];
}

export type DetectorMessage =
  | FrameReport
  /** A playlist as the page received it, which spares the app a request that the site may refuse. */
  | { kind: 'manifest'; url: string; finalUrl: string; text: string }
  | { kind: 'text'; id: string; base?: string; excerpts: string[] }
  | { kind: 'tap'; url: string };

/** Each message is a JSON object that opens with this key. Of two with the same value, only the later counts. */
export const TOPIC_KEY = 'sofabeam';
