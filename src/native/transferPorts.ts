import { Asset } from 'expo-asset';
import { getRandomValues } from 'expo-crypto';
import regularFont from '../../assets/fonts/Figtree_400Regular.ttf';
import boldFont from '../../assets/fonts/Figtree_700Bold.ttf';
import { createSocketHttpListener } from '../lan/http/socketListener';
import { createServers } from '../lan/servers';
import type { Sockets } from '../ports/sockets';
import type { TransferPorts } from '../ports/transferPorts';
import type { Wifi } from '../ports/wifi';
import { fileAccess } from './fileAccess';

// Not getRandomBytes, which falls back on Math.random in a development build.
const randomBytes = (count: number) => getRandomValues(new Uint8Array(count));

async function findFontFiles() {
  const [regular, bold] = (await Asset.loadAsync([regularFont, boldFont])).map((font) => font.localUri);
  return regular && bold ? { regular, bold } : undefined;
}

export const createTransferPorts = (sockets: Sockets, wifi: Wifi): TransferPorts => ({
  ...createServers({
    listenHttp: createSocketHttpListener(sockets),
    fileAccess,
    wifiAddress: wifi.address,
    randomBytes,
  }),
  findFontFiles,
  randomBytes,
});
