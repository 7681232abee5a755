import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { debounce } from 'es-toolkit/function/debounce';
import { getIpAddressAsync } from 'expo-network';
import type { Wifi } from '../ports/wifi';
import { createEmitter } from '../shared/emitter';
import { isActive, onActive } from './appState';

/** Android announces only its default network, which a Wi-Fi without internet never becomes. */
const OFFLINE_RECHECK_MS = 3_000;

/** No address, a link-local one, or the internal one that an IPv6-only network gives. */
const UNREACHABLE = /^(0\.|169\.254\.|192\.0\.0\.)/;

const reachable = (address: string | null) => (address && !UNREACHABLE.test(address) ? address : null);

async function readAddress() {
  // Asked for by name, since the default network may be cellular or a VPN.
  const state = await NetInfo.fetch(NetInfoStateType.wifi);
  const wifiAddress = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
  // expo-network also sees an iPad's wired adapter.
  return reachable(wifiAddress) ?? reachable(await getIpAddressAsync().catch(() => null));
}

export function createWifi(): Wifi {
  const { on, emit } = createEmitter<{ changed: [address: string | null] }>();
  const recheck = () => void address();
  const recheckSoon = debounce(recheck, OFFLINE_RECHECK_MS);
  let known: string | null | undefined;

  async function address() {
    const current = await readAddress();
    const changed = known !== undefined && known !== current;
    known = current;
    if (changed) emit('changed', current);
    if (!current && isActive()) recheckSoon();
    return current;
  }

  // Otherwise iOS keeps asking a Google server whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(recheck);
  onActive(recheck);

  return { on, address };
}
