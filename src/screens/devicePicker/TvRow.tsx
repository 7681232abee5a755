import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tvIcon } from '../../components/casting/tvIcon';
import { Banner, IconWell, Row } from '../../components/kit';
import { useSavedDevices } from '../../features/devices/context';
import { isSameTv, type Tv } from '../../features/devices/tvs';
import { useSession } from '../../features/session/context';
import { explainFailure } from '../../features/session/explainFailure';
import { joinDetails } from '../../i18n/format';
import { space } from '../../theme/tokens';
import { protocolNames } from './protocolNames';

const marks = { none: 'chevron', connecting: 'busy', connected: 'check' } as const;

export function TvRow({ tv, onChoose }: { tv: Tv; onChoose(tv: Tv): void }) {
  const { t } = useTranslation();
  const wasLast = isSameTv(useSavedDevices().lastTv(), tv);
  const connection = useSession((session) => (isSameTv(session.tv, tv) ? session.connection : 'none'));
  const failure = useSession((session) => (isSameTv(session.tv, tv) ? session.failure : null));
  const problem = connection === 'none' && failure?.step === 'connect' && explainFailure(failure, tv.name);
  const choose = () => onChoose(tv);

  return (
    <>
      <Row
        title={tv.name}
        subtitle={joinDetails(
          tv.audioOnly && t('picker.speaker'),
          tv.model,
          protocolNames(tv.devices.map(({ protocol }) => protocol)),
          connection === 'connected' ? t('picker.connected') : wasLast && t('picker.lastUsed'),
        )}
        subtitleLines={3}
        leading={<IconWell name={tvIcon(tv, connection === 'connected')} />}
        mark={marks[connection]}
        onPress={choose}
      />
      {problem && (
        <View style={styles.problem}>
          <Banner
            tone="problem"
            icon="alert-circle"
            title={problem.title}
            message={problem.advice}
            action={{ label: t('common.retry'), onPress: choose }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ problem: { paddingHorizontal: space.md, paddingBottom: space.md } });
