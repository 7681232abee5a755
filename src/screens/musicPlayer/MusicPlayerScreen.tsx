import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Icon, IconButton, StatusPanel, Text } from '../../components/kit';
import { TvTrouble } from '../../components/media/TvTrouble';
import { useSession } from '../../features/session/context';
import { formatClock, joinDetails } from '../../i18n/format';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { sizes, space } from '../../theme/tokens';
import { Cover } from './Cover';
import { DeckControls, useTimeline } from './DeckControls';
import { OutputButton } from './OutputButton';
import { useDeck, type Deck } from './useDeck';

/** What the header, the title and the controls leave to the cover. */
const AROUND_COVER = 450;

export function MusicPlayerScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const deck = useDeck();

  return (
    <View style={styles.page}>
      <View style={[styles.band, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={[layout.row, styles.header]}>
          <IconButton icon="chevron-down" tone="quiet" label={t('media.player.close')} onPress={navigation.goBack} />
          <Text role="heading" variant="heading" centered maxFontSizeMultiplier={1.3} style={layout.fill}>
            {t('media.player.title')}
          </Text>
          <View style={styles.corner}>
            {deck?.tvName ? (
              <IconButton
                icon="options-outline"
                tone="quiet"
                label={t('media.player.remote')}
                onPress={() => navigation.navigate('Home', { screen: 'Remote' }, { pop: true })}
              />
            ) : null}
          </View>
        </View>
      </View>
      <ScrollView contentContainerStyle={[layout.column, styles.content, { paddingBottom: bottom + space.lg }]}>
        {deck ? (
          <>
            <Track deck={deck} />
            <DeckControls deck={deck} />
          </>
        ) : (
          <StatusPanel
            icon="musical-notes-outline"
            title={t('media.player.idle.title')}
            message={t('media.player.idle.message')}
            action={{
              label: t('media.player.idle.action'),
              onPress: () => navigation.navigate('Music', undefined, { pop: true }),
            }}
          />
        )}
      </ScrollView>
    </View>
  );
}

function Track({ deck }: { deck: Deck }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { track, tvName, isUnplayable } = deck;
  const tvFailed = useSession(({ failure }) => failure !== null) && tvName !== null;
  const durationSec = useTimeline(deck, 'durationSec');
  const coverSize = Math.min(width - 4 * space.xl, height - top - bottom - AROUND_COVER, sizes.dialog);

  return (
    <View style={styles.track}>
      {tvFailed && <TvTrouble />}
      {isUnplayable && (
        <Banner
          tone="problem"
          icon="alert-circle"
          title={t('media.unplayable.title')}
          message={t('media.unplayable.message')}
        />
      )}
      {!tvFailed && !isUnplayable && coverSize > sizes.touch && <Cover size={coverSize} />}
      <View style={styles.names}>
        <Text role="heading" aria-live="polite" variant="title" centered numberOfLines={2}>
          {track.file.title}
        </Text>
        <View style={[layout.row, styles.place]}>
          <Icon name={tvName ? 'tv' : 'phone-portrait-outline'} size={15} color="accent" />
          <Text variant="label" color="accent" numberOfLines={1} style={styles.placeName}>
            {joinDetails(tvName ?? t('media.player.thisPhone'), durationSec > 0 && formatClock(durationSec))}
          </Text>
        </View>
      </View>
      <OutputButton deck={deck} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  band: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.line },
  header: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  corner: { width: sizes.touch },
  content: { flexGrow: 1, paddingHorizontal: space.xl },
  track: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  names: { gap: space.xs },
  place: { justifyContent: 'center', gap: 6 },
  placeName: { flexShrink: 1 },
}));
