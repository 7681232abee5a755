import type { Tile } from '../cast/TileGrid';

export const captureTiles: Tile[] = [];
