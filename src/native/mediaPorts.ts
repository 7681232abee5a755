import type { MediaPorts } from '../ports/mediaPorts';

export const createMediaPorts = (): MediaPorts => ({});
