import { useFocusEffect, useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, KeyboardAvoidingView, Platform, View } from 'react-native';
import { TabPage } from '../../components/Page';
import { useBrowser, useBrowserState } from '../../features/browser/context';
import type { TabRoutes } from '../../shared/routes';
import { layout } from '../../theme/layout';
import { AddressSuggestions } from './AddressSuggestions';
import { Covered } from './Covered';
import { RenewalBanner } from './RenewalBanner';
import { StartPage } from './StartPage';
import { Toolbar } from './Toolbar';
import { VideoLinkPage } from './VideoLinkPage';
import { VideosFoundSheet } from './VideosFoundSheet';
import { WebPage } from './WebPage';

const contents = { start: StartPage, link: VideoLinkPage, page: WebPage };

export function BrowserScreen() {
  const { t } = useTranslation();
  const { kind, visitKey, isTyping } = useBrowserState(({ visit, visitKey, draft }) => ({
    kind: visit.kind,
    visitKey,
    isTyping: draft !== null,
  }));
  const Content = contents[kind];
  useRequestedPage();
  useSystemBackButton();

  return (
    // Android draws edge to edge, and would leave suggestions and a page's own fields under the keyboard.
    <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" style={layout.fill}>
      <TabPage hidesHeaderWhenFlat title={t('browser.title')} scrolls={false}>
        <Toolbar />
        <Covered by={isTyping && <AddressSuggestions />}>
          <RenewalBanner />
          <View style={layout.fill}>
            <Content key={visitKey} />
          </View>
        </Covered>
        <VideosFoundSheet />
      </TabPage>
    </KeyboardAvoidingView>
  );
}

/** Opens the page that another screen asked for, and forgets the request so that it can be made again. */
function useRequestedPage() {
  const browser = useBrowser();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Browser'>>();
  const url = useRoute<RouteProp<TabRoutes, 'Browser'>>().params?.url;
  useEffect(() => {
    if (!url) return;
    browser.show(url);
    navigation.setParams({ url: undefined });
  }, [browser, navigation, url]);
}

function useSystemBackButton() {
  const browser = useBrowser();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', browser.goBack);
      return () => listener.remove();
    }, [browser]),
  );
}
