import { useTranslation } from 'react-i18next';
import { useCastSession, useSession } from '../../features/session/context';
import { explainFailure } from '../../features/session/explainFailure';
import { Banner } from '../kit';

/** The session's failure, for a screen that drives the TV away from the Remote. */
export function TvTrouble() {
  const { t } = useTranslation();
  const session = useCastSession();
  const { failure, tv } = useSession(({ failure, tv }) => ({ failure, tv }));
  if (!failure || !tv) return null;
  const { title, advice } = explainFailure(failure, tv.name);
  return (
    <Banner
      tone="problem"
      icon="alert-circle"
      title={title}
      message={advice}
      action={{ label: t('common.retry'), onPress: session.retry }}
      onDismiss={session.dismissFailure}
    />
  );
}
