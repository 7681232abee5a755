import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoWifiBanner } from '../../components/casting/NoWifiBanner';
import { Banner, Button, StatusPanel } from '../../components/kit';
import { PermissionPanel } from '../../components/PermissionPanel';
import { useDocuments } from '../../features/files/context';
import { useNotices } from '../../features/notices/context';
import { usePlatform } from '../../features/platform/context';
import { space } from '../../theme/tokens';
import type { MediaList } from './useMediaList';

const icons = { video: 'film-outline', audio: 'musical-notes-outline', photo: 'images-outline' } as const;

/** Says what is missing from the list, and why. */
export function ListBanners({ list: { kind, access, library, documents, documentsStatus } }: { list: MediaList }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const notices = useNotices();
  const { load } = useDocuments();
  const failure = (title: string, onPress: () => void) => (
    <Banner tone="problem" icon="alert-circle" title={title} action={{ label: t('common.retry'), onPress }} />
  );

  return (
    <View style={styles.banners}>
      <NoWifiBanner />
      {documentsStatus === 'failed' && failure(t('media.documentsFailed'), () => void load().catch(noop))}
      {library.hasFailed && failure(t('media.libraryFailed'), library.retry)}
      {access === 'denied' && documents.length > 0 && (
        <Banner
          icon="lock-closed-outline"
          title={t(`media.${kind}.denied.title`)}
          message={t(`media.${kind}.denied.message`)}
          action={{
            label: t('common.openSettings'),
            onPress: () => notices.watch(platform.permissions.openSettings()),
          }}
        />
      )}
      {access === 'limited' && <LimitedBanner title={t(`media.${kind}.limited`)} onChosen={library.retry} />}
    </View>
  );
}

function LimitedBanner({ title, onChosen }: { title: string; onChosen(): void }) {
  const { t } = useTranslation();
  const { library, permissions } = usePlatform();
  const notices = useNotices();
  return (
    <Banner icon="lock-open-outline" title={title}>
      <View style={styles.choices}>
        <Button
          tone="link"
          label={t('media.chooseMore')}
          onPress={() => notices.watch(library.chooseShared().then(onChosen))}
        />
        <Button
          tone="link"
          label={t('common.openSettings')}
          onPress={() => notices.watch(permissions.openSettings())}
        />
      </View>
    </Banner>
  );
}

export function NothingListed({ list: { kind, access, hasLibrary, library, documentsStatus } }: { list: MediaList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const icon = icons[kind];

  if (library.hasFailed || documentsStatus === 'failed') return null;
  if (access === 'denied') {
    return (
      <PermissionPanel
        icon={icon}
        title={t(`media.${kind}.denied.title`)}
        message={t(`media.${kind}.denied.message`)}
      />
    );
  }
  return (
    <StatusPanel
      icon={icon}
      title={t(`media.${kind}.empty.title`)}
      message={hasLibrary ? t(`media.${kind}.empty.message`) : t('media.noMusicLibrary')}
      action={{
        label: t('media.addFiles'),
        onPress: () => navigation.navigate('Home', { screen: 'Files' }, { pop: true }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.sm },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    marginLeft: 32,
    marginTop: -space.lg,
    marginBottom: -space.md,
  },
});
