import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';
import { CastError, type CastErrorCode } from '../../shared/castError';

/** Receivers leave fields out or fill them with null. One odd field must not cost the rest of a status. */
const lenient = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const text = lenient(z.string());
const number = lenient(z.number());
const flag = lenient(z.boolean());

const media = lenient(
  z.object({ contentId: text, contentUrl: text, contentType: text, streamType: text, duration: number }),
);

const mediaEntry = z.object({
  mediaSessionId: number,
  playerState: text,
  idleReason: text,
  currentTime: number,
  supportedMediaCommands: number,
  loadingItemId: number,
  media,
  extendedStatus: lenient(z.object({ mediaSessionId: number, media })),
});

const application = z.object({
  appId: text,
  sessionId: text,
  transportId: text,
  isIdleScreen: flag,
  namespaces: lenient(z.array(z.object({ name: text }))),
});

const receiverStatus = z.object({
  applications: lenient(z.array(application)),
  volume: lenient(z.object({ level: number, muted: flag, controlType: text })),
});

const message = z
  .object({
    type: text,
    requestId: number,
    launchRequestId: number,
    reason: text,
    extendedError: text,
    detailedErrorCode: number,
    deviceId: text,
    friendlyName: text,
    deviceModel: text,
    deviceCapabilities: number,
    status: lenient(z.union([z.array(mediaEntry), receiverStatus, z.string()])),
  })
  .transform(({ status, ...fields }) => ({
    ...fields,
    mediaEntries: Array.isArray(status) ? status : undefined,
    receiverStatus: typeof status === 'object' && !Array.isArray(status) ? status : undefined,
  }));

export type Message = z.output<typeof message>;
export type MediaEntry = z.output<typeof mediaEntry>;
export type ReceiverStatus = z.output<typeof receiverStatus>;

/** Null unless the payload is a JSON object. */
export function readMessage(payload: string): Message | null {
  return attempt(() => message.parse(JSON.parse(payload)))[1];
}

/** The media, a segment, a playlist, a key or a manifest could not be fetched. Missing CORS headers look the same. */
const fetchErrors = [103, 300, 301, 311, 312, 313, 314, 321, 331];
/** It was fetched, but could not be parsed or decoded. */
const formatErrors = [102, 104, 110, 315, 316, 400, 411, 412, 420, 421, 422, 423];

function playbackErrorCode(detail = 0): CastErrorCode {
  if (fetchErrors.includes(detail)) return 'mediaUnreachable';
  return formatErrors.includes(detail) ? 'unsupportedFormat' : 'playbackFailed';
}

/** The failure that a message reports, if any. */
export function failureIn({ type, reason, extendedError, detailedErrorCode }: Message): CastError | null {
  const detail = [type, reason, extendedError, detailedErrorCode].filter(Boolean).join(' ');
  switch (type) {
    case 'LOAD_FAILED':
    case 'ERROR':
      return new CastError(playbackErrorCode(detailedErrorCode), detail);
    case 'LAUNCH_ERROR':
      return new CastError(detail.includes('NOT_ALLOWED') ? 'notAllowed' : 'refused', detail);
    case 'LOAD_CANCELLED':
    case 'INVALID_REQUEST':
    case 'INVALID_PLAYER_STATE':
      return new CastError('refused', detail);
    default:
      return null;
  }
}

export function assertAccepted(reply: Message | null): void {
  const failure = reply ? failureIn(reply) : new CastError('refused', 'The player on the TV has closed');
  if (failure) throw failure;
}
