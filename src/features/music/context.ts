import { useStore, type ExtractState } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createServiceContext } from '../../shared/serviceContext';
import type { Music } from './music';

export const [MusicContext, useMusic] = createServiceContext<Music>('Music');

/** What the phone itself is playing. Repaints only when what is selected changes. */
export function usePhoneSound<Selected>(select: (sound: ExtractState<Music['phone']['store']>) => Selected): Selected {
  return useStore(useMusic().phone.store, useShallow(select));
}
