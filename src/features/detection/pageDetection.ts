import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Fetch } from '../../ports/fetch';
import { isDirectMediaLink } from './directLink';
import type { Findings, FoundVideo } from './findings';

export { isDirectMediaLink } from './directLink';
export type { Findings, FoundVideo } from './findings';
export { pausePlayersScript } from './pausePlayers';

export interface PageDetection {
  store: StoreApi<Findings>;
  /** Anything that a page posted. */
  receive(rawMessage: string): void;
  /** The page view's top URL, on every navigation event. */
  navigated(url: string): void;
  /** A video's own address that the viewer typed or tapped. It is listed first. */
  addDirectLink(url: string): void;
  dispose(): void;
}

const reportSchema = z.object({ title: z.string(), urls: z.array(z.string()), hasPlayer: z.boolean() });
const nothing: Findings = { videos: [], uncastable: null, hasPlayer: false, settling: false };

export function createPageDetection(_ports: { fetch: Fetch }): PageDetection {
  const store = createStore<Findings>(() => nothing);
  let pageUrl = '';

  function row(mediaUrl: string, title: string): FoundVideo {
    const isHls = /\.m3u8/i.test(mediaUrl);
    return {
      title,
      pageUrl: pageUrl || mediaUrl,
      mediaUrl,
      mediaType: isHls ? 'hls' : 'mp4',
      mimeType: isHls ? 'application/vnd.apple.mpegurl' : 'video/mp4',
      posterUrl: null,
      durationSec: null,
      isLive: false,
      segmentFormat: null,
      height: null,
      isSecondary: false,
      alsoAt: [],
    };
  }

  return {
    store,
    receive(rawMessage) {
      try {
        const { title, urls, hasPlayer } = reportSchema.parse(JSON.parse(rawMessage));
        const videos = [...new Set(urls)].filter(isDirectMediaLink).map((url) => row(url, title));
        if (!hasPlayer && videos.length === 0) return;
        store.setState({ videos, hasPlayer, uncastable: videos.length === 0 && urls.length > 0 ? 'blob' : null });
      } catch {
        // Pages post their own things too.
      }
    },
    navigated(url) {
      if (url === pageUrl) return;
      pageUrl = url;
      store.setState(nothing);
    },
    addDirectLink: (url) => store.setState(({ videos }) => ({ videos: [row(url, new URL(url).pathname), ...videos] })),
    dispose: () => store.setState(nothing),
  };
}
