import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { usePaints } from '../../../theme/paints';
import { At, Beacon, Disc, Glyph, Pill, Stroke, Trail, type GlyphName, type Spot } from './marks';
import { Film, Phone, PhoneInRoom, Room, Shadow } from './things';

/** A phone and a TV that show the same sign. */
export function MatchingPair({ sign, children }: { sign: GlyphName; children?: ReactNode }) {
  const paint = usePaints();
  return (
    <>
      <Room>
        <Glyph name={sign} x={80} y={45} size={2.4} color={paint.barAccent} />
      </Room>
      <PhoneInRoom>
        <Beacon name={sign} x={45} y={90} size={1.2} />
      </PhoneInRoom>
      <Trail d="M50 78q4-44 62-32" />
      <Disc name="check" x={68} y={49} size={0.7} isLit />
      {children}
    </>
  );
}

/** One film on a phone and on the TV. */
export function Mirrored() {
  const paint = usePaints();
  return (
    <>
      <Room>
        <Film />
      </Room>
      <Path d="M20 136l101-88v98l9 34z" fill={paint.barAccent} opacity={0.28} />
      <Shadow x={78} y={205} width={104} />
      <Phone x={76} y={160} size={0.62} tilt={-96}>
        <Rect x={-1} y={-1} width={92} height={182} rx={12} fill={paint.casing} />
        <Film x={90} y={10} tilt={90} />
      </Phone>
    </>
  );
}

export function Stopping({ sign, button }: { sign: GlyphName; button: 'stopAirPlay' | 'stopCast' | 'stopSmartView' }) {
  const paint = usePaints();
  return (
    <>
      <Mirrored />
      <At x={70} y={20}>
        <Path
          d="M-42 0h84a12 12 0 0 1 12 12v54a12 12 0 0 1-12 12H9l-9 10-9-10h-33a12 12 0 0 1-12-12V12A12 12 0 0 1-42 0z"
          fill={paint.card}
          stroke={paint.faint}
        />
        <Disc name={sign} x={0} y={23} size={0.8} />
        <Pill x={0} y={57} size={1.2} width={72} text={t(`guides.drawn.${button}`)} />
      </At>
    </>
  );
}

export function SwipeDown({ length, ...spot }: Spot & { length: number }) {
  const paint = usePaints();
  return (
    <At {...spot}>
      <Rect x={-13} y={-13} width={26} height={length + 26} rx={13} fill={paint.barAccent} opacity={0.4} />
      <Stroke d={`M0 0v${length}m-7-7l7 7 7-7`} color={paint.accent} width={3.5} />
    </At>
  );
}
