import { isEqual } from 'es-toolkit/predicate/isEqual';
import { t } from 'i18next';
import { detailsOf } from '../queue/item';
import type { SessionCore } from './core';
import { isCasting, type Session } from './state';

function noticeFor(session: Session) {
  const { cast, tv, connection } = session;
  if (!cast || !tv || !isCasting(session) || connection === 'none') return null;
  return { title: detailsOf(cast.item).title, tv: tv.name };
}

/** Keeps the poll, the queue and the stream going with the screen off, where the system allows it. */
export function runInBackgroundWhileCasting({ store, system, timings }: SessionCore): void {
  let release: ReturnType<typeof setTimeout> | undefined;

  store.subscribe((session, before) => {
    const notice = noticeFor(session);
    if (isEqual(notice, noticeFor(before))) return;
    clearTimeout(release);
    if (notice) return system.keepRunning({ title: notice.title, text: t('casting.notification', { tv: notice.tv }) });
    // Android would refuse to start it again from the background, so it outlasts the gap between two items, and the
    // time for which a lost TV is still polled.
    release = setTimeout(() => system.keepRunning(null), isCasting(session) ? timings.deviceExpiryMs : timings.pollMs);
  });
}
