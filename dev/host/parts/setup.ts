import type { HostContext, HostPart } from '../part';

export function setupPart({ timings, bookmarks, address, canRunInBackground, repository }: HostContext) {
  return { forApp: () => ({ timings, bookmarks, address, canRunInBackground, repository }) } satisfies HostPart;
}
