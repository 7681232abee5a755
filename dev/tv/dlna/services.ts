import type { Player } from '../player';
import { createAdmission } from './admission';
import { createDeck } from './deck';
import type { DlnaQuirks } from './quirks';
import { transportCommands } from './transportCommands';
import { transportReports } from './transportReports';
import { Fault, type Actions } from './wire';

function renderingControl(player: Player, quirks: () => DlnaQuirks): Actions {
  let wasRead = false;
  return {
    GetVolume() {
      wasRead = true;
      return { CurrentVolume: player.snapshot().volume };
    },
    SetVolume({ DesiredVolume = '' }) {
      const { fixedVolume, needsVolumeRead } = quirks();
      if (fixedVolume || (needsVolumeRead && !wasRead) || !/^(\d\d?|100)$/.test(DesiredVolume)) throw new Fault(402);
      player.setVolume(Number(DesiredVolume));
    },
    GetMute: () => ({ CurrentMute: Number(player.snapshot().muted) }),
    SetMute({ DesiredMute }) {
      player.setMuted(DesiredMute === '1');
      if (DesiredMute === '1' && quirks().mutesByLevel) player.setVolume(0);
    },
  };
}

function connectionManager(quirks: () => DlnaQuirks): Actions {
  return {
    GetProtocolInfo() {
      const { formats, audioOnly } = quirks();
      const played = formats.filter((format) => !audioOnly || format.startsWith('audio/'));
      return { Source: '', Sink: played.map((format) => `http-get:*:${format}:*`).join(',') };
    },
    // As on Samsungs that play perfectly well without it.
    PrepareForConnection() {
      throw new Fault(704);
    },
  };
}

/** A renderer's UPnP services by name, and what its viewer and other senders can do to it. */
export function createServices(player: Player, quirks: () => DlnaQuirks) {
  const deck = createDeck(player, quirks);
  const { admit, isAsking, answerPrompt } = createAdmission(quirks);
  const services: Partial<Record<string, Actions>> = {
    AVTransport: { ...transportCommands({ deck, player, quirks, admit }), ...transportReports(deck, quirks) },
    RenderingControl: renderingControl(player, quirks),
    ConnectionManager: connectionManager(quirks),
  };

  function castFromElsewhere(url: string) {
    deck.insert({ url, metadata: '', title: 'Someone else’s video' });
    deck.start();
  }

  return { services, isAsking, answerPrompt, castFromElsewhere };
}
