import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, type Action } from '../../components/kit';
import { useCastSession, useSession } from '../../features/session/context';
import { explainFailure } from '../../features/session/explainFailure';
import { space } from '../../theme/tokens';

export function FailureCard() {
  const { t } = useTranslation();
  const session = useCastSession();
  const { failure, tv } = useSession(({ failure, tv }) => ({ failure, tv }));
  const nextSteps = useNextSteps();
  if (!failure || !tv) return null;

  const { title, advice } = explainFailure(failure, tv.name);
  const retry = { label: t('common.retry'), onPress: session.retry };
  // Where the cause is known, the same try would fail in the same way.
  const actions = failure.cause ? [...nextSteps, retry] : [retry, ...nextSteps];

  return (
    <Banner tone="problem" icon="alert-circle" title={title} message={advice} onDismiss={session.dismissFailure}>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} {...action} tone={index === 0 ? 'primary' : 'raised'} style={styles.action} />
        ))}
      </View>
    </Banner>
  );
}

function useNextSteps(): Action[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useCastSession();
  const steps = useSession(() => session.nextSteps());
  const isLost = useSession(({ connection, errorCode }) => connection === 'none' && errorCode !== 'noWifi');
  const other = useSession(({ tv, deviceId }) => tv?.devices.find(({ id }) => id !== deviceId)?.protocol ?? 'dlna');

  if (isLost) {
    return [
      { label: t('remote.otherTv'), onPress: () => navigation.navigate('DevicePicker') },
      { label: t('remote.guide'), onPress: () => navigation.navigate('Guide', { guide: 'connect' }) },
    ];
  }
  return steps.map((step) => ({
    label: t(`remote.steps.${step}`, { protocol: t(`picker.protocol.${other}`) }),
    onPress: () => (step === 'mirroring' ? navigation.navigate('Guide', { guide: step }) : session.takeStep(step)),
  }));
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
