import { useTranslation } from 'react-i18next';
import { useNotices } from '../features/notices/context';
import { usePlatform } from '../features/platform/context';
import { StatusPanel, type IconName } from './kit';

/** Explains a refused permission, and leads to where it can be given. */
export function PermissionPanel(props: { icon: IconName; title: string; message: string }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const notices = useNotices();
  return (
    <StatusPanel
      {...props}
      action={{ label: t('common.openSettings'), onPress: () => notices.watch(permissions.openSettings()) }}
    />
  );
}
