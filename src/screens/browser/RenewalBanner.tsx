import { useIsFocused } from '@react-navigation/native';
import truncate from 'es-toolkit/compat/truncate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { castLabel } from '../../components/history/progress';
import { Button, Icon, Sheet, Spinner, Text, type IconName } from '../../components/kit';
import { useFindings } from '../../features/browser/context';
import { useRenewal, useRenewalAttempt } from '../../features/renewal/context';
import type { RenewalAttempt } from '../../features/renewal/renewal';
import { candidatesFor, type RenewalPhase } from '../../features/renewal/verdict';
import { themedStyles } from '../../theme/context';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { VideoCard } from './VideoCard';

const hopefulIcons: Partial<Record<RenewalPhase, IconName>> = {
  needsPlay: 'play-circle',
  nothingSeen: 'play-circle',
  unsure: 'help-circle',
};

/** Says how the search for a fresh link is going. It sits above the page, so it never hides a play button. */
export function RenewalBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const renewal = useRenewal();
  const attempt = useRenewalAttempt();
  if (!attempt) return null;

  const { phase, entry } = attempt;
  const icon = hopefulIcons[phase];
  const hasFailed = !icon && phase !== 'looking';
  const message = t(`browser.renewal.${phase}.message`, {
    title: truncate(entry.title, { length: 40, omission: '…' }),
  });

  return (
    <View style={hasFailed ? styles.failed : styles.hopeful}>
      <View style={[layout.column, layout.row, styles.content]}>
        {phase === 'looking' ? (
          <Spinner />
        ) : (
          <Icon name={icon ?? 'alert-circle'} size={24} color={hasFailed ? 'danger' : 'accent'} />
        )}
        <View role={hasFailed ? 'alert' : 'status'} aria-live="polite" style={layout.fill}>
          <Text variant="strong">{t(`browser.renewal.${phase}.title`)}</Text>
          <Text variant="caption" color="inkMuted">
            {message}
          </Text>
          {phase === 'unsure' && <VideoChoice {...attempt} message={message} />}
        </View>
        <Button tone="link" label={t(hasFailed ? 'common.dismiss' : 'common.cancel')} onPress={renewal.cancel} />
      </View>
    </View>
  );
}

function VideoChoice({ entry, startSec, message }: RenewalAttempt & { message: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const renewal = useRenewal();
  const isFocused = useIsFocused();
  const { videos } = useFindings();
  const [isOpen, setOpen] = useState(true);
  const close = () => setOpen(false);

  return (
    <>
      <Button tone="link" label={t('browser.renewal.choose')} onPress={() => setOpen(true)} style={styles.choose} />
      <Sheet isOpen={isOpen && isFocused} title={t('browser.renewal.unsure.title')} onClose={close}>
        <Text variant="note" color="inkMuted">
          {message}
        </Text>
        {candidatesFor(entry, videos).map((video) => (
          <VideoCard
            key={video.mediaUrl}
            video={video}
            action={{ label: castLabel(startSec), icon: 'play', onPress: () => renewal.resumeWith(video) }}
          />
        ))}
        <Button tone="link" label={t('browser.renewal.noneOfThese')} onPress={close} />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  hopeful: { backgroundColor: colors.accentSoft },
  failed: { backgroundColor: colors.dangerSoft },
  content: { gap: space.md, paddingVertical: space.md },
  choose: { alignSelf: 'flex-start', marginTop: -space.sm, marginBottom: -space.md },
}));
