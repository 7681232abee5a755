import type { NativeTcp, TcpEvents } from './nativeTcp';

type Handlers = { [Name in keyof TcpEvents]?: (event: TcpEvents[Name]) => void };

/** Who hears the events of each socket, by its id. */
export type EventRoutes = Map<number, Handlers>;

const EVENT_NAMES = ['listening', 'connection', 'connect', 'data', 'written', 'end', 'close', 'error'] as const;

export function routeEvents({ module, events }: NativeTcp): EventRoutes {
  const routes: EventRoutes = new Map();
  // These can cross with the call that gave up on them.
  const unwanted: Handlers = {
    connect: ({ id }) => module.destroy(id),
    connection: ({ info }) => module.destroy(info.id),
  };
  EVENT_NAMES.forEach(<Name extends keyof TcpEvents>(name: Name) => {
    events.addListener(name, (event) => (routes.get(event.id)?.[name] ?? unwanted[name])?.(event));
  });
  return routes;
}
