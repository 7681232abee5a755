import { chunk } from 'es-toolkit/array/chunk';
import type { Listed } from '../../features/media/listing';

type Source = 'documents' | 'library';

/** A row of the list, or a row of tiles in the grid. */
export interface Line {
  key: string;
  source: Source;
  items: Listed[];
  isFirst: boolean;
  isLast: boolean;
}

export const linesOf = (source: Source, listed: readonly Listed[], columns: number): Line[] =>
  chunk(listed, columns).map((items, index, { length }) => ({
    key: items[0]?.media.refId ?? source,
    source,
    items,
    isFirst: index === 0,
    isLast: index === length - 1,
  }));
