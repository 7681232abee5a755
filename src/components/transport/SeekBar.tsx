import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../i18n/format';
import { space } from '../../theme/tokens';
import { Slider, Text } from '../kit';

interface Props {
  positionSec: number;
  /** 0 when unknown, which leaves nothing to drag along. */
  durationSec: number;
  disabled?: boolean;
  onSeek(positionSec: number): void;
}

export function SeekBar({ positionSec, durationSec, disabled, onSeek }: Props) {
  const { t } = useTranslation();
  const [heldSec, setHeldSec] = useState<number | null>(null);
  const shownSec = Math.floor(heldSec ?? positionSec);
  const hasEnd = durationSec > 0;
  const position = formatClock(shownSec);

  return (
    <View>
      <Slider
        label={t('transport.position')}
        value={positionSec}
        max={durationSec}
        spokenStep={Math.max(10, Math.round(durationSec / 20))}
        spokenValue={hasEnd ? t('transport.positionOf', { position, duration: formatClock(durationSec) }) : position}
        disabled={disabled || !hasEnd}
        onSlide={setHeldSec}
        onCommit={onSeek}
      />
      <View style={styles.times}>
        <Text variant="caption" color={heldSec === null ? 'inkMuted' : 'accent'} tabular>
          {position}
        </Text>
        {hasEnd && (
          <Text variant="caption" color="inkMuted" tabular>
            −{formatClock(durationSec - shownSec)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -space.sm, pointerEvents: 'none' },
});
