import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useDialogs } from '../../components/dialogs/context';
import { Banner, Button } from '../../components/kit';
import { useCapture } from '../../features/capture/context';
import { titleOf, type Draft } from '../../features/capture/draft';
import { useNotices } from '../../features/notices/context';
import { layout } from '../../theme/layout';

/** Shows a save that failed. Retry takes all that wait, and Delete only the one shown. */
export function UnsavedBanner({ kinds }: { kinds: Draft['kind'][] }) {
  const { t } = useTranslation();
  const { drafts } = useCapture();
  const dialogs = useDialogs();
  const notices = useNotices();
  const waiting = useStore(drafts.unsaved).filter(({ draft }) => kinds.includes(draft.kind));
  const retry = useMutation({
    async mutationFn() {
      for (const { draft } of waiting) {
        if ((await drafts.save(draft)).file) notices.show({ message: t(`capture.saved.${draft.kind}`) });
      }
    },
  });
  if (!waiting[0]) return null;

  const { draft, reason } = waiting[0];
  const askToDelete = () =>
    dialogs.confirm({
      title: t('files.delete.one', { name: titleOf(draft) }),
      message: t('files.delete.forGood'),
      confirmLabel: t('common.delete'),
      onConfirm: () => notices.watch(drafts.discard(draft)),
    });

  return (
    <Banner tone="problem" icon="alert-circle" title={t(`capture.unsaved.${draft.kind}`)} message={reason}>
      <View style={layout.row}>
        <Button label={t('common.retry')} busy={retry.isPending} onPress={retry.mutate} style={layout.fill} />
        <Button tone="raised" label={t('common.delete')} onPress={askToDelete} style={layout.fill} />
      </View>
    </Banner>
  );
}
