import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.sofabeam.mobile';
const colors = { accent: '#a34c0a', lightCanvas: '#f8f3ea', darkCanvas: '#14110d' };

/** Apple grants this entitlement on request, and signing fails if it is declared before then. */
const hasMulticastEntitlement = process.env.IOS_MULTICAST_ENTITLEMENT === '1';

const reasons = {
  localNetwork: 'Sofabeam finds TVs on your Wi-Fi, sends them what you cast, and receives files from your computer.',
  camera: 'Sofabeam uses the camera so that you can take a photo or a video and show it on your TV.',
  microphone: 'Sofabeam uses the microphone to record voice memos and the sound of your videos.',
  photos: 'Sofabeam lists your photos and videos so that you can show them on your TV.',
};

/** Media that iOS has no type of its own for. */
const importedTypes = [
  { id: 'org.matroska.mkv', kind: 'public.movie', extensions: ['mkv'] },
  { id: 'org.xiph.ogg-audio', kind: 'public.audio', extensions: ['ogg', 'oga', 'opus'] },
];

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  entitlements: hasMulticastEntitlement ? { 'com.apple.developer.networking.multicast': true } : {},
  infoPlist: {
    NSLocalNetworkUsageDescription: reasons.localNetwork,
    // The second is the app's own probe for the local-network permission.
    NSBonjourServices: ['_googlecast._tcp', '_lnprobe._tcp'],
    // TVs and many video links speak plain HTTP. Any narrower key beside this one would cancel it.
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Videos, music and photos',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: ['public.movie', 'public.audio', 'public.image'],
      },
    ],
    UTImportedTypeDeclarations: importedTypes.map(({ id, kind, extensions }) => ({
      UTTypeIdentifier: id,
      UTTypeConformsTo: [kind],
      UTTypeTagSpecification: { 'public.filename-extension': extensions },
    })),
    // iOS then hands over a copy, which needs no security scope to read.
    LSSupportsOpeningDocumentsInPlace: false,
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/monochrome-icon.png',
    backgroundColor: colors.accent,
  },
  blockedPermissions: [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: ['video/*', 'audio/*', 'image/*'].map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const plugins: ExpoConfig['plugins'] = [
  // Its scheme would be added to the media intent filter too.
  ['expo-dev-client', { addGeneratedScheme: false }],
  ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-light.png',
      imageWidth: 180,
      backgroundColor: colors.lightCanvas,
      dark: { image: './assets/splash-dark.png', backgroundColor: colors.darkCanvas },
    },
  ],
  [
    'expo-camera',
    { cameraPermission: reasons.camera, microphonePermission: reasons.microphone, barcodeScannerEnabled: false },
  ],
  ['expo-audio', { microphonePermission: reasons.microphone, enableBackgroundPlayback: true }],
  [
    'expo-media-library',
    { photosPermission: reasons.photos, savePhotosPermission: false, preventAutomaticLimitedAccessAlert: true },
  ],
  ['./plugins/withCastingService.ts', { icon: './assets/notification-icon.png' }],
  ['./plugins/withAsyncStorageSize.ts', { megabytes: 64 }],
];

export default {
  name: 'Sofabeam',
  slug: 'sofabeam',
  scheme: 'sofabeam',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: colors.accent,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios,
  android,
  plugins,
} satisfies ExpoConfig;
