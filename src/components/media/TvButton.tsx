import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConnectedTv } from '../../features/session/context';
import { tvIcon } from '../casting/tvIcon';
import { IconButton } from '../kit';

/** The TV chip, for a header with no room for a name. */
export function TvButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tv = useConnectedTv();
  return (
    <IconButton
      icon={tvIcon(tv, tv !== null)}
      iconSize={20}
      tone={tv ? 'soft' : 'muted'}
      label={tv?.name ?? t('tv.chip.none')}
      accessibilityHint={t('tv.chip.hint')}
      onPress={() => navigation.navigate('DevicePicker')}
    />
  );
}
