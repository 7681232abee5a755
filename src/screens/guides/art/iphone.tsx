import { range } from 'es-toolkit/math/range';
import { Circle, Rect } from 'react-native-svg';
import { usePaints } from '../../../theme/paints';
import { At, Beacon, Glyph, Scribble, Stroke, Trail } from './marks';
import { MatchingPair, Stopping, SwipeDown } from './mirroring';
import { CodeBoxes, ControlCenterTiles, TvList } from './phoneScreens';
import { CloseUp, Hand, Phone, Room, Shadow } from './things';

export function AirPlayTv() {
  const paint = usePaints();
  return (
    <MatchingPair sign="airPlay">
      <Rect x={188} y={167} width={36} height={12} rx={4} fill={paint.casing} stroke={paint.rim} />
      <Circle cx={217} cy={173} r={1.4} fill={paint.onBar} />
    </MatchingPair>
  );
}

export function ControlCenter() {
  return (
    <>
      <CloseUp x={146}>
        <ControlCenterTiles />
      </CloseUp>
      <SwipeDown x={200} y={34} length={58} />
      <Hand x={206} y={103} tilt={-34} />
    </>
  );
}

export function ScreenMirroring() {
  const paint = usePaints();
  return (
    <>
      <Beacon name="mirror" x={62} y={78} size={1.45} />
      <Trail d="M98 46q18-14 38-4" />
      <CloseUp x={220}>
        <Glyph name="mirror" x={16} y={30} size={0.7} color={paint.ink} />
        <Scribble x={29} y={30} width={46} />
        <TvList y={46} />
      </CloseUp>
      <Hand x={64} y={96} tilt={14} />
    </>
  );
}

export function AirPlayCode() {
  const paint = usePaints();
  return (
    <>
      <Room>
        <Stroke d="M56 20h48" color={paint.onBarMuted} width={4} />
        <At x={21} y={34} size={1.4}>
          <CodeBoxes digits="4827" />
        </At>
      </Room>
      <Trail d="M114 40Q76 14 60 48" />
      <Shadow x={64} y={207} width={72} />
      <Phone x={60} y={128} size={0.74} tilt={-5}>
        <Scribble x={24} y={28} width={42} />
        <At x={8} y={42} size={0.88}>
          <CodeBoxes digits="482" />
        </At>
        {range(9).map((key) => (
          <At key={key} x={8 + (key % 3) * 26} y={90 + Math.floor(key / 3) * 24}>
            <Rect width={22} height={19} rx={5} fill={key === 6 ? paint.accent : paint.well} />
          </At>
        ))}
      </Phone>
    </>
  );
}

export const StopAirPlay = () => <Stopping sign="mirror" button="stopAirPlay" />;
