import { noop } from 'es-toolkit/function/noop';
import type { Emits } from '../../ports/events';
import type { TcpConnection } from '../../ports/sockets';
import { CastError } from '../../shared/castError';
import { createEmitter } from '../../shared/emitter';
import { withDeadline } from '../../shared/deadline';
import { createFrameReader, encodeFrame, type Frame } from './frames';
import { readMessage, type Message } from './messages';
import { namespaces, PLATFORM_ID, type Command } from './protocol';

const SENDER_ID = 'sender-0';
const HEARTBEAT_MS = 5_000;
const LONGEST_SILENCE_MS = 2 * HEARTBEAT_MS;
/** Twice this leaves a command the time to go again over a new connection. */
const PROBE_MS = 2_000;

type ChannelEvents = { message: [message: Message, frame: Frame] };

/** Requests and replies over one TLS connection. */
export interface Channel extends Emits<ChannelEvents> {
  /** Resolves after listeners have heard the reply, or with null when the destination goes away instead. */
  request(destination: string, namespace: string, command: Command, timeoutMs: number): Promise<Message | null>;
  /** The destination is known to be gone. */
  forget(destination: string): void;
  isOpen(): boolean;
  /** A request has timed out, so new ones may be stuck behind it. */
  hasStalled(): boolean;
  close(): void;
}

interface PendingRequest {
  destination: string;
  resolve(reply: Message | null): void;
  reject(error: CastError): void;
}

export function createChannel(connection: TcpConnection): Channel {
  const events = createEmitter<ChannelEvents>();
  const readFrames = createFrameReader();
  const greeted = new Set<string>();
  const pending = new Map<number, PendingRequest>();
  // Replies to other senders are broadcast with their request ids, so ours start where theirs are unlikely to be.
  let lastRequestId = Math.floor((1 + Math.random()) * 1e8);
  let lastHeardAt = Date.now();
  let probe: ReturnType<typeof setTimeout> | undefined;
  let closedBy: CastError | null = null;
  let hasStalled = false;

  function close(reason = new CastError('unreachable', 'The connection to the TV closed')) {
    if (closedBy) return;
    closedBy = reason;
    clearInterval(heartbeat);
    clearTimeout(probe);
    connection.destroy();
    pending.forEach(({ reject }) => reject(reason));
  }

  /** Timers stand still while an app is suspended, and the TV hangs up meanwhile, so the clock decides. */
  function isOpen() {
    if (Date.now() - lastHeardAt >= LONGEST_SILENCE_MS) close();
    return !closedBy;
  }

  function write(destination: string, namespace: string, command: Command) {
    const frame = encodeFrame({ source: SENDER_ID, destination, namespace, payload: JSON.stringify(command) });
    connection.write(frame).then(noop, () => close());
  }

  const ping = () => write(PLATFORM_ID, namespaces.heartbeat, { type: 'PING' });

  /** Android reports no reset. A TV that is only busy still answers a ping. */
  function expectAnswer() {
    probe ??= setTimeout(() => {
      probe = setTimeout(() => close(), PROBE_MS);
      ping();
    }, PROBE_MS);
  }

  function forget(destination: string) {
    greeted.delete(destination);
    for (const request of pending.values()) if (request.destination === destination) request.resolve(null);
  }

  function receive(frame: Frame) {
    const message = readMessage(frame.payload);
    if (!message || closedBy) return;
    if (message.type === 'PING') return write(PLATFORM_ID, namespaces.heartbeat, { type: 'PONG' });
    if (message.type === 'CLOSE') {
      if (frame.source === PLATFORM_ID) return close();
      forget(frame.source);
    }
    events.emit('message', message, frame);
    if (message.type !== 'LAUNCH_STATUS')
      pending.get(message.requestId || message.launchRequestId || 0)?.resolve(message);
  }

  async function request(destination: string, namespace: string, command: Command, timeoutMs: number) {
    if (closedBy) throw closedBy;
    const requestId = ++lastRequestId;
    if (!greeted.has(destination)) write(destination, namespaces.connection, { type: 'CONNECT' });
    greeted.add(destination);
    write(destination, namespace, { ...command, requestId });
    const reply = new Promise<Message | null>((resolve, reject) =>
      pending.set(requestId, { destination, resolve, reject }),
    );
    expectAnswer();
    const timely = withDeadline(reply, timeoutMs);
    timely.catch(() => (hasStalled = true));
    return timely.finally(() => pending.delete(requestId));
  }

  const heartbeat = setInterval(() => {
    if (!isOpen()) return;
    expectAnswer();
    ping();
  }, HEARTBEAT_MS);

  connection.on('close', () => close());
  connection.on('data', (chunk) => {
    lastHeardAt = Date.now();
    clearTimeout(probe);
    probe = undefined;
    try {
      readFrames(chunk).forEach(receive);
    } catch (error) {
      if (!(error instanceof CastError)) throw error;
      close(error);
    }
  });

  return { on: events.on, request, forget, isOpen, hasStalled: () => hasStalled, close: () => close() };
}
