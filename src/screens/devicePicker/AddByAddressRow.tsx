import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/dialogs/context';
import { IconWell, Row } from '../../components/kit';
import { useDiscovery } from '../../features/devices/context';
import { parseTvAddress } from '../../features/devices/tvAddress';
import type { Tv } from '../../features/devices/tvs';

export function AddByAddressRow({ onFound }: { onFound(tv: Tv): void }) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const discovery = useDiscovery();

  async function find(text: string, cancelled: AbortSignal) {
    const place = parseTvAddress(text);
    if (!place) return t('picker.byAddress.invalid');
    const [tv, another] = await discovery.findAt(place);
    if (!tv) return t('picker.byAddress.silent', { address: place.address });
    // Several at one address have all joined the list, where the viewer picks.
    if (!another && !cancelled.aborted) onFound(tv);
    return null;
  }

  const ask = () =>
    dialogs.prompt({
      title: t('picker.byAddress.title'),
      message: t('picker.byAddress.message'),
      label: t('picker.byAddress.label'),
      submitLabel: t('picker.byAddress.submit'),
      input: {
        placeholder: t('picker.byAddress.example'),
        keyboardType: 'numbers-and-punctuation',
        autoCapitalize: 'none',
        autoCorrect: false,
      },
      onSubmit: find,
    });

  return (
    <Row
      title={t('picker.byAddress.title')}
      subtitle={t('picker.byAddress.hint')}
      leading={<IconWell name="keypad-outline" />}
      mark="chevron"
      onPress={ask}
    />
  );
}
