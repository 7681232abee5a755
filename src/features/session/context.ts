import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createServiceContext } from '../../shared/serviceContext';
import type { WebVideo } from '../detection/webVideo';
import { useSavedDevices } from '../devices/context';
import { doubtAbout, likeliestDevice, type Doubt } from '../devices/suitability';
import type { Tv } from '../devices/tvs';
import type { CastSession } from './session';
import type { Session } from './state';

export const [SessionContext, useCastSession] = createServiceContext<CastSession>('Session');

/** Repaints only when what is selected changes. `positionSec` and `cast` change every second; `cast?.item` does not. */
export function useSession<Selected>(select: (session: Session) => Selected): Selected {
  return useStore(useCastSession().store, useShallow(select));
}

export const useConnectedTv = (): Tv | null =>
  useSession(({ tv, connection }) => (connection === 'connected' ? tv : null));

export function useCanStep(direction: 'previous' | 'next'): boolean {
  const session = useCastSession();
  return useSyncExternalStore(session.subscribeToLineup, () => session.canStep(direction));
}

/** Why the connected TV is unlikely to play this video, if it is. */
export function useDoubtAbout(video: WebVideo): Doubt | null {
  const [tv, saved] = [useConnectedTv(), useSavedDevices()];
  return tv && doubtAbout(likeliestDevice(tv, video, saved), video, saved);
}
