import type { Player } from '../../../injected/detector/messages';

/** Why a video is probably not what the viewer came for. An `extra` is a trailer or a related video. */
export type Role = 'advert' | 'preview' | 'extra';

/** What a page says about a video. */
export interface Description {
  /** Names this very video. */
  title?: string;
  /** The nearest heading, which may be about something else. */
  heading?: string;
  /** A short line right below it. */
  caption?: string;
  poster?: string;
  durationSec?: number;
  role?: Role;
}

export interface Mention extends Description {
  url: string;
  /** A MIME type, where more than the path tells it. */
  format?: string;
  height?: number;
  /** The same object for the renditions of one video. */
  group?: object;
}

/** What the videos of one frame have in common. */
export interface Setting {
  isTop: boolean;
  documentTitle?: string;
  /** From JSON-LD or Open Graph. */
  declaredTitle?: string;
  heading?: string;
  siteName?: string;
  poster?: string;
}

export type DescribedPlayer = Player & Description & { setting: Setting };

/** One place where a URL was seen. */
export interface Clue extends Mention {
  via: 'direct' | 'metadata' | 'player' | 'data' | 'link' | 'request' | 'message';
  setting: Setting;
  at?: number;
  player?: DescribedPlayer;
  finalUrl?: string;
  /** The page's player gave up on it. */
  failed?: boolean;
  /** From another view of the page: it may describe a video, but lists none. */
  stale?: boolean;
}

/** All that the frames of a page have shown. */
export interface Evidence {
  clues: Clue[];
  players: DescribedPlayer[];
  top: Setting;
  /** What the page around each frame says about it. */
  embeds: Map<Setting, Description>;
  hasPlayButton: boolean;
  screenWidth: number;
}
