import type { Wifi } from '../../src/ports/wifi';
import { createEmitter } from '../../src/shared/emitter';
import type { Connection } from './connection';

export function createWifi({ host, phone }: Connection): Wifi {
  const { on, emit } = createEmitter<{ changed: [address: string | null] }>();
  const address = () => (phone.getState().hasWifi ? host.setup.address : null);
  phone.subscribe(({ hasWifi }, before) => hasWifi !== before.hasWifi && emit('changed', address()));
  return { on, address: async () => address() };
}
