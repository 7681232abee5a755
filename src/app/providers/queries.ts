import { QueryClient } from '@tanstack/react-query';

// Queries read the phone, not the internet: they must not wait for a connection, and a second try gains nothing.
const local = { networkMode: 'always', retry: false } as const;

/** It holds the services, so it outlives the root, which Android mounts again when the app is reopened in mid-cast. */
export const queries = new QueryClient({ defaultOptions: { queries: local, mutations: local } });
