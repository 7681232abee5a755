import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { dependencies, version } from '../../package.json';

const root = path.join(import.meta.dirname, '../..');
const workspace = mkdtempSync(path.join(tmpdir(), 'sofabeam-prebuild-'));

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => ['uses-permission', 'service', 'intent-filter', 'data'].includes(name),
});

async function prebuild(platform, multicast) {
  const copy = path.join(workspace, platform);
  for (const entry of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    cpSync(path.join(root, entry), path.join(copy, entry), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  await promisify(execFile)(
    process.execPath,
    [path.join(root, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: copy,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', IOS_MULTICAST_ENTITLEMENT: multicast },
    },
  );
  return { read: (file) => readFileSync(path.join(copy, file), 'utf8') };
}

let project;
let entitled;

beforeAll(async () => {
  [project, entitled] = await Promise.all([prebuild('all', ''), prebuild('ios', '1')]);
}, 180_000);

afterAll(() => rmSync(workspace, { recursive: true }));

describe('the iOS project', () => {
  const info = () => plist.parse(project.read('ios/Sofabeam/Info.plist'));
  const entitlements = ({ read }) => plist.parse(read('ios/Sofabeam/Sofabeam.entitlements'));

  test('explains each permission that the app uses, and names no other', () => {
    const reasons = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Sofabeam .*photo/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Sofabeam .*TVs/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Sofabeam .*memos/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Sofabeam .*photos/),
    });
  });

  test('may browse for Cast TVs, probe the permission and speak plain HTTP', () => {
    expect(info().NSBonjourServices).toEqual(expect.arrayContaining(['_googlecast._tcp', '_lnprobe._tcp']));
    expect(info().NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('declares the multicast entitlement only when told to', () => {
    expect(entitlements(project)).toEqual({});
    expect(entitlements(entitled)).toEqual({ 'com.apple.developer.networking.multicast': true });
  });

  test('takes copies of media from other apps, and plays music in the background', () => {
    expect(info()).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.movie', 'public.audio', 'public.image'] }],
      LSSupportsOpeningDocumentsInPlace: false,
      UIBackgroundModes: ['audio'],
    });
  });

  test('runs on iPhone and iPad, turned either way, light or dark', () => {
    expect(project.read('ios/Sofabeam.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(info()).toMatchObject({ CFBundleShortVersionString: version, UIUserInterfaceStyle: 'Automatic' });
    expect(info().UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(project.read('ios/Sofabeam/Images.xcassets/SplashScreenLogo.imageset/Contents.json')).toContain('"dark"');
  });
});

describe('the Android project', () => {
  const manifest = () => xml.parse(project.read('android/app/src/main/AndroidManifest.xml')).manifest;
  const resource = (file) => project.read(`android/app/src/main/res/${file}`);

  test('ends up with these permissions and no others, its libraries included', () => {
    const libraries = Object.keys(dependencies)
      .map((name) => path.join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => existsSync(file))
      .map((file) => xml.parse(readFileSync(file)).manifest);
    const declared = [manifest(), ...libraries].flatMap((each) => each['uses-permission'] ?? []);
    const removed = declared.filter(({ node }) => node === 'remove').map(({ name }) => name);
    const kept = declared.map(({ name }) => name).filter((name) => !removed.includes(name));

    expect([...new Set(kept)].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'CHANGE_NETWORK_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'WAKE_LOCK',
    ]);
  });

  test('speaks plain HTTP in release builds, and backs nothing up to the cloud', () => {
    expect(manifest().application).toMatchObject({ usesCleartextTraffic: 'true', allowBackup: 'false' });
  });

  test('has one private service for casting and one for music', () => {
    expect(
      manifest()
        .application.service.map((s) => [s.name, s.foregroundServiceType, s.exported])
        .sort(),
    ).toEqual([
      ['com.asterinet.react.bgactions.RNBackgroundActionsTask', 'connectedDevice', 'false'],
      ['expo.modules.audio.service.AudioControlsService', 'mediaPlayback', 'false'],
    ]);
    expect(resource('drawable-xxxhdpi/notification_icon.png')).toContain('PNG');
  });

  test('is offered under "Open with" for media, and turns with the phone', () => {
    const { activity } = manifest().application;
    expect(activity.screenOrientation).toBe('unspecified');
    expect(activity['intent-filter']).toContainEqual(
      expect.objectContaining({
        action: { name: 'android.intent.action.VIEW' },
        category: { name: 'android.intent.category.DEFAULT' },
        data: ['video/*', 'audio/*', 'image/*'].map((mimeType) => ({ scheme: 'content', mimeType })),
      }),
    );
  });

  test('has room for a large library of records', () => {
    expect(project.read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test('has a themed icon, and a splash in the colour of the first screen', () => {
    expect(resource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(resource('values/colors.xml')).toContain('"splashscreen_background">#f8f3ea');
    expect(resource('values-night/colors.xml')).toContain('"splashscreen_background">#14110d');
  });
});
