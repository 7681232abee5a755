import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createServiceContext } from '../../shared/serviceContext';
import type { Findings } from '../detection/pageDetection';
import { useRecords } from '../storage/hooks';
import type { Browser, BrowserState } from './browser';
import { newestSitesFirst, type RecentSite } from './recentSites';
import type { PageState, Visit } from './visit';

export const [BrowserContext, useBrowser] = createServiceContext<Browser>('Browser');

export function useBrowserState<Selected>(select: (state: BrowserState) => Selected): Selected {
  return useStore(useBrowser().store, useShallow(select));
}

export const useVisit = (): Visit => useBrowserState(({ visit }) => visit);

export function usePage<Selected>(select: (page: PageState) => Selected): Selected {
  return useStore(useVisit().store, useShallow(select));
}

export const useFindings = (): Findings => useStore(useVisit().findings);

export const useRecentSites = (): RecentSite[] => newestSitesFirst(useRecords(useBrowser().recentSites));
