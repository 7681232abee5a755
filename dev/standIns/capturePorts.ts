import type { CapturePorts } from '../../src/ports/capturePorts';
import type { Connection } from './connection';
import { createViewfinder } from './Viewfinder';

export const createCapturePorts = (connection: Connection): CapturePorts => ({
  Viewfinder: createViewfinder(connection),
  recorder: { start: connection.host.capture.record },
  findLeftovers: connection.host.capture.findLeftovers,
});
