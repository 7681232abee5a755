import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupItem, IconButton, IconWell, ProgressLine, Row, SwipeToDelete, Text } from '../../components/kit';
import type { Memo } from '../../features/capture/memos';
import { usePhoneSound } from '../../features/music/context';
import { formatClock, formatDay, joinDetails } from '../../i18n/format';
import { useColors } from '../../theme/context';
import { useBreakpoints } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { useMemoActions } from './useMemoActions';

export function MemoRow({ memo, ...place }: { memo: Memo; isFirst: boolean; isLast: boolean }) {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  const { playback, playOrPause, cast, askToDelete, openMenu } = useMemoActions(memo);
  const { title } = memo;
  const details = joinDetails(formatClock(memo.durationSec), formatDay(memo.recordedAt));

  return (
    <GroupItem {...place}>
      <SwipeToDelete onDelete={askToDelete}>
        <Row
          title={title}
          subtitle={details}
          aria-label={`${playOrPause.label}: ${title}, ${details}`}
          leading={
            <IconWell
              name={playOrPause.icon}
              size={40}
              {...(playback === 'playing' && { color: 'onAccent', fill: 'accent' })}
            />
          }
          onPress={playOrPause.onPress}
          onLongPress={openMenu}
          trailing={
            <>
              {!isNarrow && (
                <IconButton {...cast} tone="link" iconSize={20} label={t('capture.memos.castNamed', { title })} />
              )}
              <IconButton
                icon="ellipsis-horizontal"
                iconSize={20}
                tone="muted"
                label={t('common.moreFor', { title })}
                onPress={openMenu}
                style={styles.more}
              />
            </>
          }
        >
          {playback === 'failed' ? (
            <Text role="alert" variant="caption" color="danger">
              {t('capture.memos.unplayable')}
            </Text>
          ) : (
            playback && <Progress durationSec={memo.durationSec} />
          )}
        </Row>
      </SwipeToDelete>
    </GroupItem>
  );
}

function Progress({ durationSec }: { durationSec: number }) {
  const positionSec = usePhoneSound((sound) => sound.positionSec);
  return (
    <ProgressLine value={positionSec / durationSec} style={[styles.progress, { backgroundColor: useColors().line }]} />
  );
}

const styles = StyleSheet.create({ more: { marginRight: -space.md }, progress: { marginTop: space.xs } });
