import type { TransferPorts } from '../../src/ports/transferPorts';
import type { Connection } from './connection';

export const createTransferPorts = (_connection: Connection): TransferPorts => ({});
