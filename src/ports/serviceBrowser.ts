import type { Unsubscribe } from './events';
import type { Endpoint } from './sockets';

export interface AnnouncedService extends Endpoint {
  /** The instance name, which is all that a goodbye carries. */
  name: string;
  txt: Record<string, string>;
}

export interface ServiceListener {
  onFound(service: AnnouncedService): void;
  onGone(name: string): void;
  /** The system refused to browse. */
  onBlocked(): void;
}

/** mDNS. */
export interface ServiceBrowser {
  /** Browses `_<type>._tcp`. Calls may overlap, and each hears of every service that is there. */
  browse(type: string, listener: ServiceListener): Unsubscribe;
}
