import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { usePaints } from '../../../theme/paints';
import { At, Disc, Stroke, type Placed } from './marks';

/** A sunset of 160 by 90: the film that is being watched. */
export function Film({ x = 0, y = 0, ...place }: Partial<Placed>) {
  const paint = usePaints();
  return (
    <At x={x} y={y} {...place}>
      <Rect width={160} height={90} fill={paint.skyHigh} />
      <Path d="M0 26q40-10 80-4t80-6v70H0z" fill={paint.sky} />
      <Path d="M0 46q44-12 84-5t76-5v50H0z" fill={paint.skyLow} />
      <Circle cx={56} cy={42} r={14} fill={paint.sun} />
      <Stroke d="M104 26l4 2.5 4-2.5M118 33l3 2 3-2" color={paint.nearHill} width={1.2} />
      <Path d="M0 66l26-18 30 17 40-23 34 20 30-11v39H0z" fill={paint.farHill} />
      <Path d="M0 78q34-14 74-3t86-4v19H0z" fill={paint.nearHill} />
    </At>
  );
}

/** Stands with its foot on the spot. Its children draw on a screen of 160 by 90. */
export function Tv({ children, ...place }: Placed) {
  const paint = usePaints();
  return (
    <At {...place}>
      <Stroke d="M-48-10l-7 9M48-10l7 9" color={paint.rim} width={3.5} />
      <Rect x={-85} y={-109} width={170} height={100} rx={7} fill={paint.casing} stroke={paint.rim} />
      <At x={-80} y={-104}>
        <Rect width={160} height={90} fill={paint.standby} />
        {children}
        <Rect x={-1} y={-1} width={162} height={92} rx={4} fill="none" stroke={paint.casing} strokeWidth={3} />
      </At>
    </At>
  );
}

/** Lies with its middle on the spot. Its children draw on a screen of 90 by 180. */
export function Phone({ children, ...place }: Placed) {
  const paint = usePaints();
  return (
    <At {...place}>
      <Stroke d="M-50.5-52v10M-50.5-36v10M50.5-46v18" color={paint.rim} width={2.5} />
      <Rect x={-50} y={-95} width={100} height={190} rx={17} fill={paint.casing} stroke={paint.rim} />
      <At x={-45} y={-90}>
        <Rect width={90} height={180} rx={12} fill={paint.card} />
        {children}
        <Rect x={34} y={4} width={22} height={6} rx={3} fill={paint.casing} />
      </At>
    </At>
  );
}

/** Points at the spot from below. */
export function Hand({ tilt = -28, size = 0.8, ...spot }: Placed) {
  const paint = usePaints();
  return (
    <At {...spot} tilt={tilt} size={size}>
      <Path
        d="M-7 6a7 7 0 0 1 14 0v23a6.5 6.5 0 0 1 13 3 6.2 6.2 0 0 1 12 3.5 5.8 5.8 0 0 1 11 3.5v17c0 10-5 15-6 26H1c-2-9-14-16-22-31a6.5 6.5 0 0 1 10.5-7.5L-7 48z"
        fill={paint.hand}
        stroke={paint.handShade}
        strokeWidth={1.4}
      />
      <Stroke d="M7 29v11M20 32v10M32 35.5v9M-7 48v7" color={paint.handShade} width={1.4} />
      <Rect x={-3.5} y={2.5} width={7} height={8} rx={3.2} fill={paint.sun} opacity={0.5} />
      <Path d="M-4 88h46l22 360h-90z" fill={paint.leaf} />
      <Rect x={-4} y={79} width={46} height={13} rx={4} fill={paint.leafShade} />
    </At>
  );
}

export function RemoteControl(place: Placed) {
  const paint = usePaints();
  return (
    <At {...place}>
      <Rect x={-19} y={-20} width={38} height={124} rx={15} fill={paint.casing} stroke={paint.rim} />
      <Disc name="power" x={0} y={0} size={0.6} isLit />
      <Circle cy={33} r={10} fill="none" stroke={paint.onBarMuted} strokeWidth={5} opacity={0.5} />
      <Circle cy={33} r={4.5} fill={paint.onBar} />
      <Stroke d="M-9 58h3M6 58h3M-9 70h3M6 70h3M-9 82h3M6 82h3" color={paint.onBarMuted} width={5} />
    </At>
  );
}

export function Router(place: Placed) {
  const paint = usePaints();
  return (
    <At {...place}>
      <Stroke d="M-16-12l-4-18M16-12l4-18" color={paint.rim} width={3} />
      <Rect x={-25} y={-14} width={50} height={14} rx={5} fill={paint.casing} stroke={paint.rim} />
      <Stroke d="M-16-7h.1M-9-7h.1M-2-7h.1" color={paint.barAccent} width={3.4} />
      <Rect x={-36} width={72} height={5} rx={2.5} fill={paint.wood} />
    </At>
  );
}

export function Plant(place: Placed) {
  const paint = usePaints();
  return (
    <At {...place}>
      <Path
        d="M0-18C-14-24-22-38-20-52-7-46 0-34 0-18zM1-18c3-14 11-23 23-26 0 14-9 23-23 26z"
        fill={paint.leafShade}
      />
      <Path d="M0-18C-9-36-6-56 4-68c8 16 6 34-4 50z" fill={paint.leaf} />
      <Path d="M-12-21h24L9-3a4 4 0 0 1-4 3H-5a4 4 0 0 1-4-3z" fill={paint.skyHigh} />
    </At>
  );
}

export function Shadow({ x, y, width }: Placed & { width: number }) {
  return <Ellipse cx={x} cy={y} rx={width / 2} ry={4} fill={usePaints().shadow} />;
}

/** The floor, and a TV on a sideboard at `x`. Its children draw on the TV. */
export function Room({ x = 206, children }: Partial<Placed>) {
  const paint = usePaints();
  return (
    <>
      <Rect x={-320} y={186} width={960} height={120} fill={paint.floor} />
      <Shadow x={x} y={199} width={196} />
      <At x={x} y={156}>
        <Stroke d="M-74 26l-5 16M74 26l5 16" color={paint.woodShade} width={5} />
        <Rect x={-94} width={188} height={29} rx={6} fill={paint.wood} />
        <Rect x={-30} y={6} width={60} height={17} rx={3} fill={paint.woodShade} />
        <Stroke d="M-68 14.5h12M56 14.5h12" color={paint.woodShade} width={3} />
        <Tv x={0} y={-1}>
          {children}
        </Tv>
      </At>
    </>
  );
}

/** The top of a phone, near enough to read. About 130 of its screen's 180 show. */
export function CloseUp({ x = 160, tilt, children }: Partial<Placed>) {
  return (
    <Phone x={x} y={160} size={1.5} tilt={tilt}>
      {children}
    </Phone>
  );
}

/** A small phone that hovers to the left of the room's TV. */
export function PhoneInRoom({ children }: Partial<Placed>) {
  return (
    <>
      <Shadow x={60} y={205} width={56} />
      <Phone x={56} y={142} size={0.56} tilt={-7}>
        {children}
      </Phone>
    </>
  );
}
