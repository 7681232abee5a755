import { difference } from 'es-toolkit/array/difference';
import { range } from 'es-toolkit/math/range';
import pLimit from 'p-limit';
import type { TransferOptions, TransferServer, UploadCallbacks } from '../../ports/transferServer';
import { CastError } from '../../shared/castError';
import { createEmitter } from '../../shared/emitter';
import { listenOnFreePort, type Hosting } from '../http/hosting';
import { createGate } from './gate';
import { createIntake } from './intake';
import { createPageRoute } from './page';
import { createTransferRoute } from './route';

const PORTS_THAT_BROWSERS_REFUSE = [
  1719, 1720, 1723, 2049, 3659, 4045, 4190, 5060, 5061, 6000, 6566, 6665, 6666, 6667, 6668, 6669, 6679, 6697, 10080,
];

/** A neighbour of the preferred port is easier to type than whichever the system would pick. */
const portsNear = (port: number) => difference(range(port, Math.min(port + 10, 65_536)), PORTS_THAT_BROWSERS_REFUSE);

export function createTransferServer(hosting: Hosting, stallMs: number): TransferServer {
  const { on, emit } = createEmitter<{ lockedOut: [] }>();
  const inTurn = pLimit(1);
  let parts: { close(): Promise<void> }[] = [];

  async function stop() {
    await Promise.all(parts.splice(0).map((part) => part.close()));
  }

  async function start({ preferredPort, code, page }: TransferOptions, callbacks: UploadCallbacks) {
    await stop();
    const address = await hosting.wifiAddress();
    if (!address) throw new CastError('noWifi');
    let url = '';
    const intake = createIntake({ ...hosting, callbacks, stallMs });
    const route = createTransferRoute({
      origin: () => url,
      gate: createGate(hosting, code, () => emit('lockedOut')),
      intake,
      servePage: createPageRoute(page, hosting.fileAccess),
      stallMs,
    });
    const listening = await listenOnFreePort(hosting, address, portsNear(preferredPort), route);
    url = listening.origin;
    parts = [intake, listening];
    return { url };
  }

  return { on, start: (options, callbacks) => inTurn(start, options, callbacks), stop: () => inTurn(stop) };
}
