/** How a page hands its video to the browser. Each is a way that real sites do it. */
export type Delivery = 'file' | 'hls' | 'embed' | 'signed' | 'signedOnTap' | 'live' | 'blob' | 'membersOnly';

export interface Film {
  slug: string;
  title: string;
  genre: string;
  synopsis: string;
  delivery: Delivery;
  /** Of each clip. A live film loops a clip of this length. */
  durationSec: number;
  /** A series has a clip for each, named `<slug>-<number>`. */
  episodes?: string[];
}

export const films: Film[] = [
  {
    slug: 'valley',
    title: 'Valley of the Long Light',
    genre: 'Documentary',
    synopsis:
      'For nine days each summer the sun rolls along the ridge and never quite sets. One evening of it, from the last shadow to the first.',
    delivery: 'file',
    durationSec: 600,
  },
  {
    slug: 'hedgerow',
    title: 'A Year in the Hedgerow',
    genre: 'Nature',
    synopsis: 'Four seasons along two hundred metres of hawthorn, and everything that moves in when nobody trims it.',
    delivery: 'hls',
    durationSec: 480,
  },
  {
    slug: 'night-train',
    title: 'Night Train to the Coast',
    genre: 'Travel',
    synopsis: 'Eleven viaducts, one dining car and a full moon. The sleeper leaves the mountains at ten.',
    delivery: 'embed',
    durationSec: 420,
  },
  {
    slug: 'salt-road',
    title: 'The Salt Road',
    genre: 'History',
    synopsis: 'The dunes move a metre a year, and the oldest trade route in the desert moves with them.',
    delivery: 'signed',
    durationSec: 540,
  },
  {
    slug: 'lighthouse',
    title: 'The Last Lighthouse',
    genre: 'Documentary',
    synopsis: 'No ship has needed the lamp for years. Every dusk it is lit all the same.',
    delivery: 'signedOnTap',
    durationSec: 510,
  },
  {
    slug: 'northern-passage',
    title: 'Northern Passage',
    genre: 'Series',
    synopsis: 'A small boat, a short summer, and a strait that is open for three weeks of the year.',
    delivery: 'signed',
    durationSec: 450,
    episodes: ['Open Water', 'The Ice Returns'],
  },
  {
    slug: 'harbour',
    title: 'Harbour Camera',
    genre: 'Slow television',
    synopsis: 'The view from the end of the pier, all day and all night. Boats come in. Boats go out.',
    delivery: 'live',
    durationSec: 60,
  },
  {
    slug: 'aurora',
    title: 'Under the Aurora',
    genre: 'Preview',
    synopsis: 'Twenty seconds from the longest night. This preview plays on this page only.',
    delivery: 'blob',
    durationSec: 20,
  },
  {
    slug: 'first-light',
    title: 'First Light',
    genre: 'Short',
    synopsis: 'A whole morning in four seconds.',
    delivery: 'file',
    durationSec: 4,
  },
  {
    slug: 'last-light',
    title: 'Last Light',
    genre: 'Short',
    synopsis: 'The same day ends, just as quickly.',
    delivery: 'file',
    durationSec: 4,
  },
  {
    slug: 'orchard',
    title: 'The Orchard Keeper',
    genre: 'Members',
    synopsis: 'Three hundred kinds of apple, each the last tree of its name. Its link works only from this page.',
    delivery: 'membersOnly',
    durationSec: 180,
  },
];

/** What a page shows once its own video has been replaced. */
export const trailer = { clip: 'trailer', durationSec: 112 };

export const clipsOf = ({ slug, episodes }: Film) => episodes?.map((_, index) => `${slug}-${index + 1}`) ?? [slug];
