import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { readAddress } from '../../features/browser/address';
import { useBrowser } from '../../features/browser/context';
import { useNotices } from '../../features/notices/context';

export function useAddressActions() {
  const { t } = useTranslation();
  const browser = useBrowser();
  const notices = useNotices();

  function goTo(text: string) {
    const destination = readAddress(text);
    if ('url' in destination) browser.open(destination.url);
    if (destination.kind === 'tooLong') notices.show({ tone: 'problem', message: t('browser.address.tooLong') });
  }

  async function pasteAndGo() {
    const text = await Clipboard.getStringAsync().catch(() => '');
    if (text.trim()) goTo(text);
    else notices.show({ message: t('browser.address.nothingToPaste') });
  }

  async function copy(url: string) {
    if (await Clipboard.setStringAsync(url)) notices.show({ message: t('browser.address.copied') });
  }

  return { goTo, pasteAndGo: () => notices.watch(pasteAndGo()), copy: (url: string) => notices.watch(copy(url)) };
}
