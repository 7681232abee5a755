import type { MediaPorts } from '../../src/ports/mediaPorts';
import type { Connection } from './connection';

export const createMediaPorts = (_connection: Connection): MediaPorts => ({});
