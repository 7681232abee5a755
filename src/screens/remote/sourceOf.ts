import { t } from 'i18next';
import { siteName } from '../../features/browser/address';
import type { ItemDetails } from '../../features/queue/item';

/** A web video's site, or a file's kind. */
export const sourceOf = ({ pageUrl, kind }: ItemDetails): string =>
  pageUrl ? siteName(pageUrl) : t(`remote.kind.${kind}`);
