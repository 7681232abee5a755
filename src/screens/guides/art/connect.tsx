import { t } from 'i18next';
import { Circle, Rect } from 'react-native-svg';
import { usePaints } from '../../../theme/paints';
import { At, Beacon, Disc, Glyph, Pill, Ripple, Scribble, Stroke, Trail } from './marks';
import { TvList } from './phoneScreens';
import { CloseUp, Film, Hand, PhoneInRoom, Plant, RemoteControl, Room, Router, Tv } from './things';

export function SameWifi() {
  const paint = usePaints();
  return (
    <>
      <Room>
        <Film />
        <Disc name="wifi" x={141} y={18} size={0.66} />
      </Room>
      <Router x={62} y={60} size={0.85} />
      <Glyph name="wifi" x={62} y={26} size={1.2} color={paint.accent} />
      <Trail d="M90 24q80-22 166 14M24 56Q6 84 20 112" />
      <PhoneInRoom>
        <Beacon name="wifi" x={45} y={72} size={1.2} />
        <Scribble x={18} y={130} width={54} />
        <Scribble x={28} y={142} width={34} />
      </PhoneInRoom>
    </>
  );
}

export function WakeTv() {
  const paint = usePaints();
  return (
    <>
      <Stroke d="M206 34V20M166 36l-6-12M246 36l6-12M128 38l-9-9M284 38l9-9" color={paint.barAccent} width={3.5} />
      <Room>
        <Film x={10} y={9} size={0.52} />
        <Stroke d="M104 20h42M104 30h28" color={paint.onBarMuted} width={4} />
        <Rect x={102} y={42} width={30} height={12} rx={6} fill={paint.barAccent} />
        {[paint.skyHigh, paint.leaf, paint.skyLow, paint.farHill].map((fill, place) => (
          <Rect key={fill} x={10 + place * 36} y={63} width={32} height={19} rx={4} fill={fill} />
        ))}
      </Room>
      <At x={70} y={126} tilt={36}>
        <Stroke d="M-9-29a16 16 0 0 1 18 0M-15-38a27 27 0 0 1 30 0" color={paint.accent} width={3} />
        <RemoteControl x={0} y={0} size={0.9} />
      </At>
    </>
  );
}

export function AllowAccess() {
  const paint = usePaints();
  return (
    <>
      <Trail d="M52 84q8 26 28 32M268 74q-6 24-28 32M50 150q12-12 30-12" />
      <Beacon name="tv" x={44} y={58} size={0.85} />
      <Beacon name="cast" x={276} y={48} size={0.85} />
      <Beacon name="speaker" x={36} y={166} size={0.65} />
      <CloseUp>
        <Rect x={7} y={22} width={76} height={96} rx={11} fill={paint.well} />
        <Disc name="wifi" x={45} y={43} size={0.72} isLit />
        <Scribble x={18} y={67} width={54} />
        <Scribble x={26} y={76} width={38} />
        <Pill x={45} y={98} width={58} text={t('guides.drawn.allow')} />
      </CloseUp>
      <Hand x={190} y={172} tilt={-52} />
    </>
  );
}

export function PickTv() {
  return (
    <>
      <Ripple x={254} y={78} size={1.9} />
      <Tv x={254} y={110} size={0.54}>
        <Film />
      </Tv>
      <Disc name="check" x={297} y={53} size={0.6} isLit />
      <Trail d="M192 142q44 4 56-22" />
      <CloseUp x={108}>
        <Scribble x={7} y={25} width={10} />
        <Pill x={53} y={25} size={0.82} width={72} text={t('guides.drawn.notConnected')} />
        <TvList y={46} />
      </CloseUp>
      <Hand x={158} y={122} />
    </>
  );
}

export function AcceptOnTv() {
  const paint = usePaints();
  return (
    <>
      <Room x={122}>
        <Rect x={22} y={11} width={116} height={68} rx={9} fill={paint.well} />
        <Disc name="phone" x={46} y={32} size={0.7} isLit />
        <Scribble x={66} y={27} width={58} />
        <Scribble x={66} y={37} width={38} />
        <Rect x={32} y={53} width={40} height={18} rx={9} fill={paint.faint} />
        <Pill x={104} y={62} size={1.1} width={44} text={t('guides.drawn.allow')} />
      </Room>
      <Trail d="M246 112q-12-14-34-12" />
      <RemoteControl x={262} y={134} size={0.9} tilt={-26} />
    </>
  );
}

export function StillMissing() {
  const paint = usePaints();
  return (
    <>
      <Room x={176} />
      <Plant x={48} y={201} size={1.25} />
      <At x={196} y={88}>
        <Stroke d="M30 30l14 14" color={paint.rim} width={7} />
        <Stroke d="M44 44l32 32" color={paint.accent} width={14} />
        <Circle r={42} fill={paint.lamplight} stroke={paint.barAccent} strokeWidth={7} />
        <Stroke d="M-31-8a32 32 0 0 1 20-22" color={paint.barAccent} width={3} />
        <Glyph name="question" x={0} y={1} size={2.4} color={paint.accent} />
      </At>
    </>
  );
}
