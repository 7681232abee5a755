import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { Icon } from './Icon';

const revealed = 88;

/** A shortcut for the Delete in a row's menu. The row slides back, so `onDelete` may still ask first. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={revealed * 0.8}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View style={[layout.centered, styles.behind]}>
          <Icon name="trash" color="onAccent" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  behind: { width: revealed, backgroundColor: colors.danger },
}));
