import type { HostContext, HostPart } from '../part';

export function filesPart(_context: HostContext) {
  return {} satisfies HostPart;
}
