import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../theme/context';
import { radius, space } from '../../theme/tokens';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'info' | 'problem';
  action?: Action;
  onDismiss?(): void;
  /** Buttons, across the banner's whole width. */
  children?: ReactNode;
}

export function Banner({ icon, title, message, tone = 'info', action, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isProblem = tone === 'problem';
  return (
    <View role={isProblem ? 'alert' : 'status'} aria-live="polite" style={[styles.banner, isProblem && styles.problem]}>
      <View style={styles.top}>
        <Icon name={icon} size={20} color={isProblem ? 'danger' : 'inkMuted'} />
        <View style={styles.lines}>
          <Text variant={isProblem ? 'strong' : 'label'}>{title}</Text>
          {message ? (
            <Text variant="note" color="inkMuted">
              {message}
            </Text>
          ) : null}
          {action && <Button tone="link" {...action} style={styles.action} />}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { gap: space.md, padding: space.md, borderRadius: radius.lg, backgroundColor: colors.well },
  problem: { backgroundColor: colors.dangerSoft },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  lines: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginTop: -space.sm, marginBottom: -space.md },
  dismiss: { margin: -space.md },
}));
