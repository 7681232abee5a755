import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork, GroupItem, IconWell, ProgressBar, Row } from '../../components/kit';
import type { TransferJob } from '../../features/transfer/job';
import { formatSize, formatTimeLeft, joinDetails } from '../../i18n/format';
import { radius, sizes, space } from '../../theme/tokens';

function detailsOf({ state, failure, bytesDone, bytesTotal, secondsLeft }: TransferJob): string {
  const total = formatSize(bytesTotal);
  if (failure) return joinDetails(t('transfer.failed'), t(`transfer.failures.${failure}`));
  if (state === 'done') return joinDetails(total, t('transfer.saved'));
  const progress = t('transfer.progress', { done: formatSize(bytesDone), total });
  return joinDetails(progress, secondsLeft !== null && formatTimeLeft(secondsLeft));
}

interface Props {
  job: TransferJob;
  isFirst: boolean;
  isLast: boolean;
}

export const JobRow = memo(function JobRow({ job, ...place }: Props) {
  const { fileName, kind, state } = job;
  const picture =
    state === 'failed' ? (
      <IconWell name="alert-circle" color="danger" fill="dangerSoft" />
    ) : (
      <Artwork kind={kind} width={sizes.touch} aspectRatio={1} style={styles.picture} />
    );

  return (
    <GroupItem {...place}>
      <Row
        title={fileName}
        subtitle={detailsOf(job)}
        subtitleLines={3}
        leading={picture}
        mark={state === 'done' ? 'check' : undefined}
      >
        {state === 'receiving' && (
          <View style={styles.progress}>
            <ProgressBar value={job.bytesDone / job.bytesTotal} label={t('transfer.receiving', { name: fileName })} />
          </View>
        )}
      </Row>
    </GroupItem>
  );
});

const styles = StyleSheet.create({ picture: { borderRadius: radius.md }, progress: { paddingTop: space.xs } });
