import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClearHistory } from '../../components/history/useClearHistory';
import { Group, GroupHeading, IconWell, Row, SwitchRow } from '../../components/kit';
import { TabPage } from '../../components/Page';
import { useRecentSites } from '../../features/browser/context';
import { useHistory } from '../../features/history/context';
import { useSetting } from '../../features/settings/context';
import { space } from '../../theme/tokens';
import { StorageCard } from './StorageCard';
import { ThemeChoice } from './ThemeChoice';

const iconSize = 40;

export function SettingsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [autoConnect, setAutoConnect] = useSetting('autoConnect');

  return (
    <TabPage title={t('settings.title')}>
      <View style={styles.sections}>
        <GroupHeading title={t('settings.theme.title')} />
        <ThemeChoice />
        <GroupHeading title={t('settings.casting')} />
        <Group>
          <SwitchRow
            title={t('settings.autoConnect.title')}
            subtitle={t('settings.autoConnect.message')}
            leading={<IconWell name="tv" size={iconSize} />}
            value={autoConnect}
            onChange={setAutoConnect}
          />
          <ClearHistoryRow />
        </Group>
        <GroupHeading title={t('settings.storage.title')} />
        <StorageCard />
      </View>
      <Group>
        <Row
          title={t('settings.about.row')}
          subtitle={t('settings.about.hint')}
          leading={<IconWell name="information-circle" size={iconSize} />}
          mark="chevron"
          onPress={() => navigation.navigate('About')}
        />
      </Group>
    </TabPage>
  );
}

function ClearHistoryRow() {
  const { t } = useTranslation();
  const clear = useClearHistory();
  const history = useHistory();
  const count = useSyncExternalStore(history.subscribe, () => history.all().length);
  const isEmpty = useRecentSites().length + count === 0;

  return (
    <Row
      title={t('settings.clearHistory.title')}
      titleColor={isEmpty ? 'ink' : 'danger'}
      subtitle={isEmpty ? t('settings.clearHistory.empty') : t('settings.clearHistory.holds', { count })}
      leading={<IconWell name="trash" size={iconSize} color="danger" fill="dangerSoft" />}
      disabled={isEmpty}
      onPress={clear}
    />
  );
}

const styles = StyleSheet.create({ sections: { marginTop: -space.lg } });
