import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { clearInterval, setInterval } from 'node:timers';
import { setImmediate, setTimeout } from 'node:timers/promises';
import tls from 'node:tls';
import { attempt, noop, once as onlyOnce, range } from 'es-toolkit';
import { generate } from 'selfsigned';
import { createFrameReader, encodeFrame, type Frame } from '../../../src/lan/googleCast/frames';
import { namespaces, PLATFORM_ID, type Command } from '../../../src/lan/googleCast/protocol';
import type { Endpoint } from '../../../src/ports/sockets';
import type { CastQuirks } from './quirks';
import { readRequest, type CastRequest } from './requests';

const SPLIT_BYTES = 23;
const MOST_UNANSWERED_PINGS = 5;
const oversizedFrameStart = Uint8Array.of(0, 1, 0, 1, 8, 0);

export const castCertificate = onlyOnce(async () => {
  const pems = await generate([{ name: 'commonName', value: 'Stand-in TV' }], { keyType: 'ec', algorithm: 'sha256' });
  return { key: pems.private, cert: pems.cert };
});

export type Reply = (message: Command) => void;

interface SendersOptions {
  quirks(): CastQuirks;
  isReachable(): boolean;
  onRequest(request: CastRequest, frame: Frame, reply: Reply): void;
}

interface Sender {
  socket: Socket;
  /** The destinations that it has sent CONNECT to. Others neither hear it nor talk to it. */
  greeted: Set<string>;
  isCutOff: boolean;
  unansweredPings: number;
  /** Each keeps its messages in order: those held back by a delay, and those being written. */
  delayed: Promise<void>;
  writing: Promise<void>;
}

/** A receiver's TLS server, virtual connections and heartbeat. */
export async function createSenders({ quirks, isReachable, onRequest }: SendersOptions) {
  const senders = new Set<Sender>();
  const sockets = new Set<Socket>();

  async function write({ socket }: Sender, frame: Frame) {
    if (quirks().chatters) socket.write(encodeFrame({ ...frame, payload: '{"status":[' }));
    const bytes = quirks().oversizedFrames ? oversizedFrameStart : encodeFrame(frame);
    if (!quirks().splitsFrames) return void socket.write(bytes);
    for (const start of range(0, bytes.length, SPLIT_BYTES)) {
      socket.write(bytes.subarray(start, start + SPLIT_BYTES));
      await setImmediate();
    }
  }

  function send(sender: Sender, route: Omit<Frame, 'payload'>, message: Command) {
    if (sender.isCutOff) return;
    const frame = { ...route, payload: JSON.stringify(message) };
    const enqueue = () => {
      sender.writing = sender.writing.then(() => write(sender, frame)).catch(() => void sender.socket.destroy());
    };
    if (route.namespace === namespaces.heartbeat) return enqueue();
    const due = quirks().replyDelayMs > 0 ? setTimeout(quirks().replyDelayMs, null, { ref: false }) : null;
    sender.delayed = sender.delayed.then(() => due).then(enqueue);
  }

  function receive(sender: Sender, frame: Frame) {
    const { source, destination, namespace } = frame;
    const request = readRequest(frame.payload);
    const reply: Reply = (message) => send(sender, { source: destination, destination: source, namespace }, message);
    if (!request || sender.isCutOff) return;
    if (request.type === 'CONNECT') sender.greeted.add(destination);
    else if (request.type === 'CLOSE') sender.greeted.delete(destination);
    else if (request.type === 'PING') reply({ type: 'PONG' });
    else if (request.type === 'PONG') sender.unansweredPings = 0;
    else if (sender.greeted.has(destination)) {
      onRequest(request, frame, (message) => reply({ requestId: request.requestId, ...message }));
    }
  }

  function ping(sender: Sender) {
    if (sender.unansweredPings++ === MOST_UNANSWERED_PINGS) sender.socket.destroy();
    send(sender, { source: PLATFORM_ID, destination: '*', namespace: namespaces.heartbeat }, { type: 'PING' });
  }

  const server = tls.createServer({ ...(await castCertificate()), noDelay: true }, (socket) => {
    const sender: Sender = {
      socket,
      greeted: new Set(),
      isCutOff: false,
      unansweredPings: 0,
      delayed: Promise.resolve(),
      writing: Promise.resolve(),
    };
    const readFrames = createFrameReader();
    const pings = quirks().pingsEveryMs > 0 ? setInterval(ping, quirks().pingsEveryMs, sender) : undefined;
    senders.add(sender);
    socket.on('error', noop);
    socket.on('data', (chunk: Buffer) => {
      const [, frames] = attempt(() => readFrames(chunk));
      if (frames) frames.forEach((frame) => receive(sender, frame));
      else socket.destroy();
    });
    socket.once('close', () => {
      clearInterval(pings);
      senders.delete(sender);
    });
  });

  server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    if (!isReachable()) socket.destroy();
  });

  const hangUp = () => sockets.forEach((socket) => socket.destroy());

  return {
    hangUp,
    count: () => senders.size,
    cutOff: () => senders.forEach((sender) => (sender.isCutOff = true)),
    async listen({ address, port }: Endpoint): Promise<number> {
      await once(server.listen(port, address), 'listening');
      return (server.address() as AddressInfo).port;
    },
    broadcast(source: string, namespace: string, message: Command) {
      for (const sender of senders) {
        if (sender.greeted.has(source)) send(sender, { source, destination: '*', namespace }, message);
      }
    },
    close: () =>
      new Promise<void>((resolve) => {
        server.close(() => resolve());
        hangUp();
      }),
  };
}
