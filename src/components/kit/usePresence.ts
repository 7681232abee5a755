import { useEffect, useState } from 'react';
import { useTransition } from '../../theme/motion';

/**
 * Whether an overlay is open or still fading. gluestack can lose track of one that closes just as it finishes opening,
 * and then leaves it over the app, unseen, taking every tap.
 */
export function usePresence(isOpen: boolean): boolean {
  const { duration } = useTransition().transition;
  const [lingers, setLingers] = useState(isOpen);
  if (isOpen && !lingers) setLingers(true);

  useEffect(() => {
    if (isOpen) return;
    const fading = setTimeout(() => setLingers(false), duration);
    return () => clearTimeout(fading);
  }, [duration, isOpen]);

  return lingers;
}
