import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '../../components/kit';
import type { StackParams, TabParams } from '../../shared/routes';

/** One area's part of the navigation. Screens read their params with `useRoute`. */
export interface AreaRoutes {
  tab?: { name: keyof TabParams; component: ComponentType; label: ParseKeys; icon: IconName; activeIcon: IconName };
  screens?: {
    name: keyof StackParams;
    component: ComponentType;
    showsNowPlaying?: boolean;
    options?: NativeStackNavigationOptions;
  }[];
}
