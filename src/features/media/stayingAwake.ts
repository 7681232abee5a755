import { debounce } from 'es-toolkit/function/debounce';
import type { Unsubscribe } from '../../ports/events';
import type { Platform } from '../../ports/platform';
import type { CastSession } from '../session/session';
import { isCasting, type Session } from '../session/state';

/** False for a TV that was lost, which would otherwise keep the screen on all night. */
export const tvReadsFromPhone = (session: Session): boolean =>
  session.cast?.item.sourceType === 'file' && isCasting(session) && session.connection !== 'none';

/** Where a locked phone suspends the app, and its stream with it, holds the screen on. */
export function stayAwakeWhileServing(
  { system, timings }: Pick<Platform, 'system' | 'timings'>,
  { store }: CastSession,
) {
  if (system.canRunInBackground) return;
  let release: Unsubscribe | undefined;
  const releaseSoon = debounce(() => {
    release?.();
    release = undefined;
  }, timings.pollMs);

  store.subscribe((session, before) => {
    if (tvReadsFromPhone(session)) {
      releaseSoon.cancel();
      release ??= system.keepScreenAwake();
    } else if (tvReadsFromPhone(before)) releaseSoon();
  });
}
