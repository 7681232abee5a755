import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { usePaints } from '../../../theme/paints';
import { fonts } from '../../../theme/tokens';

export interface Spot {
  x: number;
  y: number;
}

export interface Placed extends Spot {
  size?: number;
  tilt?: number;
  children?: ReactNode;
}

export function At({ x, y, size = 1, tilt = 0, children }: Placed) {
  return <G transform={`translate(${x} ${y}) rotate(${tilt}) scale(${size})`}>{children}</G>;
}

export function Stroke({ d, color, width = 2, dots }: { d: string; color: string; width?: number; dots?: boolean }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={dots ? [0.1, width * 2.6] : undefined}
    />
  );
}

/** Outlines about 20 wide, around the origin. */
const glyphs = {
  wifi: 'M-10-3a14 14 0 0 1 20 0M-6 1.5a8.5 8.5 0 0 1 12 0M-.5 6.5h1',
  tv: 'M-8-7h16a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H-8a2 2 0 0 1-2-2v-8a2 2 0 0 1 2-2zM-4 8.5h8',
  mirror:
    'M4-5v-1a2 2 0 0 0-2-2H-8a2 2 0 0 0-2 2v7a2 2 0 0 0 2 2h1M-2-2H8a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H-2a2 2 0 0 1-2-2V0a2 2 0 0 1 2-2z',
  airPlay: 'M-6 4h-2a2 2 0 0 1-2-2v-8a2 2 0 0 1 2-2H8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H6M0 2l5 6H-5z',
  cast: 'M-10-4v-2a2 2 0 0 1 2-2H8a2 2 0 0 1 2 2V6a2 2 0 0 1-2 2H2M-10-.5A8.5 8.5 0 0 1-1.5 8M-10 3.5A4.5 4.5 0 0 1-5.5 8M-10 7.7l.3.3',
  smartView: 'M-9 1A9 9 0 0 1 6-7M9-1A9 9 0 0 1-6 7M-2-3.5v7L4 0z',
  home: 'M-8-1l8-7 8 7v9H-8z',
  bulb: 'M-3 4c0-3-3-4-3-7a6 6 0 0 1 12 0c0 3-3 4-3 7zM-2 8h4',
  speaker: 'M-6-9H6V9H-6zM0 0a3 3 0 1 0 .01 0M0-5v.1',
  moon: 'M-1-8a8 8 0 1 0 9 9 7 7 0 0 1-9-9z',
  lock: 'M-6-1H6v9H-6zM-4-1v-3a4 4 0 0 1 8 0v3',
  power: 'M-4.5-6a7.5 7.5 0 1 0 9 0M0-9v8',
  check: 'M-6 0l4 4.5L6-4',
  phone: 'M-3-9h6a2 2 0 0 1 2 2V7a2 2 0 0 1-2 2h-6a2 2 0 0 1-2-2V-7a2 2 0 0 1 2-2zM-1 6h2',
  question: 'M-4.5-4a4.5 4.5 0 1 1 6.5 4c-1.5.8-2 1.5-2 3.5M0 8v.1',
};

export type GlyphName = keyof typeof glyphs;

export function Glyph({ name, color, ...place }: Placed & { name: GlyphName; color: string }) {
  return (
    <At {...place}>
      <Stroke d={glyphs[name]} color={color} />
    </At>
  );
}

/** A glyph on a disc: lit when it is the one to look for. */
export function Disc({ name, isLit, ...place }: Placed & { name: GlyphName; isLit?: boolean }) {
  const paint = usePaints();
  return (
    <At {...place}>
      <Circle r={18} fill={isLit ? paint.accent : paint.well} />
      <Stroke d={glyphs[name]} color={isLit ? paint.onAccent : paint.inkMuted} />
    </At>
  );
}

/** Rings that spread from a spot. */
export function Ripple(place: Placed) {
  const { barAccent } = usePaints();
  return (
    <At {...place}>
      <Circle r={34} fill={barAccent} opacity={0.16} />
      <Circle r={26} fill={barAccent} opacity={0.3} />
    </At>
  );
}

export function Beacon(props: Placed & { name: GlyphName }) {
  return (
    <>
      <Ripple {...props} />
      <Disc {...props} isLit />
    </>
  );
}

/** Stands for a line of text that does not matter. */
export function Scribble({ x, y, width }: Spot & { width: number }) {
  return <Rect x={x} y={y - 2} width={width} height={4} rx={2} fill={usePaints().faint} />;
}

interface WordProps extends Spot {
  text: string;
  color: string;
  height?: number;
  anchor?: 'start' | 'middle';
}

export function Word({ x, y, text, color, height = 8, anchor = 'middle' }: WordProps) {
  return (
    <Text x={x} y={y + height * 0.35} fontFamily={fonts.bold} fontSize={height} fill={color} textAnchor={anchor}>
      {text}
    </Text>
  );
}

/** The button to press, around its centre. */
export function Pill({ text, width, ...place }: Placed & { text: string; width: number }) {
  const paint = usePaints();
  return (
    <At {...place}>
      <Rect x={-width / 2 - 3} y={-12} width={width + 6} height={24} rx={12} fill={paint.barAccent} opacity={0.35} />
      <Rect x={-width / 2} y={-9} width={width} height={18} rx={9} fill={paint.accent} />
      <Word x={0} y={0} text={text} color={paint.onAccent} />
    </At>
  );
}

/** The dotted way that a signal takes. */
export function Trail({ d }: { d: string }) {
  return <Stroke d={d} color={usePaints().accent} width={2.6} dots />;
}
