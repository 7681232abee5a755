import type { CastErrorCode } from '../../shared/castError';
import { doubtAbout, isSecureLink } from '../devices/suitability';
import type { SessionCore } from './core';
import { checkLink } from './linkCheck';
import type { LinkCause } from './state';

/** With these the fault is not the video's. */
const NOT_ABOUT_THE_VIDEO: CastErrorCode[] = ['noWifi', 'unreachable', 'notAllowed', 'badReply'];
const COULD_NOT_FETCH: CastErrorCode[] = ['mediaUnreachable', 'neverStarted', 'playbackFailed'];

/** No TV could play the link as it stands, but its page may have a fresh one. */
export const isDeadLink = (cause: LinkCause | null | undefined): boolean =>
  cause === 'refused' || cause === 'gone' || cause === 'notMedia' || cause === 'siteDown';

/** Why the current web video failed with this code: from its link, or else from what is known of the TV. */
export async function diagnose(core: SessionCore, code: CastErrorCode): Promise<LinkCause | null> {
  const [item, device] = [core.now().cast?.item, core.device()];
  if (item?.sourceType !== 'web' || !device || NOT_ABOUT_THE_VIDEO.includes(code)) return null;

  const ofLink = await checkLink(core.fetch, item.video, device.protocol, core.timings.slowStartMs);
  if (isDeadLink(ofLink)) return ofLink;
  if (code === 'timeout' || code === 'refused') return null;
  if (ofLink === 'noCors') return ofLink;

  const doubt = doubtAbout(device, item.video, core.savedDevices);
  if (code === 'unsupportedFormat' || (doubt && doubt !== 'https')) return 'format';
  const mayLackHttps =
    device.protocol === 'dlna' && isSecureLink(item.video.mediaUrl) && COULD_NOT_FETCH.includes(code);
  return ofLink ?? (mayLackHttps ? 'https' : null);
}
