import { useTranslation } from 'react-i18next';
import { tvReadsFromPhone } from '../../features/media/stayingAwake';
import { usePlatform } from '../../features/platform/context';
import { useSession } from '../../features/session/context';
import { Text } from '../kit';

/** Says why the screen stays on, where the system would suspend the stream. */
export function KeepOpenNote() {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const isServing = useSession(tvReadsFromPhone);
  if (system.canRunInBackground || !isServing) return null;
  return (
    <Text variant="caption" color="inkMuted" centered>
      {t('media.keepOpen')}
    </Text>
  );
}
