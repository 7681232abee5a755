import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, SegmentedChoice, StatusPanel } from '../../components/kit';
import { Theatre, TheatreHeader } from '../../components/media/Theatre';
import { TvTrouble } from '../../components/media/TvTrouble';
import { useMedia } from '../../features/media/context';
import { useNotices } from '../../features/notices/context';
import { detailsOf } from '../../features/queue/item';
import { useCastSession, useSession } from '../../features/session/context';
import { isCasting, type Session } from '../../features/session/state';
import { useCast } from '../../features/session/useCast';
import { usePreference, usePreferences } from '../../features/settings/context';
import { useHasWifi } from '../../features/wifi/context';
import { joinDetails } from '../../i18n/format';
import type { StackRoutes } from '../../shared/routes';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { sizes, space } from '../../theme/tokens';
import { PhotoPager } from './PhotoPager';
import { usePhotos } from './usePhotos';
import { useSlideshow } from './useSlideshow';

const intervals = [3, 5, 10] as const;

/** The TV follows the swipe for as long as a photo is on it, or has just failed to get there. */
function followingTv(session: Session) {
  const { cast, tv, state, failure } = session;
  const hasPhoto = cast && detailsOf(cast.item).kind === 'photo' && (isCasting(session) || failure?.step === 'load');
  return hasPhoto && tv ? { name: tv.name, state, errorCode: session.errorCode } : null;
}

export function PhotoViewerScreen() {
  const { params } = useRoute<RouteProp<StackRoutes, 'PhotoViewer'>>();
  return (
    <Theatre>
      <Viewer key={params.refId} {...params} />
    </Theatre>
  );
}

function Viewer(params: StackRoutes['PhotoViewer']) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { castRequest } = useMedia();
  const notices = useNotices();
  const session = useCastSession();
  const cast = useCast();
  const hasWifi = useHasWifi();
  const tv = useSession(followingTv);
  const { photos, index, hasMore, goTo } = usePhotos(params);
  const photo = photos[index];
  const [showsControls, setShowsControls] = useState(true);
  const isOnTv = tv?.state === 'playing' || tv?.state === 'paused';

  function show(target: number) {
    const shown = goTo(target);
    if (shown && tv) session.cast(castRequest(shown, photos));
  }

  // One damaged photo does not end the show.
  const waitsForTv = !!tv && !isOnTv && tv.errorCode !== 'fileUnavailable';
  const slideshow = useSlideshow(photo?.refId, waitsForTv, () => show((index + 1) % photos.length));

  if (!photo) {
    return (
      <>
        <TheatreHeader title={t('media.photo.title')} />
        <StatusPanel icon="image-outline" title={t('media.viewer.gone')} />
      </>
    );
  }

  const place = t(hasMore ? 'media.viewer.placeAmongMore' : 'media.viewer.place', {
    place: index + 1,
    total: photos.length,
  });
  const castPhoto = () => notices.watch(cast(castRequest(photo, photos), { stayHere: true }));

  return (
    <>
      <PhotoPager
        photos={photos}
        index={index}
        onTurn={(by) => show(index + by)}
        onTap={() => setShowsControls(!showsControls)}
        onZoom={slideshow.stop}
      />
      {(showsControls || tv?.state === 'error') && (
        <>
          <TheatreHeader
            title={photo.file.title}
            subtitle={joinDetails(place, tv && (isOnTv ? tv.name : t(`tv.state.${tv.state}`)))}
            style={styles.bar}
          >
            {tv ? (
              <Button
                tone="soft"
                icon="stop"
                label={t('transport.stop')}
                spokenLabel={t('media.viewer.stopCasting')}
                onPress={tv.state === 'error' ? session.dismissFailure : session.stop}
              />
            ) : (
              <Button icon="tv" label={t('media.cast')} disabled={!hasWifi} onPress={castPhoto} />
            )}
          </TheatreHeader>
          <View style={[styles.bar, styles.footer, { paddingBottom: bottom + space.md }]}>
            <View style={[layout.column, styles.controls]}>
              {tv && <TvTrouble />}
              <View style={layout.row}>
                <IconButton
                  icon="arrow-back"
                  label={t('media.viewer.previous')}
                  disabled={index === 0}
                  onPress={() => show(index - 1)}
                />
                <IconButton
                  tone={slideshow.isOn ? 'primary' : 'quiet'}
                  icon={slideshow.isOn ? 'pause' : 'play'}
                  label={t(slideshow.isOn ? 'media.viewer.pauseSlideshow' : 'media.viewer.startSlideshow')}
                  disabled={photos.length < 2}
                  onPress={slideshow.toggle}
                />
                <IntervalChoice />
                <IconButton
                  icon="arrow-forward"
                  label={t('media.viewer.next')}
                  disabled={index === photos.length - 1}
                  onPress={() => show(index + 1)}
                />
              </View>
            </View>
          </View>
        </>
      )}
    </>
  );
}

function IntervalChoice() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const notices = useNotices();
  return (
    <View style={layout.fill}>
      <SegmentedChoice
        label={t('media.viewer.interval')}
        options={intervals.map((value) => ({ value, label: t('media.viewer.seconds', { seconds: value }) }))}
        value={usePreference('slideshowSec')}
        onChange={(slideshowSec) => notices.watch(preferences.change({ slideshowSec }))}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.canvas },
  footer: { marginTop: 'auto', paddingTop: space.md },
  controls: { maxWidth: sizes.dialog + 2 * space.gutter, gap: space.md, paddingHorizontal: space.sm },
}));
