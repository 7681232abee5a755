import mime from 'mime';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { watchedShare } from '../../components/history/progress';
import { Artwork, Icon, Row, Tag, Text } from '../../components/kit';
import type { FoundVideo } from '../../features/detection/pageDetection';
import type { WebHistoryEntry } from '../../features/history/entry';
import { isWatched } from '../../features/history/resume';
import { useConnectedTv, useDoubtAbout, useSession } from '../../features/session/context';
import { isUnderWay } from '../../features/session/state';
import { formatClock, joinDetails } from '../../i18n/format';
import { layout, useBreakpoints } from '../../theme/layout';
import { space } from '../../theme/tokens';

interface Props extends Pick<ComponentProps<typeof Row>, 'onMore' | 'trailing'> {
  video: FoundVideo;
  entry?: WebHistoryEntry | null;
}

/** A found video's poster, title, type, quality and length, and whether the TV is likely to play it. */
export function VideoSummary({ video, entry, ...controls }: Props) {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  const tv = useConnectedTv()?.name ?? '';
  const doubt = useDoubtAbout(video);
  const isOnTv = useSession((session) => !!entry && session.cast?.entryId === entry.id && isUnderWay(session));
  const extension = video.mediaType === 'other' ? mime.getExtension(video.mimeType) : null;
  const details = joinDetails(
    video.height !== null && `${video.height}p`,
    video.durationSec !== null && formatClock(Math.round(video.durationSec)),
    entry && isWatched(entry) && t('history.watched'),
  );

  return (
    <View>
      <Row
        title={video.title}
        leading={
          <Artwork
            uri={video.posterUrl}
            width={isNarrow ? 64 : 96}
            isLive={video.isLive}
            progress={entry && watchedShare(entry)}
          />
        }
        {...controls}
      >
        <View style={[layout.row, styles.details]}>
          <Tag label={extension ?? t(`browser.found.types.${video.mediaType}`)} />
          <Text variant="caption" color="inkMuted" tabular>
            {details}
          </Text>
        </View>
        {isOnTv && (
          <Text variant="caption" color="good">
            {t('browser.found.onTv', { tv })}
          </Text>
        )}
      </Row>
      {doubt && !isOnTv && (
        <View style={[layout.row, styles.doubt]}>
          <Icon name="warning-outline" size={16} color="accent" />
          <Text variant="caption" color="accent" style={layout.fill}>
            {t(`casting.doubt.${doubt}`, { tv })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexWrap: 'wrap', columnGap: 6, rowGap: 0, marginTop: 2 },
  doubt: { gap: 6, marginTop: -space.xs, paddingHorizontal: space.md, paddingBottom: space.md },
});
