import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/kit';
import { formatClock } from '../../i18n/format';

export function ElapsedTime({ seconds, ...look }: { seconds: number } & ComponentProps<typeof Text>) {
  const { t } = useTranslation();
  const time = formatClock(seconds).padStart('00:00'.length, '0');
  return (
    <Text role="timer" aria-label={t('capture.elapsed', { time })} tabular {...look}>
      {time}
    </Text>
  );
}
