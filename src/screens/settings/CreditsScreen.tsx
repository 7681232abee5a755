import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { GroupItem, Row, Text } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { useNotices } from '../../features/notices/context';
import { usePlatform } from '../../features/platform/context';
import { credits } from '../../features/settings/credits';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

export function CreditsScreen() {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const notices = useNotices();

  return (
    <StackPage title={t('settings.credits.title')} scrolls={false}>
      <FlatList
        data={credits}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[layout.column, styles.spaced]}
        ListHeaderComponent={
          <Text variant="note" color="inkMuted" style={styles.spaced}>
            {t('settings.credits.intro')}
          </Text>
        }
        renderItem={({ item: { name, licence, url }, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === credits.length - 1}>
            <Row
              role="link"
              title={name}
              subtitle={licence}
              mark="chevron"
              onPress={() => notices.watch(system.openInOtherApp(url))}
            />
          </GroupItem>
        )}
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.lg } });
