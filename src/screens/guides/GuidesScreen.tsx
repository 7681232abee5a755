import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupHeading, Row, Tappable, Text } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { guideNames, type GuideName } from '../../features/guides/guides';
import { themedStyles } from '../../theme/context';
import { layout, useBreakpoints } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { Illustration } from './art/Illustration';
import { TvMakes } from './TvMakes';

export function GuidesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useBreakpoints();
  return (
    <StackPage title={t('guides.title')}>
      <View style={[styles.cards, isTablet && styles.sideBySide]}>
        {guideNames.map((guide) => (
          <GuideCard key={guide} guide={guide} sharesRow={isTablet} />
        ))}
      </View>
      <View>
        <GroupHeading title={t('guides.yourTv')} />
        <TvMakes />
      </View>
      <Text variant="caption" color="inkMuted" centered>
        {t('guides.namesVary')}
      </Text>
    </StackPage>
  );
}

function GuideCard({ guide, sharesRow }: { guide: GuideName; sharesRow: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('Guide', { guide })} style={[styles.card, sharesRow && layout.fill]}>
      <Illustration of={guide} style={styles.cover} />
      <Row title={t(`guides.${guide}.title`)} subtitle={t(`guides.${guide}.summary`)} mark="chevron" />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  cards: { gap: space.md },
  cover: { height: 148 },
  sideBySide: { flexDirection: 'row' },
  card: {
    justifyContent: 'flex-start',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
