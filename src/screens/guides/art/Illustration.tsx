import type { ComponentType } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { GuideName, StepName } from '../../../features/guides/guides';
import { usePaints } from '../../../theme/paints';
import { CastMyScreen, CastTv, GoogleHome, StopCast } from './android';
import { AcceptOnTv, AllowAccess, PickTv, SameWifi, StillMissing, WakeTv } from './connect';
import { AirPlayCode, AirPlayTv, ControlCenter, ScreenMirroring, StopAirPlay } from './iphone';
import { Mirrored } from './mirroring';
import { MiracastTv, SmartView, SmartViewTv, StopSmartView } from './samsung';

const drawings: Record<GuideName | StepName, ComponentType> = {
  connect: SameWifi,
  mirroring: Mirrored,
  sameWifi: SameWifi,
  wakeTv: WakeTv,
  allowAccess: AllowAccess,
  pickTv: PickTv,
  acceptOnTv: AcceptOnTv,
  stillMissing: StillMissing,
  airPlayTv: AirPlayTv,
  controlCenter: ControlCenter,
  screenMirroring: ScreenMirroring,
  airPlayCode: AirPlayCode,
  stopAirPlay: StopAirPlay,
  castTv: CastTv,
  googleHome: GoogleHome,
  castScreen: CastMyScreen,
  stopCast: StopCast,
  miracastTv: MiracastTv,
  smartView: SmartView,
  smartViewTv: SmartViewTv,
  stopSmartView: StopSmartView,
};

const [width, height] = [320, 220];

/** A frame that is made wider than the drawing shows more wall and floor. */
export function Illustration({ of, style }: { of: GuideName | StepName; style: StyleProp<ViewStyle> }) {
  const paint = usePaints();
  const Drawing = drawings[of];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: paint.wall }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMidYMax meet">
        <Circle cx={width / 2 + 14} cy={height / 2 + 14} r={124} fill={paint.lamplight} />
        <Drawing />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
