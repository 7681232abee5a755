import { createServiceContext } from '../../shared/serviceContext';
import type { Notices } from './notices';

export const [NoticesContext, useNotices] = createServiceContext<Notices>('Notices');
