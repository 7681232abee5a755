import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon, Text } from '../../components/kit';
import type { StepName } from '../../features/guides/guides';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { Illustration } from './art/Illustration';
import { TvMakes } from './TvMakes';

interface Props {
  step: StepName;
  index: number;
  total: number;
  onTurn(by: number): void;
}

const swipeToTurn = 48;
const roomForWords = 460;

export function StepPage({ step, index, total, onTurn }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasList = step === 'stillMissing';
  const { height } = useWindowDimensions();
  const pictureHeight = clamp(height - roomForWords, 140, hasList ? 170 : 300);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.lg, space.lg])
    .failOffsetY([-space.lg, space.lg])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > swipeToTurn) onTurn(-Math.sign(translationX));
    });

  return (
    <ScrollView contentContainerStyle={styles.scroller}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={[layout.column, styles.page]}>
          <Illustration of={step} style={{ height: pictureHeight, borderRadius: radius.xl }} />
          <View style={styles.words}>
            <StepCount index={index} total={total} />
            <Text role="heading" variant="title" centered>
              {t(`guides.steps.${step}.title`)}
            </Text>
            <Text color="inkMuted" centered>
              {t(`guides.steps.${step}.text`)}
            </Text>
            {hasList && <TvMakes />}
            <View style={styles.tip}>
              <Icon name="bulb-outline" size={20} color="accent" />
              <Text variant="note" style={layout.fill}>
                {t(`guides.steps.${step}.tip`)}
              </Text>
            </View>
          </View>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

function StepCount({ index, total }: Pick<Props, 'index' | 'total'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[layout.row, layout.centered]}>
      <View style={styles.dots}>
        {range(total).map((dot) => (
          <View key={dot} style={[styles.dot, dot <= index && styles.reached, dot === index && styles.current]} />
        ))}
      </View>
      <Text variant="caption" color="inkMuted" tabular>
        {t('guides.stepOf', { step: index + 1, total })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 1 },
  page: { flexGrow: 1, gap: space.lg },
  words: { gap: space.md },
  tip: {
    flexDirection: 'row',
    gap: space.md,
    marginTop: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.well,
  },
  dots: { flexDirection: 'row', gap: space.xs },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
  current: { width: 18 },
}));
