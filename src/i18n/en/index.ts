import { notices } from './notices';

export const en = { notices } as const;
