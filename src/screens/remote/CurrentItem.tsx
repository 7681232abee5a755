import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Text } from '../../components/kit';
import { ItemArtwork } from '../../components/media/ItemArtwork';
import { detailsOf, type QueueItem } from '../../features/queue/item';
import { useSession } from '../../features/session/context';
import { layout, useBreakpoints } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { sourceOf } from './sourceOf';

export function CurrentItem({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { state, slowStart } = useSession(({ state, slowStart }) => ({ state, slowStart }));
  const wasReplaced = useSession(({ cast }) => cast?.endedBy === 'replaced');
  const details = detailsOf(item);
  const { title, kind } = details;
  const asksToCheck = slowStart && state === 'loading';
  // The picture gives way, so that the controls stay in view.
  const isCompact = useBreakpoints().isShort || state === 'error' || asksToCheck || wasReplaced;

  return (
    <View style={styles.stacked}>
      {asksToCheck && (
        <Banner icon="tv-outline" title={t('remote.slowStart.title')} message={t('remote.slowStart.message')} />
      )}
      {wasReplaced && (
        <Banner icon="swap-horizontal" title={t('remote.replaced.title')} message={t('remote.replaced.message')} />
      )}
      <View style={[isCompact && layout.row, styles.stacked]}>
        {isCompact ? (
          <ItemArtwork item={item} width={104} />
        ) : (
          <ItemArtwork item={item} fit={kind === 'video' ? 'cover' : 'contain'} style={styles.picture} />
        )}
        <View style={isCompact && layout.fill}>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          <View style={styles.status}>
            <Text variant="note" color="inkMuted" numberOfLines={1} style={styles.source}>
              {sourceOf(details)}
            </Text>
            <Text aria-hidden variant="note" color="inkMuted">
              ·
            </Text>
            <Text
              role="status"
              aria-live="polite"
              variant="label"
              color={state === 'playing' ? 'good' : state === 'error' ? 'danger' : 'inkMuted'}
            >
              {t(`tv.state.${kind === 'photo' && state === 'playing' ? 'showing' : state}`)}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.md },
  picture: { borderRadius: radius.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingTop: 2 },
  source: { flexShrink: 1 },
});
