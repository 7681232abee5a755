import type { MediaPorts } from '../../src/ports/mediaPorts';
import { remoteEvents } from '../rpc/sharing';
import type { Connection } from './connection';

export const createMediaPorts = ({ host }: Connection): MediaPorts => ({
  library: { ...host.media, ...remoteEvents<{ changed: [] }>(host.media) },
});
