import { createStore } from 'zustand/vanilla';
import type { LocalMedia } from '../media/localMedia';
import { createPlaylist, inListOrder, type PlayOrder } from '../media/playlist';
import type { CastRequest } from '../session/lineup';
import type { CastSession } from '../session/session';
import { createPhonePlayer, type PhonePlayerNeeds } from './phonePlayer';

const repeatAfter: Record<PlayOrder['repeat'], PlayOrder['repeat']> = { off: 'all', all: 'one', one: 'off' };

export type Music = ReturnType<typeof createMusic>;

/** Songs on the phone and on the TV. Each walks its own list, with one shuffle and repeat between them. */
export function createMusic({ session, ...needs }: PhonePlayerNeeds & { session: CastSession }) {
  const order = createStore(() => inListOrder);
  const phone = createPhonePlayer(needs, createPlaylist(order.getState));
  const tvPlaylist = { ...createPlaylist(order.getState), subscribe: order.subscribe };

  session.store.subscribe(({ playback }, before) => {
    if (playback === 'loading' && before.playback !== 'loading') phone.stop();
  });

  return {
    order,
    phone,
    tvPlaylist,
    toggleShuffle: () => order.setState(({ shuffle }) => ({ shuffle: !shuffle })),
    cycleRepeat: () => order.setState(({ repeat }) => ({ repeat: repeatAfter[repeat] })),

    castRequest(track: LocalMedia, list: readonly LocalMedia[]): CastRequest {
      tvPlaylist.open(track, list);
      return { media: track, playlist: tvPlaylist };
    },

    /** Takes the song off the TV, and carries on here from the same place. */
    bringToPhone() {
      const { cast, positionSec } = session.store.getState();
      if (cast?.item.sourceType !== 'file') return;
      session.stop();
      session.dismissFailure();
      phone.start(cast.item, tvPlaylist.list(), cast.endedBy === 'finished' ? 0 : positionSec);
    },

    forget(refIds: ReadonlySet<string>) {
      const { track } = phone.store.getState();
      if (track && refIds.has(track.refId)) phone.stop();
      phone.playlist.drop(refIds);
      tvPlaylist.drop(refIds);
    },
  };
}
