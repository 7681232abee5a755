import { range } from 'es-toolkit/math/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { LEVELS_SHOWN, type Take } from '../../features/capture/memoRecorder';
import { useColors } from '../../theme/context';
import { sizes } from '../../theme/tokens';

const SLOTS = LEVELS_SHOWN + 10;
const SLOT_WIDTH = 7.5;
const HEIGHT = 112;
const stroke = { strokeWidth: 4, strokeLinecap: 'round' } as const;

function bar(level: number, slot: number) {
  const height = Math.max(0.1, level ** 2 * (HEIGHT - stroke.strokeWidth));
  return `M${(slot + 0.5) * SLOT_WIDTH} ${(HEIGHT - height) / 2}v${height}`;
}

/** The last few seconds of sound, running into dots for what is to come. */
export function LevelMeter({ take, isLive }: { take: Take; isLive: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const levels = useStore(take.store, (state) => state.levels);
  const toCome = range(levels.length, SLOTS).map((slot) => bar(0, slot));
  return (
    <View
      accessible
      role="meter"
      aria-label={t('capture.recording.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={isLive ? Math.round((levels.at(-1) ?? 0) * 100) : 0}
      style={styles.meter}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SLOTS * SLOT_WIDTH} ${HEIGHT}`}>
        <Path d={levels.map(bar).join('')} stroke={isLive ? colors.accent : colors.inkMuted} {...stroke} />
        <Path d={toCome.join('')} stroke={colors.line} {...stroke} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ meter: { width: '100%', maxWidth: sizes.dialog, height: HEIGHT } });
