import { Buffer } from 'buffer';
import type { FileAccess } from '../../ports/fileAccess';
import type { ListenHttp, Route } from './exchange';

/** What a server needs from where it runs. */
export interface Hosting {
  listenHttp: ListenHttp;
  fileAccess: FileAccess;
  /** Null with no Wi-Fi. */
  wifiAddress: () => Promise<string | null>;
  /** Must be fit for secrets. */
  randomBytes: (count: number) => Uint8Array;
}

export interface Listening {
  address: string;
  port: number;
  origin: string;
  close(): Promise<void>;
}

/** 128 bits, as hex. */
export const newToken = ({ randomBytes }: Hosting) => Buffer.from(randomBytes(16)).toString('hex');

/** Takes the first of `ports` that is free, or else any. */
export async function listenOnFreePort(
  hosting: Hosting,
  address: string,
  ports: number[],
  route: Route,
): Promise<Listening> {
  const [wanted = 0, ...others] = ports;
  try {
    const { port, close } = await hosting.listenHttp({ address, port: wanted }, route);
    return { address, port, origin: `http://${address}${port === 80 ? '' : `:${port}`}`, close };
  } catch (error) {
    if (wanted === 0) throw error;
    return listenOnFreePort(hosting, address, others, route);
  }
}
