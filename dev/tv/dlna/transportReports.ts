import { escape } from 'es-toolkit';
import type { Deck } from './deck';
import type { DlnaQuirks } from './quirks';
import type { Actions } from './wire';

const UNKNOWN_COUNT = 2 ** 31 - 1;

const spellings: Record<DlnaQuirks['reportsUrl'], (url: string) => string> = {
  asGiven: (url) => url,
  cut: (url) => url.slice(0, 1024),
  percentEncoded: (url) => url.replace(/[?&]/g, encodeURIComponent),
  escapedTwice: escape,
  rewritten: (url) => url.replace(/^https?:/, 'x-stream:'),
  never: () => '',
};

/** The AVTransport actions that only read. */
export function transportReports(deck: Deck, quirks: () => DlnaQuirks): Actions {
  const clock = (seconds: number) => new Date(seconds * 1000).toISOString().slice(12, quirks().wholeSeconds ? 19 : 23);
  const url = () => spellings[quirks().reportsUrl](deck.report().url);
  const metadata = () => deck.track()?.metadata ?? '';

  return {
    GetTransportInfo() {
      const { state } = deck.report();
      return {
        CurrentTransportState: state === 'TRANSITIONING' && quirks().ownStateName ? 'LG_TRANSITIONING' : state,
        CurrentTransportStatus: deck.hasFailed() ? 'ERROR_OCCURRED' : 'OK',
        CurrentSpeed: 1,
      };
    },

    GetPositionInfo: () => ({
      Track: deck.track() ? 1 : 0,
      TrackDuration: clock(deck.report().durationSec),
      TrackMetaData: metadata(),
      TrackURI: url(),
      RelTime: quirks().noPosition ? 'NOT_IMPLEMENTED' : clock(deck.report().positionSec),
      AbsTime: 'NOT_IMPLEMENTED',
      RelCount: UNKNOWN_COUNT,
      AbsCount: UNKNOWN_COUNT,
    }),

    GetMediaInfo: () => ({
      NrTracks: deck.track() ? 1 : 0,
      MediaDuration: clock(deck.report().durationSec),
      CurrentURI: url(),
      CurrentURIMetaData: metadata(),
    }),

    GetCurrentTransportActions() {
      const { pause, seek } = deck.controls();
      const isPlaying = deck.state() === 'PLAYING';
      const actions = [!isPlaying && 'Play', 'Stop', isPlaying && pause && 'Pause', seek && 'Seek'];
      return { Actions: actions.filter(Boolean).join(',') };
    },
  };
}
