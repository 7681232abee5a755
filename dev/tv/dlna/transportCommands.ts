import { setTimeout as sleep } from 'node:timers/promises';
import type { Player } from '../player';
import type { Deck, Item } from './deck';
import type { DlnaQuirks } from './quirks';
import { Fault, type Actions } from './wire';

interface Parts {
  deck: Deck;
  player: Player;
  quirks: () => DlnaQuirks;
  admit: (url: string, metadata: string) => Promise<Item>;
}

function toSeconds(target: string): number {
  const [, hours, minutes, seconds] = /^(\d+):(\d\d):(\d\d(?:\.\d+)?)$/.exec(target) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** The AVTransport actions that change something. */
export function transportCommands({ deck, player, quirks, admit }: Parts): Actions {
  let isStopping = false;
  let loads = 0;
  let plays = 0;

  const isIdle = () => ['STOPPED', 'NO_MEDIA_PRESENT'].includes(deck.state());
  const isUnderWay = () => ['PLAYING', 'PAUSED_PLAYBACK'].includes(deck.state());

  function refuseIf(condition: boolean, code = 701) {
    if (condition) throw new Fault(code);
  }

  return {
    async SetAVTransportURI({ CurrentURI = '', CurrentURIMetaData = '' }) {
      const item = await admit(CurrentURI, CurrentURIMetaData);
      const { lockedAtFirst, lockedUntilStopped, dropsEarlyLoad, startsByItself } = quirks();
      refuseIf((++loads === 1 && lockedAtFirst) || (lockedUntilStopped && !isIdle()), 705);
      if (isStopping && dropsEarlyLoad) return;
      refuseIf(isStopping);
      deck.insert(item);
      if (startsByItself) deck.start();
    },

    Play({ Speed }) {
      const { readyDelayMs, ignoresFirstPlay, refusesRepeats, startsByItself } = quirks();
      refuseIf(Speed !== '1', 717);
      refuseIf(Date.now() < (deck.track()?.setAt ?? Infinity) + readyDelayMs || deck.state() === 'TRANSITIONING');
      refuseIf((refusesRepeats || startsByItself) && deck.state() === 'PLAYING');
      if (++plays === 1 && ignoresFirstPlay) return;
      if (isIdle()) deck.start();
      else player.play();
    },

    Pause() {
      refuseIf(!isUnderWay() || !deck.controls().pause);
      refuseIf(quirks().refusesRepeats && deck.state() === 'PAUSED_PLAYBACK');
      player.pause();
    },

    Stop() {
      const { refusesRepeats, stopDelayMs } = quirks();
      refuseIf(refusesRepeats && isIdle());
      if (stopDelayMs === 0 || isIdle()) return deck.stop();
      if (isStopping) return;
      isStopping = true;
      void sleep(stopDelayMs).then(() => {
        isStopping = false;
        deck.stop();
      });
    },

    Seek({ Unit, Target = '' }) {
      refuseIf(!isUnderWay() || !deck.controls().seek);
      refuseIf(Unit !== (quirks().absoluteSeekOnly ? 'ABS_TIME' : 'REL_TIME'), 710);
      refuseIf(!(toSeconds(Target) < (player.snapshot().durationSec ?? Infinity)), 711);
      deck.seek(toSeconds(Target));
    },
  };
}
