import type { NavigatorScreenParams } from '@react-navigation/native';

/** Each area adds its tabs to this, beside its route list in `app/navigation`. */
export interface TabParams {
  Cast: undefined;
}

/** Each area adds the screens that open over the tabs to this, in the same way. */
export interface StackParams {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
}

// React Navigation takes an object type, not an interface.
export type TabRoutes = { [Name in keyof TabParams]: TabParams[Name] };
export type StackRoutes = { [Name in keyof StackParams]: StackParams[Name] };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
