import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type Action } from '../../components/kit';
import { useMusic } from '../../features/music/context';
import { useNotices } from '../../features/notices/context';
import { useConnectedTv } from '../../features/session/context';
import { useCast } from '../../features/session/useCast';
import { useHasWifi } from '../../features/wifi/context';
import { radius, sizes } from '../../theme/tokens';
import type { Deck } from './useDeck';

/** Moves the song between the phone and the TV, keeping its place. */
export function OutputButton({ deck: { track, tvName } }: { deck: Deck }) {
  const { t } = useTranslation();
  const { phone, castRequest, bringToPhone } = useMusic();
  const notices = useNotices();
  const cast = useCast();
  const tv = useConnectedTv();
  const hasWifi = useHasWifi();

  async function sendToTv() {
    const { playback, positionSec } = phone.store.getState();
    // Or the song would run on while the viewer picks a TV.
    phone.pause();
    const request = { ...castRequest(track, phone.playlist.list()), startSec: Math.floor(positionSec) };
    if (!(await cast(request, { stayHere: true })) && playback === 'playing') phone.play();
  }

  const toTv: Action = {
    icon: 'tv-outline',
    label: tv ? t('media.castTo', { tv: tv.name }) : t('media.cast'),
    disabled: !hasWifi,
    onPress: () => notices.watch(sendToTv()),
  };
  const toPhone: Action = { icon: 'phone-portrait-outline', label: t('media.audio.onPhone'), onPress: bringToPhone };
  return <Button tone="quiet" {...(tvName ? toPhone : toTv)} style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', maxWidth: '100%', minHeight: sizes.touch, borderRadius: radius.pill },
});
