import { z } from 'zod';

/** All that is needed to cast a video from the web. History and the queue store it, so this is a stored format. */
export const webVideoSchema = z.object({
  title: z.string(),
  pageUrl: z.string(),
  mediaUrl: z.string(),
  mediaType: z.enum(['mp4', 'hls', 'other']),
  mimeType: z.string(),
  posterUrl: z.string().nullable(),
  durationSec: z.number().positive().nullable(),
  isLive: z.boolean(),
  segmentFormat: z.enum(['fmp4', 'ts']).nullable(),
});

export type WebVideo = z.infer<typeof webVideoSchema>;
