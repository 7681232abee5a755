import { useTranslation } from 'react-i18next';
import { NoWifiBanner } from '../../components/casting/NoWifiBanner';
import { ContinueWatchingShelf } from '../../components/history/ContinueWatchingShelf';
import { TabPage } from '../../components/Page';
import { TileGrid } from './TileGrid';
import { tiles } from './tiles';
import { TvInvitation } from './TvInvitation';
import { WebsiteHero } from './WebsiteHero';

export function CastScreen() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('castTab.title')} wide>
      <NoWifiBanner />
      <WebsiteHero />
      <TileGrid tiles={tiles} />
      <TvInvitation />
      <ContinueWatchingShelf />
    </TabPage>
  );
}
