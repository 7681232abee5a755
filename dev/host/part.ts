import type { RequestHandler } from 'express';
import type { Browser } from 'playwright-core';
import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../src/ports/platform';
import type { StandInTv, TvNetwork } from '../tv/tvNetwork';
import type { PhoneState } from './phoneState';

export interface HostContext extends Pick<Platform, 'timings' | 'bookmarks'> {
  /** The host's own address, with no closing slash. */
  url: string;
  /** Stands for the phone's storage. */
  dataFolder: string;
  /** Stands for the phone's Wi-Fi address. */
  address: string;
  /** Where searches for TVs go. Null sends them to the real network that `address` belongs to. */
  discovery: TvNetwork['discovery'] | null;
  tvs: StandInTv[];
  phone: StoreApi<PhoneState>;
  /** True as on Android, false as on iOS. */
  canRunInBackground: boolean;
  /** Keeps the records in place of the browser's storage, which takes only a few megabytes. */
  repository?: Platform['repository'];
  /** For the page view. Rejects, saying what is missing, when there is no Chromium. */
  chromium(): Promise<Browser>;
}

/** One area of the dev host. Each `signal` aborts when that page goes, and what was started for it must end then. */
export interface HostPart {
  /** Reaches the stand-ins as `host.<part>`. */
  forApp?(signal: AbortSignal): object;
  /** Reaches the stage as `host.<part>`. */
  forStage?(signal: AbortSignal): object;
  /** Reaches tests as `host.controls.<part>`. */
  controls?: object;
  routes?: RequestHandler;
  close?(): Promise<void>;
}
