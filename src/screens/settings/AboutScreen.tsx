import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import mark from '../../../assets/icon.png';
import { Group, GroupHeading, IconWell, Row, Text } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';

const privacyTopics = [
  { topic: 'collecting', icon: 'shield-checkmark' },
  { topic: 'keeping', icon: 'phone-portrait' },
  { topic: 'browsing', icon: 'compass' },
  { topic: 'casting', icon: 'tv' },
  { topic: 'transfer', icon: 'wifi' },
  { topic: 'permissions', icon: 'hand-left' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StackPage title={t('settings.about.title')}>
      <View style={styles.identity}>
        <Image source={mark} accessibilityLabel="" style={styles.mark} />
        <Text variant="display">{t('settings.about.name')}</Text>
        <Text color="inkMuted" centered>
          {t('settings.about.tagline')}
        </Text>
        <Text variant="label" color="inkMuted" selectable>
          {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
      <View>
        <GroupHeading title={t('settings.privacy.title')} />
        <Group>
          {privacyTopics.map(({ topic, icon }) => (
            <View key={topic} style={styles.topic}>
              <IconWell name={icon} size={40} />
              <View style={layout.fill}>
                <Text variant="strong">{t(`settings.privacy.${topic}.title`)}</Text>
                <Text variant="note" color="inkMuted">
                  {t(`settings.privacy.${topic}.text`)}
                </Text>
              </View>
            </View>
          ))}
        </Group>
      </View>
      <Group>
        <Row
          title={t('settings.credits.title')}
          subtitle={t('settings.credits.hint')}
          leading={<IconWell name="heart" size={40} />}
          mark="chevron"
          onPress={() => navigation.navigate('Credits')}
        />
      </Group>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.xs },
  mark: { width: 96, height: 96, marginBottom: space.sm, borderRadius: radius.xl },
  topic: { flexDirection: 'row', gap: space.md, padding: space.md },
});
