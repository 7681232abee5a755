import { attempt } from 'es-toolkit';
import { z } from 'zod';

const media = z.looseObject({
  contentId: z.string(),
  contentType: z.string(),
  streamType: z.string().optional(),
  hlsSegmentFormat: z.string().optional(),
  hlsVideoSegmentFormat: z.string().optional(),
  metadata: z.looseObject({ title: z.string().optional() }).optional(),
});

const request = z.looseObject({
  type: z.string(),
  requestId: z.number().default(0),
  appId: z.union([z.string(), z.array(z.string())]).optional(),
  sessionId: z.string().nullish(),
  mediaSessionId: z.number().nullish(),
  currentTime: z.number().nullish(),
  autoplay: z.boolean().optional(),
  resumeState: z.string().optional(),
  volume: z.object({ level: z.number().optional(), muted: z.boolean().optional() }).optional(),
  media: media.optional(),
});

export type CastRequest = z.output<typeof request>;
export type CastMedia = z.output<typeof media>;

export function readRequest(payload: string): CastRequest | null {
  return attempt(() => request.parse(JSON.parse(payload)))[1];
}
