import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import type { LibraryKind } from '../../src/ports/deviceLibrary';
import { films } from '../site/films';
import { mediaFolder } from '../site/playlists';
import { lengthOf, writeTune, type Tune } from './tunes';

export interface Sample {
  name: string;
  durationSec: number | null;
  /** Among the sample site's media. */
  picture: string | null;
  writeTo(file: string): Promise<void>;
}

function fromSite(name: string, slug: string, durationSec: number | null = null): Sample {
  const source = path.join(mediaFolder, slug + path.extname(name).toLowerCase());
  return { name, durationSec, picture: `${slug}.jpg`, writeTo: (file) => copyFile(source, file) };
}

const clip = (name: string, slug: string) =>
  fromSite(name, slug, films.find((film) => film.slug === slug)?.durationSec);

const song = (name: string, tune: Tune): Sample => ({
  name,
  durationSec: lengthOf(tune),
  picture: null,
  writeTo: (file) => writeTune(tune, file),
});

/** What the stand-in phone's library holds, newest first. */
export const samples: Record<LibraryKind, Sample[]> = {
  photo: [
    fromSite('Valley.jpg', 'valley'),
    fromSite('Lighthouse.jpg', 'lighthouse'),
    fromSite('Orchard.jpg', 'orchard'),
    fromSite('Northern lights.jpg', 'aurora'),
    fromSite('Harbour.jpg', 'harbour'),
    fromSite('Dunes.jpg', 'salt-road'),
    fromSite('Viaduct.jpg', 'night-train'),
    fromSite('IMG_0412.JPG', 'hedgerow'),
  ],
  video: [
    clip('Apple harvest.mp4', 'orchard'),
    clip('Sleeper to the coast.mp4', 'night-train'),
    clip('IMG_0398.MP4', 'aurora'),
  ],
  audio: [
    song('Lamplight.wav', { roots: [0, -3, -7, -5], noteSec: 0.3, rounds: 13 }),
    song('Slow Tide.wav', { roots: [-10, -5, -3, -7], noteSec: 0.45, rounds: 7 }),
    song('Kettle On.wav', { roots: [2, 7, 4, -3], noteSec: 0.2, rounds: 11 }),
    song('Last Train Home.wav', { roots: [-3, -7, 0, -5], noteSec: 0.35, rounds: 14 }),
  ],
};
