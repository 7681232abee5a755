import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { detailsOf, type Castable } from '../../features/queue/item';
import { formatClock } from '../../i18n/format';
import { layout, useBreakpoints } from '../../theme/layout';
import { sizes, space } from '../../theme/tokens';
import { Icon, ProgressLine, Tappable, Text } from '../kit';
import { ItemArtwork } from '../media/ItemArtwork';

interface Times {
  positionSec: number;
  durationSec: number;
}

interface Props {
  item: Castable;
  /** These two follow the clock by themselves, so that a tick repaints nothing else. */
  status: ReactNode;
  progress: ReactNode;
  openLabel: string;
  onOpen(): void;
  onDismiss?(): void;
  /** The one control. */
  children: ReactNode;
}

export const clockLine = ({ positionSec, durationSec }: Times) =>
  formatClock(positionSec) + (durationSec > 0 ? ` / ${formatClock(durationSec)}` : '');

export const progressLine = ({ positionSec, durationSec }: Times) =>
  durationSec > 0 && <ProgressLine value={positionSec / durationSec} />;

/** One item in the now-playing bar. */
export function BarFrame({ item, status, openLabel, onOpen, onDismiss, progress, children }: Props) {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  const { kind, title } = detailsOf(item);
  return (
    <>
      <View style={[layout.row, styles.content]}>
        <Tappable aria-label={openLabel} onPress={onOpen} style={[layout.row, styles.summary]}>
          <ItemArtwork
            item={item}
            {...(kind === 'video' && !isNarrow ? { width: 68 } : { width: 40, aspectRatio: 1 })}
          />
          <View style={layout.fill}>
            <Text variant="label" color="onBar" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="onBarMuted" tabular numberOfLines={1} ellipsizeMode="middle">
              {status}
            </Text>
          </View>
        </Tappable>
        {onDismiss && (
          <Tappable aria-label={t('common.dismiss')} onPress={onDismiss} style={layout.centered}>
            <Icon name="close" color="onBarMuted" />
          </Tappable>
        )}
        <View style={[layout.centered, styles.control]}>{children}</View>
      </View>
      {progress}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  summary: { flex: 1, gap: space.md, paddingVertical: 10 },
  control: { width: sizes.touch },
});
