import { DevicePickerScreen } from '../../screens/devicePicker/DevicePickerScreen';
import { RemoteScreen } from '../../screens/remote/RemoteScreen';
import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface TabParams {
    Remote: undefined;
  }
  interface StackParams {
    DevicePicker: undefined;
  }
}

export const remoteRoutes: AreaRoutes = {
  tab: {
    name: 'Remote',
    component: RemoteScreen,
    label: 'remote.title',
    icon: 'play-circle-outline',
    activeIcon: 'play-circle',
  },
  screens: [{ name: 'DevicePicker', component: DevicePickerScreen }],
};
