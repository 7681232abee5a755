import { t } from 'i18next';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { createServiceContext } from '../../shared/serviceContext';
import { useNotices } from '../notices/context';
import type { Castable, QueueItem } from './item';
import type { CastQueue } from './queue';

export const [QueueContext, useQueue] = createServiceContext<CastQueue>('Queue');

export const useWaitingItems = (): QueueItem[] => useStore(useQueue().store, ({ waiting }) => waiting);

/** Adds to the queue and says so. */
export function useAddToQueue(): (castables: readonly Castable[]) => void {
  const queue = useQueue();
  const notices = useNotices();
  return useCallback(
    (castables) => {
      queue.add(castables);
      notices.show({ message: t('casting.queued', { count: castables.length }) });
    },
    [notices, queue],
  );
}
