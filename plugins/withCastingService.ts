import { cp } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const ICON = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Unlike `dataSync`, this type has no daily time limit. */
const withServiceType: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE),
      {
        $: { 'android:name': SERVICE, 'android:exported': 'false', 'android:foregroundServiceType': 'connectedDevice' },
      },
    ];
    return manifest;
  });

const withNotificationIcon: ConfigPlugin<string> = (config, icon) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const { projectRoot, platformProjectRoot } = project.modRequest;
      await cp(path.join(projectRoot, icon), path.join(platformProjectRoot, ICON));
      return project;
    },
  ]);

/** What react-native-background-actions needs on Android and does not declare itself. */
const withCastingService: ConfigPlugin<{ icon: string }> = (config, { icon }) =>
  AndroidConfig.Permissions.withPermissions(withNotificationIcon(withServiceType(config), icon), [
    'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
  ]);

export default withCastingService;
