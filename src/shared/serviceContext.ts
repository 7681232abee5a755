import { createContext, useContext, type Context } from 'react';

/** A context for a service that lives as long as the app, and the hook that reads it. */
export function createServiceContext<Service>(name: string): [Context<Service | null>, () => Service] {
  const ServiceContext = createContext<Service | null>(null);
  ServiceContext.displayName = name;

  function useService(): Service {
    const service = useContext(ServiceContext);
    if (service === null) throw new Error(`${name} has no provider`);
    return service;
  }

  return [ServiceContext, useService];
}
