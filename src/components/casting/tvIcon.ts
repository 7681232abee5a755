import type { Tv } from '../../features/devices/tvs';
import type { IconName } from '../kit';

export function tvIcon(tv: Tv | null, isConnected: boolean): IconName {
  const shape = tv?.audioOnly ? 'volume-high' : 'tv';
  return isConnected ? shape : `${shape}-outline`;
}
