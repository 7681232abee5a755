import { WifiTransferScreen } from '../../screens/transfer/WifiTransferScreen';
import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface StackParams {
    WifiTransfer: undefined;
  }
}

export const transferRoutes: AreaRoutes = {
  screens: [{ name: 'WifiTransfer', component: WifiTransferScreen, showsNowPlaying: true }],
};
