import type { Facing } from '../../src/ports/camera';
import { drawArtwork } from '../site/studio/artwork';

/** The stand-in camera pans across a drawing and back in this time. */
export const PAN_SEC = 16;
export const drawing = { width: 1280, height: 720 };
export const VIEW_WIDTH = 540;

export const sceneFacing = (facing: Facing) => drawArtwork(facing === 'back' ? 'harbour' : 'orchard');

/** From 0 at the drawing's left edge to 1 at its right. */
export const panAt = (seconds: number) => (1 - Math.cos((2 * Math.PI * seconds) / PAN_SEC)) / 2;
