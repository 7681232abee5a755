import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs, type MenuAction } from '../../components/dialogs/context';
import { castLabel } from '../../components/history/progress';
import { IconButton } from '../../components/kit';
import type { FoundVideo } from '../../features/detection/pageDetection';
import { useHistoryEntries } from '../../features/history/context';
import { resumePoint } from '../../features/history/resume';
import { findEntryFor } from '../../features/history/sameVideo';
import { useAddToQueue } from '../../features/queue/context';
import { castableVideo } from '../../features/queue/item';
import type { CastRequest } from '../../features/session/lineup';
import { useHasWifi } from '../../features/wifi/context';
import { useAddressActions } from './useAddressActions';
import { VideoCard } from './VideoCard';
import { VideoSummary } from './VideoSummary';

interface Props {
  video: FoundVideo;
  /** All the videos on the page, best first. */
  foundWith: FoundVideo[];
  onCast(request: CastRequest): void;
}

/** The page's main video and any that can be resumed get a card with buttons. The others get a row. */
export function FoundVideoItem({ video, foundWith, onCast }: Props) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const addToQueue = useAddToQueue();
  const { copy } = useAddressActions();
  const disabled = !useHasWifi();
  const entries = useHistoryEntries();
  const entry = useMemo(() => findEntryFor(entries, video, foundWith), [entries, video, foundWith]);
  const resumeSec = entry ? resumePoint(entry) : 0;

  const media = () => castableVideo(video, entry?.id);
  const castFrom = (startSec?: number) => () => onCast({ media: media(), startSec, foundWith });
  const cast: MenuAction = { label: castLabel(resumeSec), icon: 'play', disabled, onPress: castFrom() };
  const startOver: MenuAction = { label: t('history.startOver'), icon: 'refresh', disabled, onPress: castFrom(0) };
  const queue: MenuAction = { label: t('history.addToQueue'), icon: 'list', onPress: () => addToQueue([media()]) };
  const copyLink: MenuAction = {
    label: t('browser.found.copyLink'),
    icon: 'link',
    onPress: () => copy(video.mediaUrl),
  };
  const onMore = () =>
    dialogs.menu({ title: video.title, actions: [cast, resumeSec > 0 && startOver, queue, copyLink] });
  const summary = { video, entry, onMore };

  if (resumeSec > 0) return <VideoCard {...summary} action={cast} otherAction={startOver} />;
  if (video === foundWith[0] && !video.isSecondary) return <VideoCard {...summary} action={cast} otherAction={queue} />;
  const label = t('browser.found.actionOn', { action: cast.label, title: video.title });
  return <VideoSummary {...summary} trailing={<IconButton {...cast} label={label} tone="soft" iconSize={18} />} />;
}
