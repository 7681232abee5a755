import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ContinueWatchingShelf } from '../../components/history/ContinueWatchingShelf';
import { Button, Card, Group, IconButton, IconWell, SectionHeading, Text } from '../../components/kit';
import { useBrowser, useRecentSites } from '../../features/browser/context';
import { useHistoryEntries } from '../../features/history/context';
import { useNotices } from '../../features/notices/context';
import { usePlatform } from '../../features/platform/context';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { SiteRow } from './SiteRow';
import { useAddressActions } from './useAddressActions';

export function StartPage() {
  const { t } = useTranslation();
  const { pasteAndGo } = useAddressActions();
  const hasCastBefore = useHistoryEntries().length > 0;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Button tone="soft" icon="clipboard-outline" label={t('browser.address.pasteAndGo')} onPress={pasteAndGo} />
      <ContinueWatchingShelf />
      <View style={styles.sections}>
        <Bookmarks />
        <RecentSiteList />
        {!hasCastBefore && <HowItWorks />}
      </View>
    </ScrollView>
  );
}

function Bookmarks() {
  const { t } = useTranslation();
  const { bookmarks } = usePlatform();
  if (bookmarks.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={t('browser.start.bookmarks')} />
      <Group>
        {bookmarks.map((site) => (
          <SiteRow key={site.url} site={site} isBookmark />
        ))}
      </Group>
    </View>
  );
}

function RecentSiteList() {
  const { t } = useTranslation();
  const { recentSites } = useBrowser();
  const notices = useNotices();
  const sites = useRecentSites();
  if (sites.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={t('browser.start.recentSites')} />
      <Group>
        {sites.map((site) => (
          <SiteRow
            key={site.id}
            site={site}
            trailing={
              <IconButton
                icon="close"
                iconSize={18}
                tone="muted"
                label={t('browser.start.forget', { site: site.id })}
                onPress={() => notices.watch(recentSites.remove([site.id]))}
                style={styles.forget}
              />
            }
          />
        ))}
      </Group>
    </View>
  );
}

const steps = [
  ['open', 'globe-outline'],
  ['find', 'film'],
  ['watch', 'tv'],
] as const;

function HowItWorks() {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeading title={t('browser.start.welcome')} />
      <Card style={styles.steps}>
        {steps.map(([step, icon]) => (
          <View key={step} accessible style={[layout.row, styles.step]}>
            <IconWell name={icon} />
            <View style={layout.fill}>
              <Text variant="strong">{t(`browser.start.steps.${step}.title`)}</Text>
              <Text variant="caption" color="inkMuted">
                {t(`browser.start.steps.${step}.detail`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingTop: space.sm, paddingBottom: space.xl, paddingHorizontal: space.gutter },
  sections: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.md },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  forget: { marginRight: -space.sm },
  steps: { gap: space.lg },
  step: { gap: space.md },
});
