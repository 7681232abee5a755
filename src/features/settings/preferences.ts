import { z } from 'zod';
import type { Unsubscribe } from '../../ports/events';
import type { Repository } from '../../ports/repository';
import { openCollection } from '../storage/collection';

const settingsSchema = z.object({
  id: z.literal('settings'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  autoConnect: z.boolean().catch(true),
  slideshowSec: z.literal([3, 5, 10]).catch(5),
  transferPort: z.int().min(1024).max(65535).catch(8080),
});

export type Settings = Omit<z.infer<typeof settingsSchema>, 'id'>;

export interface Preferences {
  get(): Settings;
  change(changes: Partial<Settings>): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export async function openPreferences(repository: Repository): Promise<Preferences> {
  const records = await openCollection(repository, 'settings', settingsSchema);
  const defaults = settingsSchema.parse({ id: 'settings' });
  const get = () => records.get(defaults.id) ?? defaults;

  return { get, change: (changes) => records.put([{ ...get(), ...changes }]), subscribe: records.subscribe };
}
