import { t } from 'i18next';
import { useStore } from 'zustand';
import type { LocalMedia } from '../../features/media/localMedia';
import type { LocalPlaylist } from '../../features/media/playlist';
import { useMusic, usePhoneSound } from '../../features/music/context';
import { useWaitingItems } from '../../features/queue/context';
import { detailsOf } from '../../features/queue/item';
import { usableControls } from '../../features/remote/usableControls';
import { useCanStep, useCastSession, useSession } from '../../features/session/context';

/** What the Music Player shows and drives, on the phone or on the TV. */
export interface Deck {
  track: LocalMedia;
  /** Null on the phone. */
  tvName: string | null;
  main: 'play' | 'pause' | 'loading';
  isUnplayable: boolean;
  upNext: string | null;
  can: { main: boolean; seek: boolean; previous: boolean; next: boolean; reorder: boolean };
  controls: {
    play(): void;
    pause(): void;
    seek(positionSec: number): void;
    step(direction: 'previous' | 'next'): void;
  };
}

function useNeighbour(playlist: LocalPlaylist, direction: 'previous' | 'next') {
  return useStore(useMusic().order, () => playlist.peek(direction));
}

const upNextLine = (track: LocalMedia | null) => track && t('media.player.upNext', { title: track.file.title });

function usePhoneDeck(): Deck | null {
  const { phone } = useMusic();
  const { track, playback } = usePhoneSound(({ track, playback }) => ({ track, playback }));
  const [previous, next] = [useNeighbour(phone.playlist, 'previous'), useNeighbour(phone.playlist, 'next')];
  if (!track) return null;

  return {
    track,
    tvName: null,
    main: playback === 'loading' ? playback : playback === 'playing' ? 'pause' : 'play',
    isUnplayable: playback === 'failed',
    upNext: upNextLine(next),
    can: {
      main: true,
      seek: playback === 'playing' || playback === 'paused',
      previous: !!previous,
      next: !!next,
      reorder: true,
    },
    controls: phone,
  };
}

function useTvDeck(): Deck | null {
  const session = useCastSession();
  const { tvPlaylist } = useMusic();
  const { item, tv, playback } = useSession(({ cast, tv, playback }) => ({ item: cast?.item, tv, playback }));
  const { playPause, seek } = useSession(usableControls);
  const [previous, next] = [useCanStep('previous'), useCanStep('next')];
  const [queued] = useWaitingItems();
  const listedNext = useNeighbour(tvPlaylist, 'next');
  if (!tv || item?.sourceType !== 'file' || item.file.kind !== 'audio') return null;
  const walksList = !queued && tvPlaylist.current()?.refId === item.refId;

  return {
    track: item,
    tvName: tv.name,
    main: playback === 'loading' ? playback : playback === 'playing' ? 'pause' : 'play',
    isUnplayable: false,
    upNext: queued
      ? t('media.player.queuedNext', { title: detailsOf(queued).title })
      : upNextLine(walksList && next ? listedNext : null),
    can: { main: playPause, seek, previous, next, reorder: walksList },
    controls: session,
  };
}

export function useDeck(): Deck | null {
  const [onPhone, onTv] = [usePhoneDeck(), useTvDeck()];
  return onPhone ?? onTv;
}
