import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Button, IconButton } from '../../components/kit';
import { useBrowser, useBrowserState, usePage } from '../../features/browser/context';
import { themedStyles } from '../../theme/context';
import { useBreakpoints } from '../../theme/layout';
import { motionMs, space } from '../../theme/tokens';
import { AddressField } from './AddressField';

export function Toolbar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const browser = useBrowser();
  const isTyping = useBrowserState(({ draft }) => draft !== null);
  const isLoading = usePage(({ loading }) => loading);

  return (
    <View style={[styles.toolbar, isTyping && styles.whileTyping]}>
      {!isTyping && <BackAndForward />}
      <AddressField />
      {isTyping ? (
        <Button tone="link" label={t('common.cancel')} onPress={() => browser.setDraft(null)} />
      ) : (
        <IconButton
          icon="time-outline"
          iconSize={24}
          label={t('history.title')}
          onPress={() => navigation.navigate('History')}
        />
      )}
      {isLoading && !isTyping && <LoadingLine />}
    </View>
  );
}

function BackAndForward() {
  const { t } = useTranslation();
  const browser = useBrowser();
  const { isNarrow } = useBreakpoints();
  const [hasEarlier, hasLater] = useBrowserState(({ behind, ahead }) => [behind.length > 0, ahead.length > 0]);
  const [canGoBack, canGoForward] = usePage((page) => [page.canGoBack || hasEarlier, page.canGoForward || hasLater]);
  return (
    <>
      <IconButton icon="chevron-back" label={t('browser.back')} disabled={!canGoBack} onPress={browser.goBack} />
      {(canGoForward || !isNarrow) && (
        <IconButton
          icon="chevron-forward"
          label={t('browser.forward')}
          disabled={!canGoForward}
          onPress={browser.goForward}
        />
      )}
    </>
  );
}

function LoadingLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = usePage(({ progress }) => Math.max(8, Math.round(progress * 100)));
  const growing = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, { duration: motionMs }) }));
  return (
    <View
      role="progressbar"
      aria-label={t('browser.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.rail}
    >
      <Animated.View style={[styles.line, growing]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, paddingBottom: space.sm },
  whileTyping: { gap: space.md, paddingHorizontal: space.gutter },
  rail: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  line: { height: 2, backgroundColor: colors.accent },
}));
