import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { detailsOf, type ItemDetails } from '../../features/queue/item';
import { usableControls } from '../../features/remote/usableControls';
import { useCastSession, useSession } from '../../features/session/context';
import { isCasting } from '../../features/session/state';
import { formatClock, joinDetails } from '../../i18n/format';
import { themedStyles } from '../../theme/context';
import { layout, useBreakpoints } from '../../theme/layout';
import { sizes, space } from '../../theme/tokens';
import { Artwork, Icon, IconButton, ProgressLine, Spinner, Tappable, Text } from '../kit';

/** `atScreenEdge` is for a screen with no tab bar beneath. */
export function NowPlayingBar({ atScreenEdge }: { atScreenEdge?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom, left, right } = useSafeAreaInsets();
  const { isNarrow } = useBreakpoints();
  const item = useSession((session) => (isCasting(session) || session.failure ? session.cast?.item : null));
  if (!item) return null;
  const details = detailsOf(item);

  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: atScreenEdge ? bottom : 0 }]}>
      <View style={[layout.row, styles.content]}>
        <Tappable
          aria-label={t('tv.openRemote', { title: details.title })}
          onPress={() => navigation.navigate('Home', { screen: 'Remote' }, { pop: true })}
          style={[layout.row, styles.summary]}
        >
          <Artwork
            kind={details.kind}
            uri={details.artworkUri}
            {...(details.kind === 'video' && !isNarrow ? { width: 68 } : { width: 40, aspectRatio: 1 })}
          />
          <View style={layout.fill}>
            <Text variant="label" color="onBar" numberOfLines={1}>
              {details.title}
            </Text>
            <StatusLine details={details} />
          </View>
        </Tappable>
        <View style={[layout.centered, styles.control]}>
          <MainControl />
        </View>
      </View>
      <Progress />
    </View>
  );
}

function StatusLine({ details }: { details: ItemDetails }) {
  const { t } = useTranslation();
  const line = useSession(({ tv, state, positionSec, durationSec }) => {
    const after = (status: string) => joinDetails(tv?.name, status);
    if (state !== 'playing' && state !== 'paused') return after(t(`tv.state.${state}`));
    if (details.kind === 'photo') return after(t('tv.state.showing'));
    if (details.isLive) return after(t('common.live'));
    return after(formatClock(positionSec) + (durationSec > 0 ? ` / ${formatClock(durationSec)}` : ''));
  });
  return (
    <Text variant="caption" color="onBarMuted" tabular numberOfLines={1} ellipsizeMode="middle">
      {line}
    </Text>
  );
}

function MainControl() {
  const { t } = useTranslation();
  const session = useCastSession();
  const state = useSession(({ state }) => state);
  const { playPause } = useSession(usableControls);

  if (state === 'error') return <Icon name="alert-circle" size={28} color="barAccent" />;
  if (state === 'loading' || state === 'connecting') return <Spinner color="barAccent" />;
  const command = !playPause ? 'stop' : state === 'playing' ? 'pause' : 'play';
  return (
    <IconButton tone="bar" icon={command} iconSize={20} label={t(`transport.${command}`)} onPress={session[command]} />
  );
}

function Progress() {
  const watched = useSession(({ positionSec, durationSec }) => (durationSec > 0 ? positionSec / durationSec : null));
  return watched === null ? null : <ProgressLine value={watched} />;
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.bar },
  content: { paddingHorizontal: space.gutter },
  summary: { flex: 1, gap: space.md, paddingVertical: 10 },
  control: { width: sizes.touch },
}));
