import { attempt } from 'es-toolkit/util/attempt';

export const parseUrl = (link: string, base?: string): URL | null => attempt(() => new URL(link, base))[1];
