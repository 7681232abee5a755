import type { PermissionKind, PermissionStatus } from '../../src/ports/permissions';

/** What belongs to the phone rather than to the app, and so outlasts a restart of the app. */
export interface PhoneState {
  hasWifi: boolean;
  /** A kind that is missing has not been asked for yet. */
  permissions: Partial<Record<PermissionKind, PermissionStatus>>;
  showing: 'app' | 'home' | 'lock' | 'settings';
  appearance: 'system' | 'light' | 'dark';
  /** The notification behind which the app keeps running. */
  notice: { title: string; text: string } | null;
  wakeLocks: number;
  /** Links that the app handed to other apps. */
  openedLinks: string[];
}

export const newPhone: PhoneState = {
  hasWifi: true,
  permissions: {},
  showing: 'app',
  appearance: 'system',
  notice: null,
  wakeLocks: 0,
  openedLinks: [],
};

export const permissionNames: Record<PermissionKind, string> = {
  localNetwork: 'Local network',
  camera: 'Camera',
  microphone: 'Microphone',
  photoLibrary: 'Photo library',
  musicLibrary: 'Music library',
};

export const permissionKinds = Object.keys(permissionNames) as PermissionKind[];
