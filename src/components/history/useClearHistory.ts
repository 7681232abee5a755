import { useTranslation } from 'react-i18next';
import { useHistory } from '../../features/history/context';
import { useNotices } from '../../features/notices/context';
import { useDialogs } from '../dialogs/context';

/** Asks first. */
export function useClearHistory() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const history = useHistory();
  const notices = useNotices();
  return () =>
    dialogs.confirm({
      title: t('history.clearQuestion.title'),
      message: t('history.clearQuestion.message', { count: history.all().length }),
      confirmLabel: t('history.clearAll'),
      onConfirm: () => notices.watch(history.clear()),
    });
}
