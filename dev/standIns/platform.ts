import type { Platform } from '../../src/ports/platform';
import { asyncStorageRepository } from '../../src/shared/asyncStorageRepository';
import type { Connection } from './connection';
import { createDrivers } from './drivers';
import { createFetch } from './fetch';
import { createPageView } from './pageView/PageView';
import { createPermissions } from './permissions';
import { createSystem } from './system';
import { createWifi } from './wifi';
import { createFilesPorts } from './filesPorts';
import { createMediaPorts } from './mediaPorts';
import { createCapturePorts } from './capturePorts';
import { createTransferPorts } from './transferPorts';

export function createPlatform(connection: Connection): Platform {
  const { timings, bookmarks, repository = asyncStorageRepository } = connection.host.setup;
  return {
    ...createFilesPorts(connection),
    ...createMediaPorts(connection),
    ...createCapturePorts(connection),
    ...createTransferPorts(connection),
    timings,
    bookmarks,
    repository,
    drivers: createDrivers(connection),
    fetch: createFetch(connection),
    PageView: createPageView(connection),
    permissions: createPermissions(connection),
    system: createSystem(connection),
    wifi: createWifi(connection),
  };
}
