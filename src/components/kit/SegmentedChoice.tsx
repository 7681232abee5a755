import { View } from 'react-native';
import { themedStyles } from '../../theme/context';
import { radius, space } from '../../theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedChoice<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'onAccent' : 'inkMuted'} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const inset = 2;

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', padding: inset, borderRadius: radius.md, backgroundColor: colors.well },
  segment: { flex: 1, paddingHorizontal: space.sm, borderRadius: radius.md - inset },
  chosen: { backgroundColor: colors.accent },
}));
