import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DOUBLE_TAP_ZOOM, keepInFrame, MAX_ZOOM, offsetAfterZoom, pageTurn } from '../../features/media/photoGestures';
import { motionMs } from '../../theme/tokens';

export interface Paging {
  index: number;
  count: number;
  onTurn(by: number): void;
  onTap(): void;
  onZoom(): void;
}

const unzoomed = { scale: 1, x: 0, y: 0 };
const glide = { duration: motionMs };
/** How far the first and the last photo give way, in pages. */
const GIVE = 0.15;

/** Swipe, pinch, double tap and drag. `position` is in pages, and `aspect` is the current photo's, once known. */
export function usePagerGestures(
  { index, count, onTurn, onTap, onZoom }: Paging,
  frame: { width: number; height: number },
  aspect = frame.width / frame.height,
) {
  const { width, height } = frame;
  const fitted = { width: Math.min(width, height * aspect), height: Math.min(height, width / aspect) };
  const position = useSharedValue(index);
  const zoom = useSharedValue(unzoomed);

  useEffect(() => {
    const isNear = Math.abs(position.get() - index) < 2;
    position.set(isNear ? withTiming(index, glide) : index);
    zoom.set(unzoomed);
  }, [index, position, width, zoom]);

  function framed(scale: number, x: number, y: number) {
    'worklet';
    return { scale, x: keepInFrame(x, fitted.width * scale, width), y: keepInFrame(y, fitted.height * scale, height) };
  }

  function zoomedAt(pointX: number, pointY: number, target: number) {
    'worklet';
    const { scale, x, y } = zoom.get();
    const factor = target / scale;
    return framed(
      target,
      offsetAfterZoom(x, pointX - width / 2, factor),
      offsetAfterZoom(y, pointY - height / 2, factor),
    );
  }

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, translationX, numberOfPointers }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) zoom.set(framed(scale, x + changeX, y + changeY));
      else if (numberOfPointers === 1) position.set(clamp(index - translationX / width, -GIVE, count - 1 + GIVE));
    })
    .onEnd(({ velocityX }) => {
      const turn = zoom.get().scale > 1 ? 0 : pageTurn((index - position.get()) * width, velocityX, width);
      const target = clamp(index + turn, 0, count - 1);
      position.set(withTiming(target, glide));
      if (target !== index) scheduleOnRN(onTurn, turn);
    });

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoom))
    .onChange(({ focalX, focalY, scaleChange }) => {
      zoom.set(zoomedAt(focalX, focalY, clamp(zoom.get().scale * scaleChange, 1, MAX_ZOOM)));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      zoom.set(withTiming(zoom.get().scale > 1 ? unzoomed : zoomedAt(x, y, DOUBLE_TAP_ZOOM), glide));
      scheduleOnRN(onZoom);
    });

  const tap = Gesture.Tap().onStart(() => scheduleOnRN(onTap));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(drag, pinch), Gesture.Exclusive(doubleTap, tap)),
    position,
    zoom,
  };
}
