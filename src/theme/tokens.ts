const light = {
  canvas: '#f8f3ea',
  card: '#fffcf6',
  well: '#efe7da',
  ink: '#211a12',
  inkMuted: '#6b6053',
  line: '#e4d9c9',
  accent: '#a34c0a',
  onAccent: '#fffcf6',
  accentSoft: '#f9e5cb',
  good: '#2f7047',
  danger: '#b0281c',
  dangerSoft: '#fbe6e2',
  bar: '#231c14',
  onBar: '#fbf3e7',
  // The bar and pictures are dark in both schemes, so what lies on them does not change.
  onBarMuted: '#cdbfad',
  barAccent: '#f2a349',
  onBarAccent: '#251605',
  barRail: '#fbf3e747',
  live: '#b0281c',
  scrim: '#14110d99',
  theatre: '#000000',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type Scheme = 'light' | 'dark';

export const palettes: Record<Scheme, Colors> = {
  light,
  dark: {
    ...light,
    canvas: '#14110d',
    card: '#1f1a15',
    well: '#2d261e',
    ink: '#f7efe3',
    inkMuted: '#bcae9c',
    line: '#3b3228',
    accent: '#f2a349',
    onAccent: '#251605',
    accentSoft: '#3a2a15',
    good: '#8bd19f',
    danger: '#ffb0a5',
    dangerSoft: '#3b211d',
    bar: '#2d261e',
    onBar: '#f7efe3',
  },
};

export const fonts = { regular: 'Figtree_400Regular', semiBold: 'Figtree_600SemiBold', bold: 'Figtree_700Bold' };

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24 };
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };
export const opacity = { pressed: 0.6, disabled: 0.4 };
export const sizes = { touch: 44, tabBar: 56, dialog: 400, readable: 640, tablet: 700 };
export const motionMs = 180;
