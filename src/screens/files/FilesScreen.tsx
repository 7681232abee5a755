import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner, StatusPanel } from '../../components/kit';
import { TabPage } from '../../components/Page';
import { useDocuments, useDocumentsStatus, useTree } from '../../features/files/context';
import type { FolderId } from '../../features/files/records';
import type { TabRoutes } from '../../shared/routes';
import { layout, useBreakpoints } from '../../theme/layout';
import { FolderView } from './FolderView';

export function FilesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Files'>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Files'>>();
  const { isNarrow } = useBreakpoints();
  const { load } = useDocuments();
  const status = useDocumentsStatus();
  const trail = useTree().trailTo(params?.folderId ?? null);
  const openFolder = useCallback((folderId: FolderId) => navigation.setParams({ folderId }), [navigation]);

  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && openFolder(null)),
    [navigation, openFolder],
  );

  return (
    <TabPage title={t(isNarrow ? 'files.tab' : 'files.title')} scrolls={status === 'failed'} hidesHeaderWhenFlat>
      {status === 'ready' && <FolderView key={trail.at(-1)?.id} trail={trail} onOpenFolder={openFolder} />}
      {status === 'loading' && (
        <View style={[layout.fill, layout.centered]}>
          <Spinner />
        </View>
      )}
      {status === 'failed' && (
        <StatusPanel
          icon="alert-circle-outline"
          tone="problem"
          title={t('common.storageFailed.title')}
          message={t('common.storageFailed.message')}
          action={{ label: t('common.retry'), onPress: () => void load().catch(noop) }}
        />
      )}
    </TabPage>
  );
}
