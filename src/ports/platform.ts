import type { Timings } from '../shared/timings';
import type { CastDrivers } from './castDriver';
import type { Fetch } from './fetch';
import type { PageView } from './pageView';
import type { Permissions } from './permissions';
import type { Repository } from './repository';
import type { System } from './system';
import type { Wifi } from './wifi';
import type { FilesPorts } from './filesPorts';
import type { MediaPorts } from './mediaPorts';
import type { CapturePorts } from './capturePorts';
import type { TransferPorts } from './transferPorts';

/** All that the app needs from where it runs. An entry point hands it to `App`. */
export interface Platform extends FilesPorts, MediaPorts, CapturePorts, TransferPorts {
  timings: Timings;
  repository: Repository;
  system: System;
  permissions: Permissions;
  wifi: Wifi;
  fetch: Fetch;
  drivers: CastDrivers;
  PageView: PageView;
  /** Sites that the Browser's start page always offers. */
  bookmarks: { title: string; url: string }[];
}
