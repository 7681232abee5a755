import type { Tile } from '../cast/TileGrid';

export const captureTiles: Tile[] = [
  { label: 'capture.camera.title', icon: 'camera', open: (navigation) => navigation.navigate('Camera') },
  { label: 'capture.memos.title', icon: 'mic', open: (navigation) => navigation.navigate('VoiceMemos') },
];
