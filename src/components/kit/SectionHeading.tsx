import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { sizes, space } from '../../theme/tokens';
import { Button, type Action } from './Button';
import { Text } from './Text';

/** Heads a part of a screen, such as a shelf. */
export function SectionHeading({ title, action }: { title: string; action?: Action & { spokenLabel?: string } }) {
  return (
    <View style={[layout.row, styles.section]}>
      <Text role="heading" variant="heading" style={layout.fill}>
        {title}
      </Text>
      {action && <Button tone="link" {...action} />}
    </View>
  );
}

/** Small capitals above a grouped card. */
export function GroupHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="inkMuted" style={styles.group}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { minHeight: sizes.touch },
  group: {
    fontSize: 13,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
});
