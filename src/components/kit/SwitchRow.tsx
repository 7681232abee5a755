import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { themedStyles } from '../../theme/context';
import { motionMs, radius } from '../../theme/tokens';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

const knobSize = 24;
const travel = 20;
const inset = 3;

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, disabled, onChange, ...row }: Props) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? travel : 0, { duration: motionMs }) }],
  }));
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.knob, value && styles.knobOn, slide]} />
    </View>
  );

  return (
    <Tappable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row {...row} subtitleLines={4} trailing={toggle} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: knobSize + travel + 2 * inset,
    padding: inset,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  trackOn: { backgroundColor: colors.accent },
  knob: { width: knobSize, height: knobSize, borderRadius: radius.pill, backgroundColor: colors.inkMuted },
  knobOn: { backgroundColor: colors.onAccent },
}));
