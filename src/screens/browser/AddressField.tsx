import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { IconButton, SearchField, Text, type IconName } from '../../components/kit';
import { siteName } from '../../features/browser/address';
import { useBrowser, useBrowserState, usePage } from '../../features/browser/context';
import { START_PAGE, type PageState } from '../../features/browser/visit';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';
import { useAddressActions } from './useAddressActions';

const iconFor = ({ url, problem }: PageState): IconName =>
  url.startsWith('https:') && !problem ? 'lock-closed' : 'globe-outline';

export function AddressField() {
  const { t } = useTranslation();
  const browser = useBrowser();
  const { goTo } = useAddressActions();
  const draft = useBrowserState((state) => state.draft);
  const { url, icon } = usePage((page) => ({ url: page.url, icon: iconFor(page) }));
  const isTyping = draft !== null;

  useEffect(() => (isTyping ? () => Keyboard.dismiss() : undefined), [isTyping]);

  return (
    <SearchField
      label={t('browser.address.label')}
      placeholder={t('browser.address.placeholder')}
      value={draft ?? url}
      inputMode="search"
      enterKeyHint="go"
      autoComplete="off"
      spellCheck={false}
      selectTextOnFocus
      onFocus={() => browser.setDraft(draft ?? url)}
      onChangeText={browser.setDraft}
      onSubmitEditing={({ nativeEvent }) => goTo(nativeEvent.text)}
      style={layout.fill}
      {...(!isTyping && url !== START_PAGE && { icon, trailing: <SiteAndReload url={url} /> })}
    />
  );
}

/** The site's name lies over the whole address, which is then already there to be selected on a tap. */
function SiteAndReload({ url }: { url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const browser = useBrowser();
  const stop = useBrowserState(({ visit }) => visit.stop);
  const isLoading = usePage(({ loading }) => loading);
  return (
    <>
      <View aria-hidden style={styles.site}>
        <Text numberOfLines={1} ellipsizeMode="head">
          {siteName(url)}
        </Text>
      </View>
      <IconButton
        icon={isLoading ? 'close' : 'refresh'}
        iconSize={18}
        tone="muted"
        label={t(isLoading ? 'browser.stop' : 'browser.reload')}
        onPress={isLoading ? stop : browser.reload}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  site: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 36,
    right: sizes.touch,
    justifyContent: 'center',
    backgroundColor: colors.well,
    pointerEvents: 'none',
  },
}));
