import { t } from 'i18next';
import { Rect } from 'react-native-svg';
import { usePaints } from '../../../theme/paints';
import { At, Disc, Glyph, Scribble, Word, type GlyphName } from './marks';

/** Three TVs to choose from, the first of them lit. */
export function TvList({ y }: { y: number }) {
  const paint = usePaints();
  return (
    <At x={6} y={y}>
      <Rect width={78} height={24} rx={7} fill={paint.accentSoft} stroke={paint.accent} strokeWidth={1.2} />
      <Glyph name="tv" x={12} y={12} size={0.6} color={paint.accent} />
      <Word x={23} y={12} anchor="start" text={t('guides.drawn.tvName')} color={paint.ink} />
      {[42, 30].map((width, row) => (
        <At key={width} x={0} y={28 * (row + 1)}>
          <Rect width={78} height={24} rx={7} fill={paint.well} />
          <Glyph name="tv" x={12} y={12} size={0.6} color={paint.inkMuted} />
          <Scribble x={23} y={12} width={width} />
        </At>
      ))}
    </At>
  );
}

/** A row of three round switches. */
export function Toggles({ y, names }: { y: number; names: GlyphName[] }) {
  return names.map((name, place) => <Disc key={name} name={name} x={18 + place * 27} y={y} size={0.58} />);
}

export function ControlCenterTiles() {
  const paint = usePaints();
  return (
    <>
      <Rect x={7} y={22} width={36} height={36} rx={9} fill={paint.well} />
      <Glyph name="wifi" x={25} y={40} size={0.9} color={paint.inkMuted} />
      <Rect x={47} y={22} width={36} height={36} rx={9} fill={paint.well} />
      <Scribble x={53} y={35} width={24} />
      <Scribble x={53} y={44} width={15} />
      <Disc name="lock" x={15} y={71} size={0.46} />
      <Disc name="mirror" x={35} y={71} size={0.5} isLit />
      <Rect x={7} y={84} width={36} height={17} rx={8} fill={paint.well} />
      <Glyph name="moon" x={17} y={92} size={0.5} color={paint.inkMuted} />
      {[24, 15].map((level, place) => (
        <At key={level} x={47 + place * 20} y={62}>
          <Rect width={16} height={39} rx={7} fill={paint.well} />
          <Rect y={39 - level} width={16} height={level} rx={7} fill={paint.faint} />
        </At>
      ))}
      <Toggles y={117} names={['bulb', 'home', 'speaker']} />
    </>
  );
}

/** Four boxes across 84, filled from the left. */
export function CodeBoxes({ digits }: { digits: string }) {
  const paint = usePaints();
  return [0, 1, 2, 3].map((place) => (
    <At key={place} x={place * 22} y={0}>
      <Rect width={18} height={24} rx={5} fill={paint.well} stroke={place === digits.length ? paint.accent : 'none'} />
      <Word x={9} y={12} height={15} text={digits.charAt(place)} color={paint.ink} />
    </At>
  ));
}
