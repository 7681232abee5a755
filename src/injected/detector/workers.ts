import { after, type Frame } from './hooks';
import type { Traffic } from './traffic';

const MAX_VALUES = 200;
const MAX_STRING = 100_000;

/** The message's strings as JSON. It skips binary data and runs none of the page's getters. */
function textOf(message: unknown): string {
  let budget = MAX_VALUES;
  function copy(value: unknown): unknown {
    if (--budget < 0) return undefined;
    if (typeof value === 'string') return value.slice(0, MAX_STRING);
    if (!value || typeof value !== 'object' || ArrayBuffer.isView(value)) return undefined;
    if (Array.isArray(value)) return value.slice(0, budget).map(copy);
    const keys = Object.keys(value).slice(0, budget);
    return Object.fromEntries(keys.map((key) => [key, copy(Object.getOwnPropertyDescriptor(value, key)?.value)]));
  }
  return JSON.stringify(copy(message)) ?? '';
}

/** A worker's own requests are out of reach, but the URLs pass through its messages. So do a socket's. */
export function watchWorkers(frame: Frame, traffic: Traffic) {
  const heard = new WeakSet<Event>();
  function look(message: unknown) {
    const text = message ? textOf(message) : '';
    traffic.noteText(text, text, 'message');
  }

  after(frame.Worker.prototype, 'postMessage', (_, [message]) => look(message));
  after(frame.MessagePort.prototype, 'postMessage', (_, [message]) => look(message));
  after(frame.MessageEvent.prototype, 'data', (event, _, message) => {
    if (!message || event.target === frame || heard.has(event)) return;
    heard.add(event);
    look(message);
  });
}
