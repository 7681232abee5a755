import { captureTiles } from '../capture/tiles';
import { guidesTiles } from '../guides/tiles';
import { mediaTiles } from '../media/tiles';
import type { Tile } from './TileGrid';

/** The tiles under Website, in reading order. */
export const tiles: Tile[] = [...captureTiles, ...mediaTiles, ...guidesTiles];
