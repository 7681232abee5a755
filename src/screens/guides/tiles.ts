import type { Tile } from '../cast/TileGrid';

export const guidesTiles: Tile[] = [
  { label: 'guides.title', icon: 'book', open: (navigation) => navigation.navigate('Guides') },
];
