import { StyleSheet, View } from 'react-native';
import type { WebHistoryEntry } from '../../features/history/entry';
import { useColors } from '../../theme/context';
import { layout } from '../../theme/layout';
import { Artwork, Spinner } from '../kit';
import { watchedShare } from './progress';

export function EntryPoster({ entry, width, isBusy }: { entry: WebHistoryEntry; width: number; isBusy: boolean }) {
  const { scrim } = useColors();
  return (
    <Artwork uri={entry.posterUrl} width={width} progress={watchedShare(entry)} isLive={entry.isLive}>
      {isBusy && (
        <View style={[StyleSheet.absoluteFill, layout.centered, { backgroundColor: scrim }]}>
          <Spinner color="onBar" />
        </View>
      )}
    </Artwork>
  );
}
