import { createLan } from '../lan/lan';
import type { Platform } from '../ports/platform';
import { asyncStorageRepository } from '../shared/asyncStorageRepository';
import { standardTimings as timings } from '../shared/timings';
import { plainFetch as fetch } from './fetch';
import { WebPageView } from './pageView/WebPageView';
import { permissions } from './permissions';
import { serviceBrowser } from './serviceBrowser';
import { createSockets } from './sockets';
import { createSystem } from './system';
import { createWifi } from './wifi';
import { createFilesPorts } from './filesPorts';
import { createMediaPorts } from './mediaPorts';
import { createCapturePorts } from './capturePorts';
import { createTransferPorts } from './transferPorts';

export function createPhonePlatform(): Platform {
  const wifi = createWifi();
  const sockets = createSockets(wifi);
  return {
    ...createLan({ sockets, serviceBrowser, fetch, timings }),
    ...createFilesPorts(),
    ...createMediaPorts(),
    ...createCapturePorts(),
    ...createTransferPorts(sockets, wifi),
    timings,
    repository: asyncStorageRepository,
    system: createSystem(),
    permissions,
    wifi,
    fetch,
    PageView: WebPageView,
    bookmarks: [],
  };
}
