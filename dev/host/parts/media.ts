import type { HostContext, HostPart } from '../part';

export function mediaPart(_context: HostContext) {
  return {} satisfies HostPart;
}
