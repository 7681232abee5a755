import { useReducedMotion } from 'react-native-reanimated';
import { motionMs } from './tokens';

/** Props for gluestack's overlays, which do not read the reduce-motion setting themselves. */
export function useTransition() {
  return { transition: { type: 'timing', duration: useReducedMotion() ? 0 : motionMs } };
}
