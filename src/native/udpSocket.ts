import { once } from 'es-toolkit/function/once';
import pTimeout from 'p-timeout';
import dgram from 'react-native-udp';
import type { Endpoint, UdpSocket } from '../ports/sockets';
import { createEmitter } from '../shared/emitter';

/** On iOS a failed send closes the socket, and nothing reports it. */
const SEND_TIMEOUT_MS = 2_000;

/** Android's errors are plain objects. */
const toError = ({ message }: { message: string }) => new Error(message);

export function openUdpSocket(localAddress: string): Promise<UdpSocket> {
  const socket = dgram.createSocket({ type: 'udp4' });
  const { on, emit } = createEmitter<{ message: [data: Uint8Array, from: Endpoint] }>();
  const close = once(() => void socket.close());

  function send(data: Uint8Array, to: Endpoint) {
    const sent = new Promise<void>((resolve, reject) => {
      socket.send(data, 0, data.length, to.port, to.address, (error) => (error ? reject(toError(error)) : resolve()));
    });
    return pTimeout(sent, { milliseconds: SEND_TIMEOUT_MS, message: `Cannot send to ${to.address}.` });
  }

  socket.on('message', (data: Uint8Array, { address, port }: Endpoint) => {
    emit('message', new Uint8Array(data), { address, port });
  });

  return new Promise((resolve, reject) => {
    socket.on('listening', () => resolve({ on, send, close }));
    socket.on('error', (error: Error) => {
      close();
      reject(toError(error));
    });
    socket.bind(0, localAddress);
  });
}
