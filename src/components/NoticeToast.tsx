import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotices } from '../features/notices/context';
import type { Notice } from '../features/notices/notices';
import { themedStyles } from '../theme/context';
import { motionMs, radius, sizes, space } from '../theme/tokens';
import { Icon, Tappable, Text } from './kit';

const shownMs = (notice: Notice) => (notice.action || notice.tone === 'problem' ? 7_000 : 3_500);
const clearOfBars = sizes.tabBar + 76;

export function NoticeToast() {
  const styles = useStyles();
  const notices = useNotices();
  const insets = useSafeAreaInsets();
  const [notice, setNotice] = useState<Notice | null>(null);

  useEffect(() => notices.on('shown', setNotice), [notices]);
  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => setNotice(null), shownMs(notice));
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { message, tone, action } = notice;

  function act() {
    setNotice(null);
    action?.run();
  }

  return (
    <View style={[styles.place, !action && styles.untouchable, { bottom: insets.bottom + clearOfBars }]}>
      <Animated.View role="status" entering={FadeIn.duration(motionMs)} style={styles.toast}>
        {tone === 'problem' && <Icon name="alert-circle" size={20} color="barAccent" />}
        <Text variant="note" color="onBar" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tappable onPress={act}>
            <Text variant="label" color="barAccent" centered>
              {action.label}
            </Text>
          </Tappable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    zIndex: 10_000,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.barRail,
    backgroundColor: colors.bar,
  },
  message: { flexShrink: 1, maxWidth: sizes.dialog, paddingVertical: space.md },
}));
