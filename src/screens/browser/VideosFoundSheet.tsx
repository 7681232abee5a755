import { useIsFocused, useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array/partition';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoWifiBanner } from '../../components/casting/NoWifiBanner';
import { Banner, Button, GroupHeading, Sheet, Text } from '../../components/kit';
import { useBrowser, useBrowserState, useFindings, useVisit } from '../../features/browser/context';
import type { FoundVideo } from '../../features/detection/pageDetection';
import { useNotices } from '../../features/notices/context';
import type { CastRequest } from '../../features/session/lineup';
import { useCast } from '../../features/session/useCast';
import { FoundVideoItem } from './FoundVideoItem';

export function VideosFoundSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const browser = useBrowser();
  const visit = useVisit();
  const notices = useNotices();
  const cast = useCast();
  const isFocused = useIsFocused();
  const isOpen = useBrowserState(({ isSheetOpen }) => isSheetOpen);
  const { videos, uncastable } = useFindings();
  const [secondary, main] = partition(videos, ({ isSecondary }) => isSecondary);
  const isOnlyUncastable = uncastable !== null && main.length === 0;
  const title = isOnlyUncastable ? t('browser.uncastable.title') : t('browser.found.title', { count: videos.length });
  const close = () => browser.setSheetOpen(false);

  useEffect(() => (isOpen ? visit.wantDurations() : undefined), [isOpen, visit]);

  function closeAndCast(request: CastRequest) {
    close();
    notices.watch(cast(request));
  }

  function openMirroringGuide() {
    close();
    navigation.navigate('Guide', { guide: 'mirroring' });
  }

  const itemOf = (video: FoundVideo) => (
    <FoundVideoItem key={video.mediaUrl} video={video} foundWith={videos} onCast={closeAndCast} />
  );

  return (
    <Sheet isOpen={isOpen && isFocused} title={title} onClose={close}>
      {videos.length > 0 && <NoWifiBanner />}
      {main.map(itemOf)}
      {uncastable && <Uncastable reason={uncastable} isAlone={isOnlyUncastable} onMirror={openMirroringGuide} />}
      {main.length === 0 && !uncastable && (
        <Banner
          icon="play-circle-outline"
          title={t('browser.found.pressPlay')}
          message={t('browser.found.pressPlayWhy')}
        />
      )}
      {secondary.length > 0 && (
        <View>
          <GroupHeading title={t('browser.found.secondary')} />
          {secondary.map(itemOf)}
        </View>
      )}
    </Sheet>
  );
}

function Uncastable({ reason, isAlone, onMirror }: { reason: 'blob' | 'drm'; isAlone: boolean; onMirror(): void }) {
  const { t } = useTranslation();
  const mirror = { label: t('browser.uncastable.mirror'), onPress: onMirror };
  return isAlone ? (
    <>
      <Text color="inkMuted">{t(`browser.uncastable.${reason}`)}</Text>
      <Button tone="soft" icon="phone-portrait-outline" {...mirror} />
    </>
  ) : (
    <Banner
      icon="lock-closed-outline"
      title={t('browser.uncastable.title')}
      message={t(`browser.uncastable.oneMore.${reason}`)}
      action={mirror}
    />
  );
}
