import { t } from 'i18next';
import { Circle, Rect } from 'react-native-svg';
import { usePaints } from '../../../theme/paints';
import { At, Beacon, Glyph, Pill, Scribble, Stroke, Trail, Word } from './marks';
import { MatchingPair, Stopping } from './mirroring';
import { CloseUp, Film, Hand, Tv } from './things';

export function CastTv() {
  const paint = usePaints();
  return (
    <MatchingPair sign="cast">
      <Stroke d="M292 68q13 0 12 22" color={paint.rim} width={4} />
      <Circle cx={304} cy={100} r={11} fill={paint.casing} stroke={paint.rim} />
      <Circle cx={304} cy={100} r={3} fill={paint.barAccent} />
    </MatchingPair>
  );
}

export function GoogleHome() {
  const paint = usePaints();
  return (
    <>
      <Beacon name="home" x={46} y={62} size={1.05} />
      <Trail d="M48 104q6 28 38 30" />
      <CloseUp x={170}>
        <Glyph name="home" x={14} y={27} size={0.65} color={paint.ink} />
        <Scribble x={25} y={28} width={36} />
        {(['bulb', 'tv', 'speaker', 'lock'] as const).map((name, place) => (
          <At key={name} x={7 + (place % 2) * 40} y={42 + Math.floor(place / 2) * 42}>
            <Rect width={36} height={38} rx={10} fill={name === 'tv' ? paint.accent : paint.well} />
            <Glyph name={name} x={18} y={15} size={0.8} color={name === 'tv' ? paint.onAccent : paint.inkMuted} />
            <Scribble x={9} y={30} width={18} />
          </At>
        ))}
      </CloseUp>
      <Hand x={216} y={124} tilt={-36} />
    </>
  );
}

export function CastMyScreen() {
  const paint = usePaints();
  return (
    <>
      <Beacon name="cast" x={272} y={56} size={1.05} />
      <Trail d="M228 122q36 0 42-26" />
      <CloseUp x={144}>
        <Tv x={45} y={64} size={0.38}>
          <Film />
        </Tv>
        <Word x={45} y={76} text={t('guides.drawn.tvName')} color={paint.ink} />
        <Pill x={45} y={100} width={74} text={t('guides.drawn.castScreen')} />
      </CloseUp>
      <Hand x={194} y={182} tilt={-66} />
    </>
  );
}

export const StopCast = () => <Stopping sign="cast" button="stopCast" />;
