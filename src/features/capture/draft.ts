import { format } from 'date-fns/format';
import { t } from 'i18next';
import { z } from 'zod';

export const draftSchema = z.object({
  /** Also the id of the file that it becomes, so that it cannot be saved twice. */
  id: z.string(),
  kind: z.enum(['photo', 'video', 'memo']),
  /** Relative to the document directory. */
  path: z.string(),
  createdAt: z.string(),
  durationSec: z.number().optional(),
  width: z.number().optional(),
  height: z.number().optional(),
});

/** Something captured that is not in My Documents yet. */
export type Draft = z.infer<typeof draftSchema>;

export const titleOf = ({ kind, createdAt }: Pick<Draft, 'kind' | 'createdAt'>) =>
  t(`capture.titles.${kind}`, {
    moment: format(createdAt, kind === 'memo' ? 'yyyy-MM-dd HH:mm' : 'yyyy-MM-dd HH:mm:ss'),
  });
