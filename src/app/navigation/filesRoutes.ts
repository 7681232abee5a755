import type { FolderId } from '../../features/files/records';
import { FilesScreen } from '../../screens/files/FilesScreen';
import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface TabParams {
    Files: { folderId: FolderId } | undefined;
  }
}

export const filesRoutes: AreaRoutes = {
  tab: { name: 'Files', component: FilesScreen, label: 'files.tab', icon: 'folder-outline', activeIcon: 'folder' },
};
