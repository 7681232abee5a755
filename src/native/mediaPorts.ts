import type { MediaPorts } from '../ports/mediaPorts';
import { createDeviceLibrary } from './deviceLibrary';

export const createMediaPorts = (): MediaPorts => ({ library: createDeviceLibrary() });
