import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from '@gluestack-ui/themed';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { useTransition } from '../../theme/motion';
import { radius, sizes, space } from '../../theme/tokens';
import { Button, Text } from '../kit';
import { usePresence } from '../kit/usePresence';

export interface Closable {
  isOpen: boolean;
  onClose(): void;
}

interface Props extends Closable {
  title: string;
  message?: string;
  /** False where a stray tap would lose typed text. */
  closesOutside: boolean;
  children: ReactNode;
}

export function DialogFrame({ isOpen, onClose, title, message, children, closesOutside }: Props) {
  const transition = useTransition();
  const { top } = useSafeAreaInsets();
  if (!usePresence(isOpen)) return null;

  return (
    <AlertDialog isOpen={isOpen} onClose={onClose} closeOnOverlayClick={closesOutside}>
      <AlertDialogBackdrop {...transition} />
      {/* gluestack's own `avoidKeyboard` clears half the keyboard on iOS, and none of it on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, layout.centered, styles.room, { paddingTop: top }]}
      >
        <AlertDialogContent aria-label={title} {...transition} shadowOpacity={0} style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title" numberOfLines={4}>
              {title}
            </Text>
            {message ? <Text color="inkMuted">{message}</Text> : null}
            {children}
          </ScrollView>
        </AlertDialogContent>
      </KeyboardAvoidingView>
    </AlertDialog>
  );
}

export function DialogButtons({ onCancel, ...main }: ComponentProps<typeof Button> & { onCancel(): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button tone="quiet" label={t('common.cancel')} onPress={onCancel} style={styles.button} />
      <Button {...main} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { pointerEvents: 'box-none' },
  dialog: { width: '90%', maxWidth: sizes.dialog, maxHeight: '85%', flexShrink: 1, borderRadius: radius.xl },
  content: { gap: space.sm, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.md },
  button: { flexGrow: 1, minWidth: 100 },
});
