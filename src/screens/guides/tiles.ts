import type { Tile } from '../cast/TileGrid';

export const guidesTiles: Tile[] = [];
