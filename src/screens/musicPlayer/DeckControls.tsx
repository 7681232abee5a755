import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Tag, Text } from '../../components/kit';
import { KeepOpenNote } from '../../components/media/KeepOpenNote';
import { SeekBar } from '../../components/transport/SeekBar';
import { TransportControls } from '../../components/transport/TransportControls';
import { useMusic, usePhoneSound } from '../../features/music/context';
import { useSession } from '../../features/session/context';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import type { Deck } from './useDeck';

export function useTimeline({ tvName }: Deck, figure: 'positionSec' | 'durationSec'): number {
  const [onPhone, onTv] = [usePhoneSound((sound) => sound[figure]), useSession((session) => session[figure])];
  return tvName === null ? onPhone : onTv;
}

export function DeckControls({ deck }: { deck: Deck }) {
  const { t } = useTranslation();
  const music = useMusic();
  const { shuffle, repeat } = useStore(music.order);
  const { main, can, controls, upNext } = deck;
  const toggle = (isOn: boolean) =>
    ({ role: 'switch', 'aria-checked': isOn, tone: isOn ? 'soft' : 'muted', disabled: !can.reorder }) as const;

  return (
    <View style={styles.controls}>
      <Progress deck={deck} />
      <TransportControls
        main={main}
        can={can}
        onMain={main === 'pause' ? controls.pause : controls.play}
        onStep={controls.step}
      />
      <View style={layout.row}>
        <IconButton
          icon="shuffle"
          label={t('media.player.shuffle')}
          {...toggle(shuffle)}
          onPress={music.toggleShuffle}
        />
        <Text variant="caption" color="inkMuted" centered numberOfLines={1} style={layout.fill}>
          {repeat === 'one' && can.reorder ? t('media.player.repeatsSong') : upNext}
        </Text>
        <View>
          <IconButton
            icon="repeat"
            label={t(`media.player.repeat.${repeat}`)}
            {...toggle(repeat !== 'off')}
            onPress={music.cycleRepeat}
          />
          {repeat === 'one' && (
            <View aria-hidden style={styles.once}>
              <Tag label="1" color="onAccent" fill="accent" />
            </View>
          )}
        </View>
      </View>
      {deck.tvName !== null && <KeepOpenNote />}
    </View>
  );
}

/** Apart from the other controls, so that only this repaints as the seconds pass. */
function Progress({ deck }: { deck: Deck }) {
  const [positionSec, durationSec] = [useTimeline(deck, 'positionSec'), useTimeline(deck, 'durationSec')];
  return (
    <SeekBar
      positionSec={positionSec}
      durationSec={durationSec}
      disabled={!deck.can.seek}
      onSeek={deck.controls.seek}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  once: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
