export interface Measures {
  durationSec: number | null;
  width: number | null;
  height: number | null;
}

export interface Size {
  width: number;
  height: number;
}

/** Looks inside local media. Both reject when the phone cannot decode the file. */
export interface MediaTools {
  measure(uri: string, kind: 'video' | 'audio' | 'photo'): Promise<Measures>;
  /** An upright JPEG of a photo, or of an early frame of a video, as a temporary file for `FileStore.move`. */
  drawJpeg(uri: string, kind: 'video' | 'photo', atMost: Size): Promise<string>;
}
