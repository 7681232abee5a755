import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import type { GranularPermission, PermissionResponse } from 'expo-media-library';
import { Linking, Platform } from 'react-native';
import type { PermissionKind, Permissions, PermissionStatus } from '../ports/permissions';
import { localNetwork } from './localNetwork';

type Permission = Record<'check' | 'request', () => Promise<PermissionStatus>>;

function toStatus({ granted, accessPrivileges }: PermissionResponse): PermissionStatus {
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'granted';
}

function expoPermission(read: () => Promise<PermissionResponse>, ask: () => Promise<PermissionResponse>): Permission {
  return {
    check: async () => toStatus(await read()),
    async request() {
      // Asking again would reopen Android's picker over a library that is shared in part.
      const current = await read();
      return toStatus(current.granted ? current : await ask());
    },
  };
}

function library(media: GranularPermission[]) {
  const writeOnly = false;
  return expoPermission(
    () => getPermissionsAsync(writeOnly, media),
    () => requestPermissionsAsync(writeOnly, media),
  );
}

const nothingToAsk: Permission = { check: async () => 'granted', request: async () => 'granted' };

const byKind: Record<PermissionKind, Permission> = {
  localNetwork,
  camera: expoPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  microphone: expoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  photoLibrary: library(['photo', 'video']),
  // The library holds no music on iOS, where this request would ask for the photos instead.
  musicLibrary: Platform.OS === 'android' ? library(['audio']) : nothingToAsk,
};

export const permissions: Permissions = {
  request: (kind) => byKind[kind].request(),
  check: (kind) => byKind[kind].check(),
  openSettings: () => Linking.openSettings(),
};
