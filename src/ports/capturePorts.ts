export type CapturePorts = object;
