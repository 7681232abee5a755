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

export function createPhonePlatform(): Platform {
  const wifi = createWifi();
  return {
    ...createLan({ sockets: createSockets(wifi), serviceBrowser, fetch, timings }),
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
