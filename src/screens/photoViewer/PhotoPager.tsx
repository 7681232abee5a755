import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { StatusPanel } from '../../components/kit';
import { useDocuments } from '../../features/files/context';
import type { LocalMedia } from '../../features/media/localMedia';
import { layout } from '../../theme/layout';
import { usePagerGestures, type Paging } from './usePagerGestures';

/** Draws only the current photo and its two neighbours, however many there are. */
export function PhotoPager({ photos, ...paging }: Omit<Paging, 'count'> & { photos: readonly LocalMedia[] }) {
  const { index } = paging;
  const frame = useWindowDimensions();
  const currentId = photos[index]?.refId ?? '';
  const [aspects, setAspects] = useState<Record<string, number>>({});
  const [zoomedId, setZoomedId] = useState<string>();

  function onZoom() {
    setZoomedId(currentId);
    paging.onZoom();
  }

  const { gesture, ...motion } = usePagerGestures(
    { ...paging, onZoom, count: photos.length },
    frame,
    aspects[currentId],
  );
  const first = Math.max(0, index - 1);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.frame]}>
        {photos.slice(first, index + 2).map((photo, offset) => (
          <Slide
            key={photo.refId}
            {...motion}
            place={first + offset}
            width={frame.width}
            isCurrent={photo.refId === currentId}
          >
            <Photo
              photo={photo}
              isZoomed={photo.refId === zoomedId}
              onAspect={(aspect) => setAspects((known) => ({ ...known, [photo.refId]: aspect }))}
            />
          </Slide>
        ))}
      </View>
    </GestureDetector>
  );
}

interface SlideProps extends Omit<ReturnType<typeof usePagerGestures>, 'gesture'> {
  place: number;
  width: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Slide({ position, zoom, place, width, isCurrent, children }: SlideProps) {
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : { scale: 1, x: 0, y: 0 };
    return { transform: [{ translateX: (place - position.get()) * width + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, styles.slide, placed]}>
      {children}
    </Animated.View>
  );
}

function Photo({
  photo,
  isZoomed,
  onAspect,
}: {
  photo: LocalMedia;
  isZoomed: boolean;
  onAspect(aspect: number): void;
}) {
  const { t } = useTranslation();
  const documents = useDocuments();
  const [hasFailed, setFailed] = useState(false);
  const file = documents.get(photo.refId);
  const uri = file ? documents.playableUriOf(file) : photo.file.artworkUri;

  if (hasFailed || !uri) {
    return (
      <StatusPanel
        icon="image-outline"
        title={t('media.viewer.unreadable.title')}
        message={t('media.viewer.unreadable.message')}
      />
    );
  }
  return (
    <>
      <Image
        source={{ uri }}
        contentFit="contain"
        accessible
        accessibilityLabel={photo.file.title}
        onLoad={({ source }) => source.height > 0 && onAspect(source.width / source.height)}
        onError={() => setFailed(true)}
        style={layout.fill}
      />
      {isZoomed && <Image source={{ uri }} contentFit="contain" accessibilityLabel="" style={styles.sharper} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  slide: { pointerEvents: 'none' },
  // A picture is decoded at its view's size. Twice that is sharp under a zoom, where the whole photo may not fit in memory.
  sharper: {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
