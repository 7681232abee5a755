import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../features/history/context';
import type { WebHistoryEntry } from '../../features/history/entry';
import { resumePoint } from '../../features/history/resume';
import { useNotices } from '../../features/notices/context';
import { useAddToQueue } from '../../features/queue/context';
import { castableVideo } from '../../features/queue/item';
import { useCast } from '../../features/session/useCast';
import { useHasWifi } from '../../features/wifi/context';
import { useDialogs } from '../dialogs/context';
import { castLabel } from './progress';

/** What a viewer can do with a History entry, wherever it shows. */
export function useEntryActions(entry: WebHistoryEntry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const history = useHistory();
  const notices = useNotices();
  const cast = useCast();
  const addToQueue = useAddToQueue();
  const hasWifi = useHasWifi();
  const [isConnecting, setConnecting] = useState(false);
  const media = () => castableVideo(entry, entry.id);

  function castFrom(startSec?: number) {
    if (isConnecting) return;
    setConnecting(true);
    notices.watch(cast({ media: media(), startSec }, { tryLastTv: true }).finally(() => setConnecting(false)));
  }

  const resume = () => castFrom();
  const openPage = () =>
    navigation.navigate('Home', { screen: 'Browser', params: { url: entry.pageUrl } }, { pop: true });

  function remove() {
    const latest = history.get(entry.id) ?? entry;
    const undo = { label: t('history.undo'), run: () => notices.watch(history.restore(latest)) };
    notices.watch(history.remove(entry.id).then(() => notices.show({ message: t('history.deleted'), action: undo })));
  }

  const openMenu = () =>
    dialogs.menu({
      title: entry.title,
      actions: [
        { label: castLabel(resumePoint(entry)), icon: 'play', disabled: !hasWifi, onPress: resume },
        resumePoint(entry) > 0 && {
          label: t('history.startOver'),
          icon: 'refresh',
          disabled: !hasWifi,
          onPress: () => castFrom(0),
        },
        { label: t('history.addToQueue'), icon: 'list', onPress: () => addToQueue([media()]) },
        { label: t('history.openPage'), icon: 'globe-outline', onPress: openPage },
        { label: t('common.delete'), icon: 'trash', destructive: true, onPress: remove },
      ],
    });

  return { resume, openMenu, remove, isConnecting };
}
