import { createHash } from 'node:crypto';
import { compact, once } from 'es-toolkit';
import type { CastProtocol } from '../../src/ports/castDriver';
import type { Condition } from './dlna/control';
import type { DlnaQuirks } from './dlna/quirks';
import { startDlnaRenderer, type DlnaRenderer } from './dlna/renderer';
import type { SsdpHub } from './dlna/ssdpHub';
import type { MdnsResponder } from './googleCast/mdnsResponder';
import type { CastQuirks } from './googleCast/quirks';
import { startCastReceiver, type CastReceiver } from './googleCast/receiver';
import { createPlayer } from './player';

type TvQuirks = Partial<DlnaQuirks & CastQuirks>;

export interface TvOptions {
  name: string;
  model: string;
  protocols: CastProtocol[];
  quirks?: TvQuirks;
  /** macOS has only 127.0.0.1, the default. Linux has all of 127.x.x.x. */
  address?: string;
}

export type StandInTv = Awaited<ReturnType<typeof startStandInTv>>;

/** One TV with one screen, reached by either protocol or both. */
export async function startStandInTv(options: TvOptions, network: { ssdp: SsdpHub; mdns: MdnsResponder }) {
  const { name, model, protocols } = options;
  let { quirks, address = '127.0.0.1' } = options;
  // The same in every run, so that a phone finds its last TV again.
  const id = createHash('md5').update(`${name} ${model} ${address}`).digest('hex');
  const ids = { dlna: `uuid:${id}`, cast: id };
  const player = createPlayer();
  let dlna: DlnaRenderer | null = null;
  let cast: CastReceiver | null = null;

  const sides = () => compact([dlna, cast]);

  async function switchOn() {
    const shared = { ...network, name, model, address, player, quirks };
    if (protocols.includes('dlna')) dlna = await startDlnaRenderer({ ...shared, id: ids.dlna });
    if (protocols.includes('cast')) cast = await startCastReceiver({ ...shared, id: ids.cast });
  }

  async function switchOff() {
    await Promise.all(sides().map((side) => side.close()));
    player.stop();
  }

  await switchOn();
  return {
    name,
    protocols,
    ids,
    /** Its methods are the TV's own remote. */
    player,
    /** For what only Google Cast has. */
    get cast() {
      return cast;
    },
    /** What it was asked since it was last switched on, as `{ type, ...arguments }`: DLNA's first, then Cast's. */
    get commands() {
      return sides().flatMap((side): { type: string }[] => side.commands);
    },
    setCondition(condition: Condition) {
      sides().forEach((side) => side.setCondition(condition));
      if (condition !== 'unplugged') return;
      cast?.quitApp();
      player.stop();
    },
    setQuirks(changes: TvQuirks) {
      quirks = { ...quirks, ...changes };
      sides().forEach((side) => side.setQuirks(changes));
    },
    /** Off and on again, with the same ids on new ports. */
    async restart(changes: { address?: string } = {}) {
      await switchOff();
      address = changes.address ?? address;
      await switchOn();
    },
    castFromElsewhere: (url: string) => (cast?.isMediaAppOpen() ? cast : (dlna ?? cast))?.castFromElsewhere(url),
    isAsking: () => sides().some((side) => side.isAsking()),
    answerPrompt: (isAllowed: boolean) => sides().forEach((side) => side.answerPrompt(isAllowed)),
    close: once(switchOff),
  };
}
