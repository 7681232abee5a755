import type { CapturePorts } from '../ports/capturePorts';

export const createCapturePorts = (): CapturePorts => ({});
