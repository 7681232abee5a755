import type { TransferPorts } from '../../src/ports/transferPorts';
import { remoteEvents } from '../rpc/sharing';
import type { Connection } from './connection';

export function createTransferPorts({ host }: Connection): TransferPorts {
  const { transferServer } = host.transfer;
  return {
    ...host.transfer,
    transferServer: { ...transferServer, ...remoteEvents<{ lockedOut: [] }>(transferServer) },
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  };
}
