import { Spinner as GluestackSpinner } from '@gluestack-ui/themed';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../theme/context';
import type { ColorName } from '../../theme/tokens';

export function Spinner({ color = 'accent', size = 'small' }: { color?: ColorName; size?: 'small' | 'large' }) {
  const { t } = useTranslation();
  return <GluestackSpinner aria-label={t('common.loading')} color={useColors()[color]} size={size} />;
}
