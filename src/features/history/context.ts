import { createServiceContext } from '../../shared/serviceContext';
import { useRecords } from '../storage/hooks';
import type { WebHistoryEntry } from './entry';
import type { WatchHistory } from './history';

export const [HistoryContext, useHistory] = createServiceContext<WatchHistory>('History');

/** Newest first. */
export const useHistoryEntries = (): readonly WebHistoryEntry[] => useRecords(useHistory());
