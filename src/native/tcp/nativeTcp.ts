/** react-native-tcp-socket's native module. It is no public API, hence the exact version and a contract test. */
export interface TcpModule {
  listen(id: number, options: { host: string; port: number }): void;
  close(id: number): void;
  /** Before `connect`, it only notes the options. */
  startTLS(id: number, options: { rejectUnauthorized: boolean }): void;
  connect(id: number, host: string, port: number, options: { connectTimeout: number }): void;
  setNoDelay(id: number, noDelay: boolean): void;
  write(id: number, base64: string, msgId: number): void;
  pause(id: number): void;
  resume(id: number): void;
  destroy(id: number): void;
}

export interface TcpEvents {
  listening: { id: number; connection: { localPort: number } };
  connection: { id: number; info: { id: number; connection: { remoteAddress: string } } };
  /** With TLS, after the handshake. */
  connect: { id: number };
  data: { id: number; data: string };
  written: { id: number; msgId: number; err?: string | null };
  end: { id: number };
  close: { id: number };
  error: { id: number; error: string | null };
}

export interface NativeTcp {
  module: TcpModule;
  events: {
    addListener<Name extends keyof TcpEvents>(name: Name, listener: (event: TcpEvents[Name]) => void): unknown;
  };
  base64: { fromByteArray(bytes: Uint8Array): string; toByteArray(text: string): Uint8Array };
}
