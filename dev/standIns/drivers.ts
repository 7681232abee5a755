import { mapValues } from 'es-toolkit/object/mapValues';
import type { CastDriverEvents, CastDrivers } from '../../src/ports/castDriver';
import { remoteEvents } from '../rpc/sharing';
import type { Connection } from './connection';

export function createDrivers({ host }: Connection): CastDrivers {
  return mapValues(host.lan.drivers, (driver) => ({ ...driver, ...remoteEvents<CastDriverEvents>(driver) }));
}
