import { createNanoEvents } from 'nanoevents';
import type { Emits } from '../ports/events';

export interface Emitter<Events extends { [Name in keyof Events]: unknown[] }> extends Emits<Events> {
  emit<Name extends keyof Events>(name: Name, ...args: Events[Name]): void;
}

/** Both methods are bound, so `on` can be handed out alone. */
export function createEmitter<Events extends { [Name in keyof Events]: unknown[] }>(): Emitter<Events> {
  const events = createNanoEvents() as Emitter<Events>;
  return { on: events.on.bind(events), emit: events.emit.bind(events) };
}
