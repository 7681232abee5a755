import type { HostContext, HostPart } from '../part';

export function capturePart(_context: HostContext) {
  return {} satisfies HostPart;
}
