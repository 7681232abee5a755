import { createLan } from '../../../src/lan/lan';
import type { HostContext, HostPart } from '../part';
import { createRadio } from '../radio';

export function lanPart(context: HostContext) {
  const { timings, discovery, tvs, url } = context;

  /** Among stand-ins, an address typed with no port must lead to a socket of ours, even when no TV speaks Cast. */
  const standInCastPort = () => tvs.find((tv) => tv.cast)?.cast?.port() ?? Number(new URL(url).port);

  return {
    forApp(signal) {
      const standInPorts = discovery && { ssdpTarget: discovery.ssdp, castPort: standInCastPort() };
      const { drivers } = createLan({ ...createRadio(context, signal), ...standInPorts, timings });
      signal.addEventListener('abort', () => Object.values(drivers).forEach((driver) => void driver.disconnect()));
      return { drivers };
    },
  } satisfies HostPart;
}
