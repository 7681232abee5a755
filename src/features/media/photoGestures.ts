export const MAX_ZOOM = 5;
export const DOUBLE_TAP_ZOOM = 2.5;

/** How long a flick is taken to carry on for. */
const GLIDE_SEC = 0.15;

/** -1 for the previous photo, 1 for the next, and 0 to fall back. */
export function pageTurn(dragged: number, velocity: number, width: number): number {
  'worklet';
  const reach = dragged + velocity * GLIDE_SEC;
  return Math.abs(reach) > width / 4 && reach * dragged > 0 ? -Math.sign(reach) : 0;
}

/** Along one axis, the offset that keeps the point under the fingers there. `focus` is measured from the centre. */
export function offsetAfterZoom(offset: number, focus: number, factor: number): number {
  'worklet';
  return focus - (focus - offset) * factor;
}

/** Along one axis, keeps a zoomed photo's edges from coming inside the frame. */
export function keepInFrame(offset: number, zoomedLength: number, frameLength: number): number {
  'worklet';
  const slack = Math.max(0, (zoomedLength - frameLength) / 2);
  return Math.min(slack, Math.max(-slack, offset));
}
