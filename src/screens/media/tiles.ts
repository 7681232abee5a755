import type { Tile } from '../cast/TileGrid';

export const mediaTiles: Tile[] = [
  { label: 'media.video.title', icon: 'film', open: (navigation) => navigation.navigate('Videos') },
  { label: 'media.audio.title', icon: 'musical-notes', open: (navigation) => navigation.navigate('Music') },
  { label: 'media.photo.title', icon: 'images', open: (navigation) => navigation.navigate('Photos') },
];
