import { t } from 'i18next';
import { Rect } from 'react-native-svg';
import { usePaints } from '../../../theme/paints';
import { Beacon, Glyph, Pill, Ripple, Trail, Word } from './marks';
import { MatchingPair, Stopping, SwipeDown } from './mirroring';
import { Toggles, TvList } from './phoneScreens';
import { CloseUp, Hand, Tv } from './things';

export const MiracastTv = () => <MatchingPair sign="smartView" />;

export function SmartView() {
  const paint = usePaints();
  return (
    <>
      <SwipeDown x={52} y={44} length={70} />
      <CloseUp>
        <Toggles y={32} names={['wifi', 'moon', 'bulb']} />
        <Toggles y={64} names={['lock', 'smartView', 'speaker']} />
        <Beacon name="smartView" x={45} y={64} size={0.62} />
        <Word x={45} y={92} text={t('guides.drawn.smartView')} color={paint.ink} />
        <Rect x={8} y={106} width={74} height={13} rx={6.5} fill={paint.well} />
        <Rect x={8} y={106} width={44} height={13} rx={6.5} fill={paint.faint} />
      </CloseUp>
      <Hand x={173} y={127} tilt={-72} />
    </>
  );
}

export function SmartViewTv() {
  const paint = usePaints();
  return (
    <>
      <Ripple x={68} y={80} size={1.9} />
      <Tv x={68} y={114} size={0.58}>
        <Glyph name="phone" x={80} y={25} size={1.5} color={paint.onBar} />
        <Pill x={80} y={63} size={1.7} width={44} text={t('guides.drawn.allow')} />
      </Tv>
      <Trail d="M130 150q-46 4-58-24" />
      <CloseUp x={214}>
        <Glyph name="smartView" x={15} y={30} size={0.7} color={paint.accent} />
        <Word x={27} y={30} anchor="start" text={t('guides.drawn.smartView')} color={paint.ink} />
        <TvList y={46} />
      </CloseUp>
      <Hand x={260} y={120} tilt={-14} />
    </>
  );
}

export const StopSmartView = () => <Stopping sign="smartView" button="stopSmartView" />;
