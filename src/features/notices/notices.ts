import { t } from 'i18next';
import type { Emits } from '../../ports/events';
import { createEmitter } from '../../shared/emitter';
import { StorageError } from '../storage/collection';

export interface Notice {
  message: string;
  tone?: 'info' | 'problem';
  action?: { label: string; run(): void };
}

/** Short messages that float over whichever screen is open. */
export interface Notices extends Emits<{ shown: [notice: Notice] }> {
  show(notice: Notice): void;
  /** For work that nobody awaits: if it fails, the viewer is told. */
  watch(work: Promise<unknown>): void;
}

export function createNotices(): Notices {
  const events = createEmitter<{ shown: [notice: Notice] }>();
  /** What is said at launch waits for the first screen. */
  let waiting: Notice[] | null = [];
  const show = (notice: Notice) => void (waiting ? waiting.push(notice) : events.emit('shown', notice));

  return {
    on(name, listener) {
      const [unsubscribe, held] = [events.on(name, listener), waiting];
      waiting = null;
      held?.forEach(show);
      return unsubscribe;
    },
    show,
    watch(work) {
      work.catch((error: unknown) => {
        if (error instanceof StorageError) return show({ tone: 'problem', message: t('notices.notSaved') });
        console.error(error);
        show({ tone: 'problem', message: t('notices.unexpected') });
      });
    },
  };
}
