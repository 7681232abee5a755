import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme/context';
import type { ColorName } from '../../theme/tokens';

export function Spinner({ color = 'accent', size = 'small' }: { color?: ColorName; size?: 'small' | 'large' }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} size={size} />;
}
