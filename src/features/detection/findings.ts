import type { WebVideo } from './webVideo';

export type FoundVideo = WebVideo & {
  height: number | null;
  /** An advert, a muted loop or a preview. */
  isSecondary: boolean;
  /** Other URLs of the same video: renditions, variants and redirects. */
  alsoAt: string[];
};

export interface Findings {
  /** Best first. */
  videos: FoundVideo[];
  /** Why a video on the page has no row. */
  uncastable: 'blob' | 'drm' | null;
  hasPlayer: boolean;
  /** Links are still being read, so rows may yet fold together or gain a duration. */
  settling: boolean;
}
