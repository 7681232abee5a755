import { isDirectMediaLink } from '../detection/pageDetection';
import { LONGEST_ADDRESS } from './address';

/** `popUp` and `otherApp` are blocked, but the viewer may allow them. `refuse` is never offered. */
export type Ruling = 'load' | 'video' | 'popUp' | 'otherApp' | 'refuse';

const MADE_BY_THE_PAGE = /^(about|blob):/i;
const FRAME_CONTENT = /^(data|javascript):/i;
/** These reach the phone's own files or this app's own screens. */
const OFF_LIMITS = /^(about|blob|data|javascript|file|filesystem|content|view-source|chrome[a-z-]*|(exp\+)?sofabeam):/i;
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:/i;

export const isWebUrl = (url: string): boolean => /^https?:\/\//i.test(url);

const ruleOnForeign = (url: string): Ruling =>
  HAS_SCHEME.test(url) && !OFF_LIMITS.test(url) && url.length <= LONGEST_ADDRESS ? 'otherApp' : 'refuse';

export function ruleOnNavigation({ url, isTopFrame }: { url: string; isTopFrame: boolean }): Ruling {
  if (isWebUrl(url)) return isTopFrame && isDirectMediaLink(url) ? 'video' : 'load';
  if (MADE_BY_THE_PAGE.test(url) || (!isTopFrame && FRAME_CONTENT.test(url))) return 'load';
  return ruleOnForeign(url);
}

/** A tap alone proves nothing, since adverts open on any tap. The tapped link must lead to this very address. */
export function ruleOnNewWindow(url: string, isTappedLink: boolean): Ruling {
  if (!isWebUrl(url)) return ruleOnForeign(url);
  if (url.length > LONGEST_ADDRESS) return 'refuse';
  return isTappedLink ? ruleOnNavigation({ url, isTopFrame: true }) : 'popUp';
}
