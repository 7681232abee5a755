import { useTranslation } from 'react-i18next';
import { useDialogs, type MenuAction } from '../../components/dialogs/context';
import { useFileDialogs } from '../../components/files/useFileDialogs';
import { useCapture } from '../../features/capture/context';
import type { Memo } from '../../features/capture/memos';
import { asFileError } from '../../features/files/fileError';
import { castableOfFile } from '../../features/media/localMedia';
import { useOpenMedia } from '../../features/media/useOpenMedia';
import { useMusic, usePhoneSound } from '../../features/music/context';
import { useHasWifi } from '../../features/wifi/context';

export function useMemoActions({ id, title, file }: Memo) {
  const { t } = useTranslation();
  const { memos } = useCapture();
  const { phone } = useMusic();
  const dialogs = useDialogs();
  const openMedia = useOpenMedia();
  const fileDialogs = useFileDialogs();
  const playback = usePhoneSound((sound) => (sound.track?.refId === id ? sound.playback : null));

  function openOn(on: 'tv' | 'phone') {
    const media = castableOfFile(file, title);
    if (media) openMedia(media, { on, stayHere: true });
  }

  const cast: MenuAction = {
    icon: 'tv-outline',
    label: t('capture.memos.cast'),
    disabled: !useHasWifi(),
    onPress: () => openOn('tv'),
  };
  const playOrPause: MenuAction =
    playback === 'playing'
      ? { icon: 'pause', label: t('capture.memos.pause'), onPress: phone.pause }
      : { icon: 'play', label: t('capture.memos.play'), onPress: playback ? phone.play : () => openOn('phone') };

  const askForTitle = () =>
    dialogs.prompt({
      title: t('capture.memos.renaming.title'),
      label: t('capture.memos.renaming.label'),
      initialText: title,
      submitLabel: t('capture.memos.rename'),
      input: { selectTextOnFocus: true },
      onSubmit: (typed) =>
        memos.rename(id, typed).then(
          () => null,
          (error) => asFileError(error).message,
        ),
    });

  const askToDelete = () => fileDialogs.remove([{ ...file, name: title }]);

  const openMenu = () =>
    dialogs.menu({
      title,
      actions: [
        cast,
        playOrPause,
        { icon: 'pencil-outline', label: t('capture.memos.rename'), onPress: askForTitle },
        { icon: 'trash-outline', label: t('common.delete'), destructive: true, onPress: askToDelete },
      ],
    });

  return { playback, playOrPause, cast, askToDelete, openMenu };
}
