import { t } from 'i18next';
import type { CastProtocol } from '../../ports/castDriver';

export const protocolNames = ([first, second]: CastProtocol[]): string =>
  t(`picker.protocol.${first && !second ? first : 'both'}`);
