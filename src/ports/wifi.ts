import type { Emits } from './events';

/** The phone's IPv4 address on Wi-Fi, or null with no Wi-Fi. Wi-Fi without internet counts. */
export interface Wifi extends Emits<{ changed: [address: string | null] }> {
  /** Never a zero or link-local address. */
  address(): Promise<string | null>;
}
