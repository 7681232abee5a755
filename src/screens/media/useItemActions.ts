import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/dialogs/context';
import type { Listed } from '../../features/media/listing';
import type { LocalMedia } from '../../features/media/localMedia';
import { useOpenMedia } from '../../features/media/useOpenMedia';
import { useAddToQueue } from '../../features/queue/context';
import { useHasWifi } from '../../features/wifi/context';

export type ItemActions = Record<'open' | 'queue' | 'showMenu', (media: LocalMedia) => void>;

export function useItemActions(documents: readonly Listed[], library: readonly Listed[]): ItemActions {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const openMedia = useOpenMedia();
  const addToQueue = useAddToQueue();
  const hasWifi = useHasWifi();

  return useMemo(() => {
    const open = (media: LocalMedia, on?: 'tv' | 'phone') =>
      openMedia(media, { on, among: [...documents, ...library].map((listed) => listed.media) });
    const queue = (media: LocalMedia) => addToQueue([media]);
    const showMenu = (media: LocalMedia) =>
      dialogs.menu({
        title: media.file.title,
        actions: [
          { label: t('media.cast'), icon: 'tv', disabled: !hasWifi, onPress: () => open(media, 'tv') },
          { label: t(`media.${media.file.kind}.onPhone`), icon: 'phone-portrait', onPress: () => open(media, 'phone') },
          { label: t('media.addToQueue'), icon: 'list', onPress: () => queue(media) },
        ],
      });
    return { open, queue, showMenu };
  }, [addToQueue, dialogs, documents, hasWifi, library, openMedia, t]);
}
