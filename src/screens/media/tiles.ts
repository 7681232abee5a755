import type { Tile } from '../cast/TileGrid';

export const mediaTiles: Tile[] = [];
