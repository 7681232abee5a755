import type { ComponentType, Ref } from 'react';

export interface PageNavigation {
  url: string;
  title: string;
  loading: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
}

/** The top frame could not be shown. After `crashed`, mount a new page view. */
export type PageFailure =
  | { kind: 'offline' | 'unreachable' | 'insecure'; url: string }
  | { kind: 'status'; url: string; status: number }
  | { kind: 'crashed' };

export interface PageViewHandle {
  /** Loads the URL as if typed, even when it is the current one. */
  open(url: string): void;
  goBack(): void;
  goForward(): void;
  reload(): void;
  stop(): void;
  /** Runs in the top frame. */
  run(script: string): void;
}

export interface PageViewProps {
  ref: Ref<PageViewHandle>;
  initialUrl: string;
  /** Runs at document start in every frame. */
  script: string;
  /** Anything a page posts, so never to be trusted. */
  onMessage(data: string): void;
  /** Also for in-page navigation and a changed title. */
  onNavigation(navigation: PageNavigation): void;
  /** 0 to 1. */
  onProgress(progress: number): void;
  /** Asked before each navigation, for any scheme. False cancels it. */
  shouldLoad(request: { url: string; isTopFrame: boolean }): boolean;
  /** A page asked for a new window, and none was opened. */
  onOpenWindow(url: string): void;
  /** The page view cannot show this URL, and saved nothing. */
  onDownload?(url: string): void;
  onFailure(failure: PageFailure): void;
}

/** Fills its parent. */
export type PageView = ComponentType<PageViewProps>;
