import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme/tokens';
import { Button, type Action } from './Button';
import { IconWell, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'info' | 'problem';
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

/** An empty, failed or refused state: what happened, and the next step. */
export function StatusPanel({ icon, title, message, tone = 'info', action, secondaryAction, children }: Props) {
  return (
    <View style={styles.panel}>
      <IconWell name={icon} size={72} {...(tone === 'problem' && { color: 'danger', fill: 'dangerSoft' })} />
      <View aria-live="polite" style={styles.block}>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        {message ? (
          <Text color="inkMuted" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button tone="link" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
  },
  block: { alignSelf: 'stretch', gap: space.sm },
  actions: { minWidth: 200, maxWidth: '100%', gap: space.xs, paddingTop: space.xs },
});
