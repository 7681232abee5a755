import type { Tile } from './TileGrid';

/** The tiles under Website, in reading order. */
export const tiles: Tile[] = [];
