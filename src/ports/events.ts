export type Unsubscribe = () => void;

/** `Events` maps each event's name to its arguments. */
export interface Emits<Events extends { [Name in keyof Events]: unknown[] }> {
  on<Name extends keyof Events>(name: Name, listener: (...args: Events[Name]) => void): Unsubscribe;
}
