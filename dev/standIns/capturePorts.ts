import type { CapturePorts } from '../../src/ports/capturePorts';
import type { Connection } from './connection';

export const createCapturePorts = (_connection: Connection): CapturePorts => ({});
