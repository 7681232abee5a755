import { createStore } from 'zustand/vanilla';
import type { CastDriver, FoundDevice } from '../../ports/castDriver';
import type { Platform } from '../../ports/platform';
import { CastError } from '../../shared/castError';
import { withDeadline } from '../../shared/deadline';
import type { SavedDevices } from '../devices/savedDevices';
import type { WatchHistory } from '../history/history';
import type { Notices } from '../notices/notices';
import type { CastQueue } from '../queue/queue';
import type { Preferences } from '../settings/preferences';
import type { WifiStatus } from '../wifi/wifiStatus';
import { reduceSession, type SessionEvent } from './reducer';
import { noSession, type Session } from './state';

export interface SessionNeeds extends Pick<Platform, 'drivers' | 'fetch' | 'repository' | 'system' | 'timings'> {
  history: WatchHistory;
  notices: Notices;
  preferences: Preferences;
  queue: CastQueue;
  savedDevices: SavedDevices;
  wifi: WifiStatus;
  /** Makes a file on the phone reachable by the TV. */
  shareFile(refId: string): Promise<{ url: string; mimeType: string }>;
}

export type SessionCore = ReturnType<typeof createSessionCore>;

/** What the session's parts share: the state, the line to the TV, and whose turn it is to use it. */
export function createSessionCore(needs: SessionNeeds) {
  const store = createStore<Session>(() => noSession);
  let turn = new AbortController();

  function device(): FoundDevice | undefined {
    const { tv, deviceId } = store.getState();
    return tv?.devices.find(({ id }) => id === deviceId);
  }

  return {
    ...needs,
    store,
    device,
    now: store.getState,
    dispatch: (event: SessionEvent) => store.setState((session) => reduceSession(session, event), true),

    /** Aborts once the viewer has moved on. Work checks it after every await, so a stale reply changes nothing. */
    turn: () => turn.signal,
    takeTurn(): AbortSignal {
      turn.abort();
      turn = new AbortController();
      return turn.signal;
    },

    async ask<Reply>(request: (driver: CastDriver) => Promise<Reply>): Promise<Reply> {
      const protocol = device()?.protocol;
      if (!needs.wifi.getState().address) throw new CastError('noWifi');
      if (!protocol) throw new CastError('unreachable');
      return withDeadline(request(needs.drivers[protocol]), needs.timings.commandMs);
    },
  };
}

/** A timer that dies with its turn. */
export function later(turn: AbortSignal, delayMs: number, run: () => void): void {
  if (turn.aborted) return;
  const cancel = () => clearTimeout(timer);
  const timer = setTimeout(() => {
    turn.removeEventListener('abort', cancel);
    run();
  }, delayMs);
  turn.addEventListener('abort', cancel);
}
