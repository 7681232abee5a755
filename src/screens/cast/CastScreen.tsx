import { useTranslation } from 'react-i18next';
import { TabPage } from '../../components/Page';
import { WebsiteHero } from './WebsiteHero';

export function CastScreen() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('castTab.title')} wide>
      <WebsiteHero />
    </TabPage>
  );
}
