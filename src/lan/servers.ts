import type { StreamServer } from '../ports/streamServer';
import type { TransferServer } from '../ports/transferServer';
import type { Hosting } from './http/hosting';
import { createStreamServer } from './stream/server';
import { createTransferServer } from './transfer/server';

interface ServerOptions extends Hosting {
  /** An upload that sends nothing for this long is given up. */
  stallMs?: number;
}

interface Servers {
  streamServer: StreamServer;
  transferServer: TransferServer;
}

/** The two servers that the phone runs. Neither listens until it is asked to. */
export function createServers({ stallMs = 30_000, ...hosting }: ServerOptions): Servers {
  return { streamServer: createStreamServer(hosting), transferServer: createTransferServer(hosting, stallMs) };
}
