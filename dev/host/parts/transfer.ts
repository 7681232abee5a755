import type { HostContext, HostPart } from '../part';

export function transferPart(_context: HostContext) {
  return {} satisfies HostPart;
}
