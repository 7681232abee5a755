import Zeroconf from 'react-native-zeroconf';
import type { PermissionStatus } from '../ports/permissions';
import { isActive, nextActive } from './appState';

/** iOS has no call that reads this permission. The probe advertises a Bonjour type of its own and looks for it. */
const PROBE = { type: 'lnprobe', timeout: 2 };

async function probe(request: boolean) {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess({ ...PROBE, request });
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

/** When the probe cannot tell, a scan will. */
const toStatus = (answer: string): PermissionStatus => (answer === 'denied' ? 'denied' : 'granted');

const check = async () => toStatus(await probe(false));

async function request() {
  const answer = await probe(true);
  if (answer === 'granted' || isActive()) return toStatus(answer);
  // The prompt is still open, which reads as a refusal.
  await nextActive();
  return check();
}

export const localNetwork = { check, request };
