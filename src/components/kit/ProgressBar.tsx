import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed';
import { clamp } from 'es-toolkit/math/clamp';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme/context';

const percent = (fraction: number) => clamp(fraction || 0, 0, 1) * 100;

/** How far some work has come, from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }) {
  const styles = useStyles();
  return (
    // gluestack sets an orientation, which a progress bar may not have.
    <Progress aria-label={label} aria-orientation={undefined} value={Math.round(percent(value))} style={styles.rail}>
      <ProgressFilledTrack bgColor={styles.filled.backgroundColor} />
    </Progress>
  );
}

/** The thin line along a picture or the now-playing bar. It only repeats what the text beside it says. */
export function ProgressLine({ value, style }: { value: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, style]}>
      <View style={[styles.watched, { width: `${percent(value)}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { height: 6, backgroundColor: colors.line, overflow: 'hidden' },
  filled: { backgroundColor: colors.accent },
  line: { height: 3, backgroundColor: colors.barRail },
  watched: { height: 3, backgroundColor: colors.barAccent },
}));
