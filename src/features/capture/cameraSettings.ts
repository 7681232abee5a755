import type { CameraMode, Facing, Flash } from '../../ports/camera';

export interface CameraSettings {
  mode: CameraMode;
  facing: Facing;
  flash: Flash;
}

export const firstSettings: CameraSettings = { mode: 'photo', facing: 'back', flash: 'off' };

/** A video can only be lit throughout, and only by the lamp on the back. */
export function flashChoices({ mode, facing }: CameraSettings): Flash[] {
  if (mode === 'photo') return ['off', 'auto', 'on'];
  return facing === 'back' ? ['off', 'on'] : ['off'];
}

export function withNextFlash(settings: CameraSettings): CameraSettings {
  const choices = flashChoices(settings);
  return { ...settings, flash: choices[choices.indexOf(settings.flash) + 1] ?? 'off' };
}

export function changed(settings: CameraSettings, change: Partial<CameraSettings>): CameraSettings {
  const next = { ...settings, ...change };
  return flashChoices(next).includes(next.flash) ? next : { ...next, flash: 'off' };
}
