import type { Emits } from './events';

export interface Endpoint {
  address: string;
  port: number;
}

export interface UdpSocket extends Emits<{ message: [data: Uint8Array, from: Endpoint] }> {
  /** Always settles. After one failure the socket may be dead, as on iOS: open another. */
  send(data: Uint8Array, to: Endpoint): Promise<void>;
  close(): void;
}

/** Every method is safe to call after `close`, which fires exactly once, whoever or whatever ended the connection. */
export interface TcpConnection extends Emits<{ data: [chunk: Uint8Array]; close: [] }> {
  readonly remoteAddress: string;
  /** Resolves once the system has taken the bytes, and rejects if the connection closes first. */
  write(data: Uint8Array): Promise<void>;
  /** Chunks already on their way still arrive. */
  pause(): void;
  resume(): void;
  /** Closes after the last write has gone out. */
  end(): void;
  destroy(): void;
}

export interface TcpListener {
  readonly port: number;
  /** Also destroys the connections that it accepted. */
  close(): Promise<void>;
}

export interface Sockets {
  /** Bound to a free port on the Wi-Fi address. */
  openUdp(): Promise<UdpSocket>;
  /** The certificate is not checked: Cast receivers sign their own. */
  connectTls(to: Endpoint, timeoutMs: number): Promise<TcpConnection>;
  /** Port 0 takes a free one. Rejects when the port is taken. */
  listen(at: Endpoint, onConnection: (connection: TcpConnection) => void): Promise<TcpListener>;
}
