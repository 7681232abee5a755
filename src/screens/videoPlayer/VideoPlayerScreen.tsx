import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Spinner, StatusPanel } from '../../components/kit';
import { Theatre, TheatreHeader } from '../../components/media/Theatre';
import { usePlayableUri } from '../../features/media/context';
import type { LocalMedia } from '../../features/media/localMedia';
import { useMusic } from '../../features/music/context';
import { useNotices } from '../../features/notices/context';
import { useCast } from '../../features/session/useCast';
import { useHasWifi } from '../../features/wifi/context';
import type { StackRoutes } from '../../shared/routes';
import { layout } from '../../theme/layout';

export function VideoPlayerScreen() {
  const { media } = useRoute<RouteProp<StackRoutes, 'VideoPlayer'>>().params;
  const { data: uri, isError } = usePlayableUri(media.refId);
  const { phone } = useMusic();
  useEffect(() => phone.pause(), [phone]);

  return (
    <Theatre>
      {uri ? (
        <Screening key={uri} media={media} uri={uri} />
      ) : (
        <>
          <TheatreHeader title={media.file.title} />
          <View style={[layout.fill, layout.centered]}>{isError ? <Unplayable /> : <Spinner size="large" />}</View>
        </>
      )}
    </Theatre>
  );
}

function Screening({ media, uri }: { media: LocalMedia; uri: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const notices = useNotices();
  const cast = useCast();
  const hasWifi = useHasWifi();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStarted = useRef(false);

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);
  useEffect(() => {
    if (status !== 'readyToPlay' || hasStarted.current || !navigation.isFocused()) return;
    hasStarted.current = true;
    player.play();
  }, [navigation, player, status]);

  function carryOnOnTv() {
    const { currentTime, duration } = player;
    player.pause();
    notices.watch(cast({ media, startSec: currentTime < duration - 1 ? Math.floor(currentTime) : 0 }));
  }

  return (
    <>
      <TheatreHeader title={media.file.title}>
        <Button icon="tv" label={t('media.cast')} disabled={!hasWifi} onPress={carryOnOnTv} />
      </TheatreHeader>
      <View style={[layout.fill, { marginBottom: bottom }]}>
        {status === 'error' ? (
          <Unplayable />
        ) : (
          <VideoView player={player} contentFit="contain" nativeControls style={styles.video} />
        )}
      </View>
    </>
  );
}

function Unplayable() {
  const { t } = useTranslation();
  return (
    <StatusPanel
      tone="problem"
      icon="film-outline"
      title={t('media.unplayable.title')}
      message={t('media.unplayable.message')}
    />
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
