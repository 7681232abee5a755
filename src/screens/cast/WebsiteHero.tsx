import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../../components/kit';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';

const rings = [
  { width: 60, height: 60, opacity: 0.14 },
  { width: 104, height: 104, opacity: 0.06 },
];

export function WebsiteHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('Home', { screen: 'Browser' })} style={[layout.row, styles.hero]}>
      <View style={styles.lines}>
        <Text variant="title" color="onAccent">
          {t('castTab.website.title')}
        </Text>
        <Text color="onAccent">{t('castTab.website.message')}</Text>
      </View>
      <View style={[layout.centered, styles.globe]}>
        {rings.map((ring) => (
          <View key={ring.width} style={[styles.ring, ring]} />
        ))}
        <Icon name="globe-outline" size={32} color="onAccent" />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    minHeight: 116,
    gap: space.xl,
    padding: 20,
    paddingRight: 28,
    borderRadius: radius.xl,
    backgroundColor: colors.accent,
    overflow: 'hidden',
  },
  lines: { flex: 1, gap: space.xs },
  globe: { width: 60, height: 60 },
  ring: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.onAccent },
}));
