import type { ComponentType, Ref } from 'react';

export type CameraMode = 'photo' | 'video';
export type Facing = 'back' | 'front';
export type Flash = 'off' | 'auto' | 'on';

export interface Shot {
  /** Relative to the document directory. */
  path: string;
  width?: number;
  height?: number;
}

export interface Camera {
  /** An upright JPEG. */
  takePhoto(): Promise<Shot>;
  /** H.264, until `stop` aborts or the system takes the camera away. */
  film(stop: AbortSignal): Promise<Shot>;
}

export interface ViewfinderProps {
  ref: Ref<Camera>;
  mode: CameraMode;
  facing: Facing;
  /** For a video, `on` keeps the light lit. */
  flash: Flash;
  hasSound: boolean;
  onReady(): void;
  onFailed(): void;
}

/** Fills its parent with what the camera sees. */
export type Viewfinder = ComponentType<ViewfinderProps>;
