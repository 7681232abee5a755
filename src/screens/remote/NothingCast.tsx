import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Spinner, StatusPanel } from '../../components/kit';
import { useWaitingItems } from '../../features/queue/context';
import { useCastSession, useSession } from '../../features/session/context';
import { useHasWifi } from '../../features/wifi/context';

export function NothingCast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useCastSession();
  const { connection, tv } = useSession(({ connection, tv }) => ({ connection, tv: tv?.name }));
  const hasQueue = useWaitingItems().length > 0;
  const disabled = !useHasWifi();

  if (connection === 'none' || tv === undefined) {
    return (
      <StatusPanel
        icon="tv-outline"
        title={t('remote.noTv.title')}
        message={t('remote.noTv.message')}
        action={{ label: t('remote.noTv.action'), disabled, onPress: () => navigation.navigate('DevicePicker') }}
      />
    );
  }
  if (connection === 'connecting') {
    return (
      <StatusPanel
        icon="tv-outline"
        title={t('remote.connecting', { tv })}
        secondaryAction={{ label: t('common.cancel'), onPress: session.disconnect }}
      >
        <Spinner />
      </StatusPanel>
    );
  }
  return (
    <StatusPanel
      icon="tv"
      title={t('remote.ready.title')}
      message={t('remote.ready.message', { tv })}
      action={
        hasQueue
          ? { label: t('remote.ready.playQueue'), icon: 'play', disabled, onPress: session.play }
          : { label: t('remote.ready.browse'), onPress: () => navigation.navigate('Home', { screen: 'Browser' }) }
      }
    />
  );
}
