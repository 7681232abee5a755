import { useTranslation } from 'react-i18next';
import { useHasWifi } from '../../features/wifi/context';
import { Banner } from '../kit';

export function NoWifiBanner() {
  const { t } = useTranslation();
  if (useHasWifi()) return null;
  return <Banner icon="wifi-outline" title={t('tv.noWifi.title')} message={t('tv.noWifi.message')} />;
}
