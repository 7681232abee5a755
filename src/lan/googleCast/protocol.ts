export const SERVICE_TYPE = 'googlecast';
/** The TV itself, as opposed to an app that runs on it. */
export const PLATFORM_ID = 'receiver-0';
export const MEDIA_RECEIVER_APP_ID = 'CC1AD845';
export const IDLE_SCREEN_APP_ID = 'E8C28D3C';

export const namespaces = {
  connection: 'urn:x-cast:com.google.cast.tp.connection',
  heartbeat: 'urn:x-cast:com.google.cast.tp.heartbeat',
  receiver: 'urn:x-cast:com.google.cast.receiver',
  discovery: 'urn:x-cast:com.google.cast.receiver.discovery',
  media: 'urn:x-cast:com.google.cast.media',
};

export const capabilityBits = { videoOut: 1, audioOut: 4 };
export const mediaCommandBits = { pause: 1, seek: 2 };

export interface Command {
  type: string;
  [field: string]: unknown;
}
