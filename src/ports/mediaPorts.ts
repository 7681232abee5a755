import type { DeviceLibrary } from './deviceLibrary';

export interface MediaPorts {
  library: DeviceLibrary;
}
