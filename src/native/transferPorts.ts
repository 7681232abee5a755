import type { TransferPorts } from '../ports/transferPorts';
import type { Sockets } from '../ports/sockets';
import type { Wifi } from '../ports/wifi';

export const createTransferPorts = (_sockets: Sockets, _wifi: Wifi): TransferPorts => ({});
