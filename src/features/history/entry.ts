import { z } from 'zod';
import { webVideoSchema } from '../detection/webVideo';

export const historyEntrySchema = webVideoSchema.extend({
  id: z.string(),
  playedAt: z.iso.datetime(),
  lastPositionSec: z.number().nonnegative(),
});

export type WebHistoryEntry = z.infer<typeof historyEntrySchema>;
