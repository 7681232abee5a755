import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/kit';
import { useImporter } from '../../features/files/context';
import { asFileError } from '../../features/files/fileError';
import type { FolderId } from '../../features/files/records';
import { useNotices } from '../../features/notices/context';
import { usePlatform } from '../../features/platform/context';
import { space } from '../../theme/tokens';

export function WaysIn({ folderId, disabled }: { folderId: FolderId; disabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inbox } = usePlatform();
  const importer = useImporter();
  const notices = useNotices();
  const picking = useMutation({
    mutationFn: inbox.pick,
    onSuccess: (files) => notices.watch(importer.add(files, folderId)),
    onError: (error) => notices.show({ tone: 'problem', message: asFileError(error, 'unreadable').message }),
  });
  const look = { tone: 'soft', disabled, style: styles.button } as const;

  return (
    <View style={styles.buttons}>
      <Button
        {...look}
        icon="download-outline"
        label={t('files.import')}
        busy={picking.isPending}
        onPress={picking.mutate}
      />
      <Button
        {...look}
        icon="wifi"
        label={t('files.wifiTransfer')}
        onPress={() => navigation.navigate('WifiTransfer')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: space.md },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
