import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import { t } from 'i18next';
import { useCallback } from 'react';
import type { MediaFile } from '../files/records';
import { useMusic } from '../music/context';
import { useNotices } from '../notices/context';
import { useCastSession } from '../session/context';
import { useCast } from '../session/useCast';
import { useWifiStatus } from '../wifi/context';
import { useMedia } from './context';
import { castableOfFile, libraryIdOf, type LocalMedia } from './localMedia';

interface OpenOptions<Item> {
  /** By default the TV when one is connected, and otherwise the phone. `tv` asks for a TV if there is none. */
  on?: 'tv' | 'phone';
  /** The list that it was tapped in. Previous, next and swipes walk the items of its kind. */
  among?: readonly Item[];
  /** Leaves the Music Player closed when a sound plays on the phone. */
  stayHere?: boolean;
}

export type OpenMedia = (media: LocalMedia, options?: OpenOptions<LocalMedia>) => void;

/** Casts an item or plays it on the phone, and opens the screen that controls it. */
export function useOpenMedia(): OpenMedia {
  const navigation = useNavigation();
  const { castRequest } = useMedia();
  const { phone } = useMusic();
  const notices = useNotices();
  const session = useCastSession();
  const wifi = useWifiStatus();
  const cast = useCast();

  return useCallback(
    (media, { on, among = [], stayHere } = {}) => {
      const { kind } = media.file;
      const isListed = among.some(({ refId }) => refId === media.refId);
      const list = isListed ? among.filter(({ file }) => file.kind === kind) : [media];

      function showPlayer() {
        if (kind === 'audio') return navigation.navigate('MusicPlayer');
        if (kind === 'video') return navigation.navigate('VideoPlayer', { media });
        const fileIds = list.map(({ refId }) => refId).filter((refId) => libraryIdOf(refId) === null);
        navigation.navigate('PhotoViewer', { refId: media.refId, fileIds, withLibrary: fileIds.length < list.length });
      }

      async function sendToTv() {
        const hasOwnControls = kind !== 'video';
        const began = await cast(castRequest(media, list), { stayHere: hasOwnControls });
        if (began && hasOwnControls) showPlayer();
      }

      const hasTv = session.store.getState().connection === 'connected' && wifi.getState().address !== null;
      if (on ? on === 'tv' : hasTv) return notices.watch(sendToTv());
      if (kind === 'audio') phone.start(media, list);
      if (kind !== 'audio' || !stayHere) showPlayer();
    },
    [cast, castRequest, navigation, notices, phone, session, wifi],
  );
}

/** `useOpenMedia` for the files of My Documents. */
export function useOpenFile(): (file: MediaFile, options?: OpenOptions<MediaFile>) => void {
  const open = useOpenMedia();
  const notices = useNotices();
  return useCallback(
    (file, { among = [], ...options } = {}) => {
      const media = castableOfFile(file);
      if (media) open(media, { ...options, among: compact(among.map((other) => castableOfFile(other))) });
      else notices.show({ message: t('media.notMedia') });
    },
    [notices, open],
  );
}
