import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button, Icon, Tappable, Text, type IconName } from '../../components/kit';
import { siteName } from '../../features/browser/address';
import { useBrowser, useFindings, usePage, useVisit } from '../../features/browser/context';
import { useRenewalAttempt } from '../../features/renewal/context';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { motionMs, radius, space } from '../../theme/tokens';

const BLOCKED_SHOWN_MS = 8_000;

/** What floats over a page's bottom right corner. */
export function FloatingNotes() {
  const styles = useStyles();
  const url = usePage((page) => page.url);
  return (
    <View aria-live="polite" style={styles.corner}>
      <BlockedNote />
      <FindingsBadge key={url} />
    </View>
  );
}

function FindingsBadge() {
  const { t } = useTranslation();
  const browser = useBrowser();
  const { videos, uncastable, hasPlayer, settling } = useFindings();
  const isLoading = usePage(({ loading }) => loading);
  const isRenewing = useRenewalAttempt() !== null;
  const [hintWasRead, setHintRead] = useState(false);
  const openSheet = () => browser.setSheetOpen(true);

  if (videos.length > 0) {
    return <Pill isMain icon="film" label={t('browser.found.title', { count: videos.length })} onPress={openSheet} />;
  }
  if (settling) return null;
  if (uncastable) return <Pill icon="lock-closed-outline" label={t('browser.uncastable.title')} onPress={openSheet} />;
  if (!hasPlayer || isLoading || isRenewing || hintWasRead) return null;
  return (
    <Pill icon="play-circle-outline" label={t('browser.found.pressPlay')} dismisses onPress={() => setHintRead(true)} />
  );
}

interface PillProps {
  icon: IconName;
  label: string;
  isMain?: boolean;
  dismisses?: boolean;
  onPress(): void;
}

function Pill({ icon, label, isMain, dismisses, onPress }: PillProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(motionMs)} style={styles.fits}>
      <Tappable
        accessibilityHint={dismisses ? t('common.dismiss') : undefined}
        onPress={onPress}
        style={[layout.row, styles.pill, isMain && styles.main]}
      >
        <Icon name={icon} size={18} color={isMain ? 'onAccent' : 'inkMuted'} />
        <Text variant={isMain ? 'strong' : 'label'} color={isMain ? 'onAccent' : 'ink'} style={styles.words}>
          {label}
        </Text>
        {dismisses && <Icon name="close" size={16} color="inkMuted" />}
      </Tappable>
    </Animated.View>
  );
}

function BlockedNote() {
  const { t } = useTranslation();
  const styles = useStyles();
  const browser = useBrowser();
  const visit = useVisit();
  const blocked = usePage((page) => page.blocked);

  useEffect(() => {
    if (!blocked) return;
    const timer = setTimeout(() => visit.dismiss('blocked'), BLOCKED_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [blocked, visit]);

  if (!blocked) return null;
  return (
    <Animated.View entering={FadeIn.duration(motionMs)} style={[layout.row, styles.pill, styles.fits, styles.blocked]}>
      <Icon name="shield-checkmark-outline" size={18} color="inkMuted" />
      <View style={styles.words}>
        <Text variant="label">{t(`browser.blocked.${blocked.kind}`)}</Text>
        <Text variant="caption" color="inkMuted" numberOfLines={1}>
          {blocked.kind === 'popUp' ? siteName(blocked.url) : blocked.url}
        </Text>
      </View>
      <Button tone="link" label={t('browser.blocked.open')} onPress={() => browser.allow(blocked)} />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.lg,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  fits: { maxWidth: '100%' },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 6px 14px -6px ${colors.scrim}`,
  },
  main: { minHeight: 48, borderColor: colors.accent, backgroundColor: colors.accent },
  blocked: { gap: space.md, borderRadius: radius.lg },
  words: { flexShrink: 1 },
}));
