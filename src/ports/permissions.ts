export type PermissionKind = 'localNetwork' | 'camera' | 'microphone' | 'photoLibrary' | 'musicLibrary';

/** `limited` is a library of which the viewer shared only a part. */
export type PermissionStatus = 'granted' | 'limited' | 'denied';

export interface Permissions {
  /** Shows the system's prompt if the system still allows one. */
  request(kind: PermissionKind): Promise<PermissionStatus>;
  /** Reads the answer again, after `request`, with no new prompt. */
  check(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
