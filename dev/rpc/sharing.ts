import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Emits, Unsubscribe } from '../../src/ports/events';

type Watch<State> = (listener: (state: State) => void) => unknown;

/** Lets the other end follow a store until `signal` aborts. */
export function shareStore<State>(store: StoreApi<State>, signal: AbortSignal): Watch<State> {
  return (listener) => {
    listener(store.getState());
    signal.addEventListener(
      'abort',
      store.subscribe((state) => listener(state)),
    );
  };
}

/** A copy of a store that the other end shares. */
export async function mirrorStore<State>(watch: Watch<State>): Promise<StoreApi<State>> {
  return new Promise((resolve) => {
    let store: StoreApi<State> | undefined;
    watch((state) => (store ? store.setState(state, true) : resolve((store = createStore(() => state)))));
  });
}

/** Gives the other end's `on` its synchronous unsubscribe back. */
export function remoteEvents<Events extends { [Name in keyof Events]: unknown[] }>(remote: {
  on(name: never, listener: never): Promise<() => unknown>;
}): Emits<Events> {
  return {
    on(name, listener): Unsubscribe {
      let isListening = true;
      const hear: typeof listener = (...args) => void (isListening && listener(...args));
      const subscribed = remote.on(name as never, hear as never);
      return () => {
        isListening = false;
        void subscribed.then((unsubscribe) => unsubscribe());
      };
    },
  };
}
