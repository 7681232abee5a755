export type Frame = Window & typeof globalThis;

/** A fault in the detector must never reach the page's error handlers. */
export function quietly<Args extends unknown[]>(work: (...args: Args) => unknown) {
  return (...args: Args): void => {
    try {
      const result = work(...args);
      if (result) Promise.resolve(result).catch(() => undefined);
    } catch {
      // The page goes on as if nobody had looked.
    }
  };
}

/** Capturing, so that it hears events that do not bubble, and hears them before the page. */
export function listen<Heard extends Event>(target: EventTarget, names: string, listener: (event: Heard) => unknown) {
  const heard = quietly(listener) as EventListener;
  for (const name of names.split(' ')) target.addEventListener(name, heard, { capture: true, passive: true });
}

type Observer<Owner> = (self: Owner, args: unknown[], result: unknown) => unknown;

/** Calls `observer` after a method or a getter. A proxy keeps the original's name, length and native look. */
export function after<Owner extends object>(owner: Owner, name: keyof Owner, observer: Observer<Owner>) {
  const descriptor = Object.getOwnPropertyDescriptor(owner, name);
  if (!descriptor?.configurable) return;
  const slot = descriptor.get ? 'get' : 'value';
  const observe = quietly(observer);
  const watched = new Proxy(descriptor[slot] as (...args: unknown[]) => unknown, {
    apply(original, self: Owner, args: unknown[]) {
      const result = Reflect.apply(original, self, args);
      observe(self, args, result);
      return result;
    },
  });
  Object.defineProperty(owner, name, { [slot]: watched });
}
