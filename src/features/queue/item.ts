import { z } from 'zod';
import { webVideoSchema, type WebVideo } from '../detection/webVideo';

const fileDetailsSchema = z.object({
  title: z.string(),
  kind: z.enum(['video', 'audio', 'photo']),
  mimeType: z.string(),
  durationSec: z.number().nullable(),
  artworkUri: z.string().nullable(),
});

const castableSchema = z.discriminatedUnion('sourceType', [
  // It holds the video's own details: a queued video is not in History yet, and History can be cleared.
  z.object({ sourceType: z.literal('web'), refId: z.string(), video: webVideoSchema, entryId: z.string().nullable() }),
  z.object({ sourceType: z.literal('file'), refId: z.string(), file: fileDetailsSchema }),
]);

export const queueItemSchema = castableSchema.and(z.object({ id: z.string(), order: z.int() }));

type FileDetails = z.infer<typeof fileDetailsSchema>;
export type Castable = z.infer<typeof castableSchema>;
export type QueueItem = z.infer<typeof queueItemSchema>;

/** `entryId` is the History entry that this video is known to be, whatever its link is now. */
export const castableVideo = (video: WebVideo, entryId: string | null = null): Castable => ({
  sourceType: 'web',
  refId: video.mediaUrl,
  video: webVideoSchema.parse(video),
  entryId,
});

export const castableFile = (refId: string, file: FileDetails): Castable => ({ sourceType: 'file', refId, file });

export interface ItemDetails extends FileDetails {
  isLive: boolean;
  pageUrl: string | null;
}

/** What a screen shows of an item, wherever it comes from. */
export function detailsOf(item: Castable): ItemDetails {
  if (item.sourceType === 'file') return { ...item.file, isLive: false, pageUrl: null };
  const { title, mimeType, durationSec, posterUrl, isLive, pageUrl } = item.video;
  return { title, kind: 'video', mimeType, durationSec, artworkUri: posterUrl, isLive, pageUrl };
}
