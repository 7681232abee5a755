import type { TcpConnection } from '../../ports/sockets';
import { createEmitter } from '../../shared/emitter';
import type { EventRoutes } from './eventRoutes';
import type { NativeTcp } from './nativeTcp';

/**
 * The native reader never waits for JavaScript, so after this many bytes it is held until its events are consumed.
 * That can take a frame, which caps reading at 250 MB/s.
 */
const READ_WINDOW_BYTES = 4 * 1024 * 1024;

const closedError = () => new Error('The connection is closed.');

/** Takes over a connected socket. Android crashes on any call after `destroy`, so none is made. */
export function adoptConnection(
  { module, base64 }: NativeTcp,
  routes: EventRoutes,
  id: number,
  remoteAddress: string,
): TcpConnection {
  const { on, emit } = createEmitter<{ data: [chunk: Uint8Array]; close: [] }>();
  const writes = new Map<number, { resolve(): void; reject(error: Error): void }>();
  const holds = new Set<'caller' | 'backlog'>();
  let state: 'open' | 'ending' | 'closed' = 'open';
  let nextWriteId = 0;
  let windowLeft = READ_WINDOW_BYTES;

  function hold(reason: 'caller' | 'backlog') {
    if (state === 'closed') return;
    if (holds.size === 0) module.pause(id);
    holds.add(reason);
  }

  function release(reason: 'caller' | 'backlog') {
    if (holds.delete(reason) && holds.size === 0) module.resume(id);
  }

  function receive(chunk: Uint8Array) {
    windowLeft -= chunk.length;
    if (windowLeft <= 0 && !holds.has('backlog')) {
      hold('backlog');
      setTimeout(() => {
        windowLeft = READ_WINDOW_BYTES;
        release('backlog');
      }, 0);
    }
    emit('data', chunk);
  }

  function acknowledge(writeId: number) {
    writes.get(writeId)?.resolve();
    writes.delete(writeId);
    if (state === 'ending') end();
  }

  /** Android's own `end` drops the writes that are still queued. */
  function end() {
    if (writes.size === 0) destroy();
    else state = 'ending';
  }

  function destroy() {
    if (state === 'closed') return;
    state = 'closed';
    routes.delete(id);
    // A paused reader thread on Android would wait for ever.
    holds.forEach(release);
    module.destroy(id);
    writes.forEach((write) => write.reject(closedError()));
    writes.clear();
    queueMicrotask(() => emit('close'));
  }

  routes.set(id, {
    data: ({ data }) => receive(base64.toByteArray(data)),
    written: ({ msgId, err }) => (err ? destroy() : acknowledge(msgId)),
    end,
    close: destroy,
    error: destroy,
  });
  module.setNoDelay(id, true);

  return {
    remoteAddress,
    on,
    write: (data) =>
      new Promise((resolve, reject) => {
        if (state !== 'open') return reject(closedError());
        // iOS never acknowledges an empty write.
        if (data.length === 0) return resolve();
        module.write(id, base64.fromByteArray(data), nextWriteId);
        writes.set(nextWriteId++, { resolve, reject });
      }),
    pause: () => hold('caller'),
    resume: () => release('caller'),
    end,
    destroy,
  };
}
