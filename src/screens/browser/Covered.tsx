import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

/** Lays a scrolling page over its children. They stay mounted, so a web page keeps its state. */
export function Covered({ by, children }: { by: ReactNode; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={layout.fill}>
      <View aria-hidden={Boolean(by)} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {by ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          style={[StyleSheet.absoluteFill, styles.cover]}
          contentContainerStyle={[layout.column, styles.content]}
        >
          {by}
        </ScrollView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { backgroundColor: colors.canvas },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
}));
