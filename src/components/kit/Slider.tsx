import { useEffect, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { themedStyles } from '../../theme/context';
import { opacity, radius, sizes } from '../../theme/tokens';

interface Props {
  label: string;
  /** From 0 to `max`. */
  value: number;
  max: number;
  step?: number;
  /** How far a screen reader's swipe moves it. */
  spokenStep?: number;
  spokenValue?: string;
  disabled?: boolean;
  /** Each step that a finger passes, then null when it lets go. */
  onSlide?(value: number | null): void;
  onCommit(value: number): void;
}

const thumbSize = 18;
const adjustments = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider(props: Props) {
  const { label, value, max, step = 1, spokenStep = step, spokenValue, disabled, onCommit } = props;
  const styles = useStyles();
  const { gesture, filled, grown, measure } = useSliding(props);

  function adjust({ nativeEvent }: AccessibilityActionEvent) {
    if (!disabled) onCommit(clamp(value + (nativeEvent.actionName === 'increment' ? spokenStep : -spokenStep), 0, max));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={adjustments}
        onAccessibilityAction={adjust}
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={0}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(clamp(value, 0, max))}
        aria-valuetext={spokenValue}
        onLayout={({ nativeEvent }) => measure(nativeEvent.layout.width)}
        style={[styles.target, disabled && styles.disabled]}
      >
        <View style={styles.rail}>
          <View style={styles.start} />
          <Animated.View style={[styles.filled, filled]}>
            <Animated.View style={[styles.thumb, grown]} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

function useSliding({ value, max, step = 1, disabled, onSlide, onCommit }: Props) {
  const railWidth = useSharedValue(1);
  const held = useSharedValue<number | null>(null);
  const [releases, setReleases] = useState(0);

  // The thumb is let go only once the committed value has rendered, or it would jump back for a frame.
  useEffect(() => held.set(null), [held, releases]);

  const slide = (next: number) => onSlide?.(next);
  const release = (next: number | null) => {
    if (next !== null) onCommit(next);
    onSlide?.(null);
    setReleases((count) => count + 1);
  };
  const valueAt = (x: number) => {
    'worklet';
    return clamp(Math.round((((x - thumbSize / 2) / railWidth.get()) * max) / step) * step, 0, max);
  };

  const drag = Gesture.Pan()
    .enabled(!disabled)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => {
      const next = valueAt(x);
      if (next !== held.get()) scheduleOnRN(slide, next);
      held.set(next);
    })
    .onEnd(({ x }, finished) => scheduleOnRN(release, finished ? valueAt(x) : null));
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .maxDistance(8)
    .onEnd(({ x }, finished) => scheduleOnRN(release, finished ? valueAt(x) : null));

  return {
    gesture: Gesture.Race(drag, tap),
    measure: (width: number) => railWidth.set(Math.max(1, width - thumbSize)),
    filled: useAnimatedStyle(() => ({ width: `${max > 0 ? clamp((held.get() ?? value) / max, 0, 1) * 100 : 0}%` })),
    grown: useAnimatedStyle(() => ({ transform: [{ scale: held.get() === null ? 1 : 1.3 }] })),
  };
}

const useStyles = themedStyles((colors) => ({
  target: { height: sizes.touch, justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
  start: {
    position: 'absolute',
    left: 0,
    width: thumbSize,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  rail: { height: 6, paddingHorizontal: thumbSize / 2, borderRadius: radius.pill, backgroundColor: colors.line },
  filled: { height: 6, justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    right: -thumbSize / 2,
    width: thumbSize,
    height: thumbSize,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
