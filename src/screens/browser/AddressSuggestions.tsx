import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useTranslation } from 'react-i18next';
import { Group, IconWell, Row, type IconName } from '../../components/kit';
import { readAddress, shortAddress } from '../../features/browser/address';
import { useBrowser, useBrowserState, usePage, useRecentSites } from '../../features/browser/context';
import { searchPages } from '../../features/browser/searchPages';
import { START_PAGE } from '../../features/browser/visit';
import { useHistoryEntries } from '../../features/history/context';
import { usePlatform } from '../../features/platform/context';
import { SiteRow } from './SiteRow';
import { useAddressActions } from './useAddressActions';

const MOST_PAGES = 8;

/** What the address bar offers while it has the keyboard. All of it comes from this phone. */
export function AddressSuggestions() {
  const url = usePage((page) => page.url);
  const typed = useBrowserState(({ draft }) => (draft === url ? '' : (draft ?? '').trim()));
  return (
    <>
      {typed ? <TypedDestination typed={typed} /> : <Shortcuts url={url} />}
      <KnownPages typed={typed} except={url} />
    </>
  );
}

function Suggestion({ icon, ...row }: { icon: IconName; title: string; subtitle?: string; onPress(): void }) {
  return <Row {...row} titleLines={1} leading={<IconWell name={icon} />} />;
}

function TypedDestination({ typed }: { typed: string }) {
  const { t } = useTranslation();
  const browser = useBrowser();
  const destination = readAddress(typed);
  if (!('url' in destination)) return null;
  const open = () => browser.open(destination.url);
  return (
    <Group>
      {destination.kind === 'page' ? (
        <Suggestion
          icon="arrow-forward"
          title={t('browser.address.goTo', { address: shortAddress(destination.url) })}
          onPress={open}
        />
      ) : (
        <Suggestion
          icon="search"
          title={t('browser.address.searchFor', { words: typed })}
          subtitle={t('browser.address.searchEngine')}
          onPress={open}
        />
      )}
    </Group>
  );
}

function Shortcuts({ url }: { url: string }) {
  const { t } = useTranslation();
  const browser = useBrowser();
  const { pasteAndGo, copy } = useAddressActions();

  function copyAddress() {
    browser.setDraft(null);
    copy(url);
  }

  return (
    <Group>
      <Suggestion icon="clipboard" title={t('browser.address.pasteAndGo')} onPress={pasteAndGo} />
      {url !== START_PAGE && <Suggestion icon="copy" title={t('browser.address.copy')} onPress={copyAddress} />}
      {url !== START_PAGE && (
        <Suggestion icon="home" title={t('browser.start.title')} onPress={browser.showStartPage} />
      )}
    </Group>
  );
}

function KnownPages({ typed, except }: { typed: string; except: string }) {
  const { bookmarks } = usePlatform();
  const sites = searchPages([...bookmarks, ...useRecentSites()], typed);
  const watched = searchPages(useHistoryEntries(), typed).map(({ title, pageUrl }) => ({ title, url: pageUrl }));
  const pages = uniqBy([...sites, ...(typed ? watched : [])], ({ url }) => url).filter(({ url }) => url !== except);
  return (
    <Group>
      {pages.slice(0, MOST_PAGES).map((page) => (
        <SiteRow key={page.url} site={page} isBookmark={bookmarks.includes(page)} />
      ))}
    </Group>
  );
}
