import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';
import { createBirpc } from 'birpc';
import { dropRightWhile } from 'es-toolkit/array/dropRightWhile';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';
import { noop } from 'es-toolkit/function/noop';
import { packError, unpackError, type PackedError } from './errors';

/** A value as the other end gets it: its data copied, and its functions asynchronous. */
export type Remote<Value> = Value extends (...args: infer Args) => infer Result
  ? (...args: Args) => Promise<Remote<Awaited<Result>>>
  : Value extends Uint8Array | Date | Error
    ? Value
    : Value extends object
      ? { [Key in keyof Value]: Remote<Value[Key]> }
      : Value;

/** What a browser's WebSocket and the `ws` package's have in common. */
interface Socket {
  binaryType: string;
  readonly readyState: number;
  readonly OPEN: number;
  send(data: Uint8Array<ArrayBuffer>): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

type AnyFunction = (...args: unknown[]) => unknown;

interface Peer {
  offer(): unknown;
  invoke(id: number, args: unknown[]): unknown;
  release(id: number): void;
}

/**
 * Offers a value to the other end of an open socket, and resolves with what that end offers. Functions cross by
 * reference wherever they stand, so callbacks and handles need no protocol of their own. Calls never settle once the
 * socket has closed, as when a process dies.
 */
export function link<Theirs>(socket: Socket, ours: object): Promise<Remote<Theirs>> {
  const lent = new Map<number, AnyFunction>();
  const borrowed = new FinalizationRegistry<number>((id) => void peer.release(id));
  const extensionCodec = new ExtensionCodec();
  let lastId = 0;

  extensionCodec.register({
    type: 0,
    encode(value) {
      if (typeof value !== 'function') return null;
      lent.set(++lastId, value as AnyFunction);
      return encode(lastId);
    },
    decode(data) {
      const id = decode(data) as number;
      // MessagePack would turn an argument that was left out into null.
      const call: AnyFunction = (...args) => peer.invoke(id, dropRightWhile(args, isUndefined));
      borrowed.register(call, id);
      return call;
    },
  });
  extensionCodec.register({
    type: 1,
    encode: (value) => (value instanceof Error ? encode(packError(value)) : null),
    decode: (data) => unpackError(decode(data) as PackedError),
  });

  socket.binaryType = 'arraybuffer';
  const peer = createBirpc<Peer, Peer>(
    { offer: () => ours, invoke: (id, args) => lent.get(id)?.(...args), release: (id) => void lent.delete(id) },
    {
      post: (data: Uint8Array<ArrayBuffer>) => (socket.readyState === socket.OPEN ? socket.send(data) : noop()),
      on: (receive) => socket.addEventListener('message', ({ data }) => receive(data)),
      serialize: (message) => encode(message, { extensionCodec, ignoreUndefined: true }),
      deserialize: (data: ArrayBuffer) => decode(data, { extensionCodec }),
      timeout: -1,
    },
  );
  return peer.offer() as Promise<Remote<Theirs>>;
}
