import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../../features/platform/context';
import { usePreference } from '../../features/settings/context';

/** Advances once `photoId` has been up for the chosen time. A TV that is still loading it `isHeld`. */
export function useSlideshow(photoId: string | undefined, isHeld: boolean, advance: () => void) {
  const { system } = usePlatform();
  const intervalSec = usePreference('slideshowSec');
  const [isOn, setOn] = useState(false);
  const isRunning = useIsFocused() && isOn;
  const onTimeUp = useEffectEvent(advance);

  useEffect(() => (isRunning ? system.keepScreenAwake() : undefined), [isRunning, system]);
  useEffect(() => {
    if (!isRunning || isHeld) return;
    const timer = setTimeout(() => onTimeUp(), intervalSec * 1000);
    return () => clearTimeout(timer);
  }, [intervalSec, isHeld, isRunning, photoId]);

  return { isOn, toggle: () => setOn(!isOn), stop: () => setOn(false) };
}
