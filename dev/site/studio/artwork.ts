import { range } from 'es-toolkit';

type Land = 'peaks' | 'hills' | 'sea';
type Motif = (ink: string, light: string) => string;

interface Scene {
  sky: [top: string, horizon: string];
  /** The nearest ground. Farther layers fade from it into the sky. */
  ink: string;
  sun: [x: number, y: number, radius: number];
  land: Land;
  behind?: Motif;
  inFront?: Motif;
}

const light = '#fff4dc';

/** Repeatable noise from 0 to 1. */
const noise = (seed: number) => Math.abs(Math.sin(seed * 127.1) * 43758.5453) % 1;
const repeat = (count: number, draw: (index: number) => string) => range(count).map(draw).join('');

const stars: Motif = () =>
  repeat(
    70,
    (i) =>
      `<circle cx="${noise(i) * 1280}" cy="${noise(i + 99) * 340}" r="${1 + noise(i + 7) * 1.4}" fill="#fff" opacity=".7"/>`,
  );

const birds: Motif = (ink) =>
  repeat(
    5,
    (i) =>
      `<path d="M${800 + i * 52} ${130 + noise(i + 3) * 90}q12-12 22 2q10-14 22-2" fill="none" stroke="${ink}" stroke-width="3" opacity=".6"/>`,
  );

const aurora: Motif = (ink) =>
  stars(ink, light) +
  repeat(
    3,
    (i) =>
      `<path d="M-60 ${330 - i * 70}C260 ${40 + i * 30} 620 ${420 - i * 90} 1340 ${60 + i * 50}" fill="none" stroke="${['#4dffb5', '#39d8d0', '#9b7bff'][i]}" stroke-width="${80 - i * 20}" opacity=".6" filter="url(#haze)"/>`,
  );

const pines: Motif = (ink) =>
  repeat(
    12,
    (i) =>
      `<path transform="translate(${i < 6 ? 10 + i * 48 : 720 + i * 50} 690) scale(${1 + noise(i + 1) * 1.1})" d="M0-110l18 42h-9l20 36h-11l20 40h-76l20-40h-11l20-36h-9z" fill="${ink}"/>`,
  );

const trees: Motif = (ink) =>
  repeat(
    7,
    (i) =>
      `<g transform="translate(${90 + i * 185} 680) scale(${0.8 + noise(i + 5) * 0.7})" fill="${ink}"><rect x="-5" y="-80" width="10" height="100"/><circle cy="-112" r="40"/><circle cx="-30" cy="-86" r="28"/><circle cx="30" cy="-88" r="30"/></g>`,
  );

const viaduct: Motif = (ink, lamp) =>
  repeat(8, (i) => `<path d="M${i * 160} 520h161v200h-21v-110a60 60 0 0 0-120 0v110h-20z" fill="${ink}"/>`) +
  repeat(5, (i) => `<rect x="${230 + i * 146}" y="474" width="140" height="43" rx="9" fill="${ink}"/>`) +
  repeat(
    20,
    (i) => `<rect x="${245 + i * 30 + Math.floor(i / 4) * 26}" y="485" width="19" height="14" rx="2" fill="${lamp}"/>`,
  );

const caravan: Motif = (ink) =>
  repeat(
    4,
    (i) =>
      `<path transform="translate(${250 + i * 105} 640) scale(1.15)" d="M-28 0l1-40q2-14 12-16q9-20 20-2q10 14 18 2l4-18h15l3 7l-11 2q-1 26-18 29l1 36h-5l-3-33h-26l-6 33z" fill="${ink}"/>`,
  );

const lighthouse: Motif = (ink, lamp) =>
  `<path d="M1000 262L0 130v230z" fill="${lamp}" opacity=".22"/><path d="M700 720l130-130l90-46h150l210 50v126zM966 550l16-262h-12v-10h60v10h-12l16 262zM978 246l22-26l22 26z" fill="${ink}"/><rect x="984" y="246" width="32" height="32" fill="${lamp}"/>`;

const boats =
  (count: number): Motif =>
  (ink, sail) =>
    repeat(
      count,
      (i) =>
        `<g transform="translate(${820 - i * 270} ${620 - i * 42}) scale(${1.3 - i * 0.32})"><path d="M-60 0h120l-22 22h-80z" fill="${ink}"/><path d="M-4-8v-130l-50 130zM4-8v-104l44 104z" fill="${sail}"/></g>`,
    );

const scenes: Record<string, Scene> = {
  valley: {
    sky: ['#c2503c', '#fcc276'],
    ink: '#2a1730',
    sun: [400, 290, 84],
    land: 'peaks',
    behind: birds,
    inFront: pines,
  },
  hedgerow: { sky: ['#7fb08a', '#f3eeb4'], ink: '#1d4530', sun: [900, 230, 70], land: 'hills', inFront: trees },
  'night-train': {
    sky: ['#1d1b4d', '#9a7fd0'],
    ink: '#120f2e',
    sun: [980, 190, 66],
    land: 'peaks',
    behind: stars,
    inFront: viaduct,
  },
  'salt-road': { sky: ['#e58a4a', '#ffe3a8'], ink: '#6b2c17', sun: [880, 300, 110], land: 'hills', inFront: caravan },
  lighthouse: {
    sky: ['#22375f', '#f29a82'],
    ink: '#131b33',
    sun: [330, 440, 64],
    land: 'sea',
    behind: stars,
    inFront: lighthouse,
  },
  'northern-passage-1': {
    sky: ['#4b93b0', '#d9eff0'],
    ink: '#12364d',
    sun: [360, 220, 60],
    land: 'sea',
    inFront: boats(1),
  },
  'northern-passage-2': { sky: ['#54769f', '#e6eef8'], ink: '#1a2f4f', sun: [900, 270, 56], land: 'peaks' },
  harbour: {
    sky: ['#7b62b8', '#f6c5d2'],
    ink: '#272052',
    sun: [980, 300, 76],
    land: 'sea',
    behind: birds,
    inFront: boats(3),
  },
  aurora: {
    sky: ['#06142b', '#1e6470'],
    ink: '#040d1a',
    sun: [1080, 120, 24],
    land: 'peaks',
    behind: aurora,
    inFront: pines,
  },
  'first-light': { sky: ['#78a9d6', '#ffe2b8'], ink: '#34466b', sun: [320, 370, 90], land: 'hills', behind: birds },
  'last-light': { sky: ['#4a2160', '#ff8a5c'], ink: '#200f2c', sun: [960, 390, 90], land: 'hills', behind: stars },
  orchard: {
    sky: ['#d99a3f', '#fdf0c0'],
    ink: '#5c2320',
    sun: [420, 250, 78],
    land: 'hills',
    behind: birds,
    inFront: trees,
  },
  trailer: { sky: ['#2f7f86', '#f5dfae'], ink: '#12303a', sun: [640, 280, 96], land: 'peaks', inFront: pines },
};

function ridge(land: Land, seed: number, baseY: number, height: number): string {
  const swell = (x: number) => 0.5 + 0.35 * Math.sin(x / 230 + seed * 2.3) + 0.15 * Math.sin(x / 110 + seed);
  const points =
    land === 'hills'
      ? range(0, 1300, 10).map((x) => [x, baseY - height * 0.6 * swell(x)])
      : range(17).map((i) => [
          i * 80,
          baseY - height * (0.7 * Math.abs((((i + seed * 2) / 3) % 2) - 1) + 0.3 * noise(seed + i)),
        ]);
  return `M0 720L${points.join('L')}V720z`;
}

function ground({ land, ink, sky, sun }: Scene, seed: number): string {
  const layer = (path: string, depth: number) =>
    `<path d="${path}" fill="${sky[1]}"/><path d="${path}" fill="${sky[0]}" opacity=".55"/><path d="${path}" fill="${ink}" opacity="${depth}"/>`;
  if (land !== 'sea') {
    const ranges = repeat(3, (i) => layer(ridge(land, seed + i, 450 + i * 80, 190 - i * 25), 0.14 + i * 0.26));
    return ranges + layer(ridge('hills', seed, 680, 90), 1);
  }
  const glints = repeat(
    7,
    (i) =>
      `<rect x="${sun[0] - 80 + i * 8 + noise(i + 1) * 24}" y="${486 + i * 22}" width="${140 - i * 16}" height="5" rx="3" fill="${light}" opacity="${0.6 - i * 0.07}"/>`,
  );
  return (
    layer(ridge('peaks', seed, 490, 150), 0.18) +
    layer('M0 470h1280v250H0z', 0.45) +
    glints +
    layer(ridge('hills', seed, 710, 70), 0.75)
  );
}

/** A clip's picture, as a 16:9 SVG. */
export function drawArtwork(clip: string): string {
  const scene = scenes[clip];
  if (!scene) throw new Error(`No artwork is drawn for ${clip}`);
  const { sky, ink, sun, behind, inFront } = scene;
  const [x, y, radius] = sun;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1280 720" width="1280" height="720">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset=".62" stop-color="${sky[1]}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${light}" stop-opacity=".55"/><stop offset="1" stop-color="${light}" stop-opacity="0"/></radialGradient>
    <filter id="haze" y="-100%" height="300%"><feGaussianBlur stdDeviation="26"/></filter>
    <rect width="1280" height="720" fill="url(#sky)"/>${behind?.(ink, light) ?? ''}
    <circle cx="${x}" cy="${y}" r="${radius * 3.4}" fill="url(#glow)"/><circle cx="${x}" cy="${y}" r="${radius}" fill="${light}"/>
    ${ground(scene, Object.keys(scenes).indexOf(clip) + 1)}${inFront?.(ink, light) ?? ''}
  </svg>`;
}
