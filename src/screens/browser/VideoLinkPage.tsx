import { useTranslation } from 'react-i18next';
import { StatusPanel } from '../../components/kit';
import { siteName } from '../../features/browser/address';
import { usePage } from '../../features/browser/context';
import { FloatingNotes } from './FloatingNotes';

/** Stands where a page would, for an address that is a video itself. */
export function VideoLinkPage() {
  const { t } = useTranslation();
  const url = usePage((page) => page.url);
  return (
    <>
      <StatusPanel
        icon="film"
        title={t('browser.link.title')}
        message={t('browser.link.message', { site: siteName(url) })}
      />
      <FloatingNotes />
    </>
  );
}
