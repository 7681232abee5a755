import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { radius, sizes } from '../../theme/tokens';
import { IconButton, Spinner, Tappable, Text } from '../kit';

const SKIP_SEC = 10;
const mainSize = 68;

interface Props {
  /** What the large button does. */
  main: 'play' | 'pause' | 'stop' | 'loading';
  can: { main: boolean; skip?: boolean; previous: boolean; next: boolean };
  onMain(): void;
  onStep(direction: 'previous' | 'next'): void;
  /** Without it there are no ±10 s buttons. */
  onSkip?(bySec: number): void;
}

export function TransportControls({ main, can, onMain, onStep, onSkip }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  const stepButton = (direction: 'previous' | 'next') => (
    <IconButton
      icon={direction === 'next' ? 'play-skip-forward' : 'play-skip-back'}
      iconSize={26}
      label={t(`transport.${direction}`)}
      disabled={!can[direction]}
      onPress={() => onStep(direction)}
    />
  );
  const skipButton = (direction: 'back' | 'forward') =>
    onSkip && (
      <Tappable
        aria-label={t(`transport.${direction}`, { seconds: SKIP_SEC })}
        disabled={!can.skip}
        onPress={() => onSkip(direction === 'back' ? -SKIP_SEC : SKIP_SEC)}
        style={[layout.centered, styles.skip]}
      >
        <Text variant="strong" maxFontSizeMultiplier={1.3}>
          {`${direction === 'back' ? '−' : '+'}${SKIP_SEC}`}
        </Text>
      </Tappable>
    );

  return (
    <View style={[styles.controls, !onSkip && styles.few]}>
      {stepButton('previous')}
      {skipButton('back')}
      {main === 'loading' ? (
        <View style={[layout.centered, styles.loading]}>
          <Spinner />
        </View>
      ) : (
        <IconButton
          tone="primary"
          icon={main}
          size={mainSize}
          iconSize={30}
          label={t(`transport.${main}`)}
          disabled={!can.main}
          onPress={onMain}
        />
      )}
      {skipButton('forward')}
      {stepButton('next')}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  few: { justifyContent: 'space-evenly' },
  skip: { width: 50, height: 50, borderRadius: radius.pill, backgroundColor: colors.well },
  loading: { width: mainSize, height: mainSize, borderRadius: radius.pill, backgroundColor: colors.accentSoft },
}));
