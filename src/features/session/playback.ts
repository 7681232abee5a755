import type { CastProtocol, LoadDetails, TvStatus } from '../../ports/castDriver';
import { CastError, castErrorCode, type CastErrorCode } from '../../shared/castError';
import { createEmitter } from '../../shared/emitter';
import { isSecureLink, likeliestDevice } from '../devices/suitability';
import { resumePoint } from '../history/resume';
import { detailsOf, type QueueItem } from '../queue/item';
import { connectTo, stopBeforeLeaving } from './connection';
import type { Controls } from './controls';
import { later, type SessionCore } from './core';
import { diagnose, isDeadLink } from './diagnosis';
import { followTv } from './polling';
import { isCasting, isUnderWay, type LinkCause } from './state';

export interface StartOptions {
  /** By default a web video resumes from its History entry, and a file starts at 0. */
  startSec?: number;
  protocol?: CastProtocol;
  /** Looks for the TV again first. */
  reconnect?: boolean;
  /** Goes on with the current cast, so History is not written anew. */
  isSameCast?: boolean;
}

interface PlaybackEvents {
  began: [];
  /** A cast that had begun is followed again, in a new turn. */
  rejoined: [];
  finished: [];
  /** It never began, because its link is dead. */
  linkDied: [];
}

export type Playback = ReturnType<typeof createPlayback>;

function loadDetailsOf(item: QueueItem): LoadDetails {
  const { title, durationSec, isLive } = detailsOf(item);
  const { posterUrl = null, segmentFormat = null } = item.sourceType === 'web' ? item.video : {};
  return { title, posterUrl, durationSec, isLive, segmentFormat };
}

/** Takes one item to the TV and follows it to its end. */
export function createPlayback(core: SessionCore, controls: Controls, savePosition: () => void) {
  const { timings, notices, savedDevices } = core;
  const events = createEmitter<PlaybackEvents>();

  function noteHttps(works: boolean) {
    const { deviceId, cast } = core.now();
    if (deviceId && isSecureLink(cast?.url ?? '')) notices.watch(savedDevices.noteHttps(deviceId, works));
  }

  function giveUp(code: CastErrorCode, cause: LinkCause | null) {
    const neverBegan = core.now().playback === 'loading';
    core.dispatch({ type: 'failed', failure: { step: 'load', code, cause } });
    if (cause === 'https') noteHttps(false);
    if (neverBegan && isDeadLink(cause)) events.emit('linkDied');
  }

  async function fail(turn: AbortSignal, code: CastErrorCode) {
    const { playback } = core.now();
    const cause = await diagnose(core, code);
    const beganMeanwhile = playback === 'loading' && core.now().playback !== 'loading';
    if (!turn.aborted && !beganMeanwhile) giveUp(code, cause);
  }

  function receive(status: TvStatus, askedAt: number) {
    const before = core.now();
    if (status.stopReason === 'failed' && isCasting(before)) {
      return notices.watch(fail(core.takeTurn(), status.errorCode ?? 'playbackFailed'));
    }
    core.dispatch({ type: 'tvReported', status: controls.withoutOvertaken(status, askedAt) });
    const { cast } = core.now();
    if (!isUnderWay(before) && isUnderWay(core.now())) {
      noteHttps(true);
      events.emit('began');
    }
    if (cast?.endedBy) core.takeTurn();
    if (cast?.endedBy === 'finished') events.emit('finished');
  }

  const stillLoading = (turn: AbortSignal) => !turn.aborted && core.now().playback === 'loading';

  async function lookAtLink(turn: AbortSignal) {
    if (!stillLoading(turn)) return;
    core.dispatch({ type: 'startDragged' });
    const cause = await diagnose(core, 'neverStarted');
    // The TV may reach a site that the phone cannot, so that alone does not end the wait.
    if (stillLoading(turn) && isDeadLink(cause) && cause !== 'siteDown') giveUp('mediaUnreachable', cause);
  }

  function limitStart(turn: AbortSignal) {
    later(turn, timings.playbackStartMs, () => stillLoading(turn) && notices.watch(fail(turn, 'neverStarted')));
  }

  async function linkTo(item: QueueItem) {
    if (item.sourceType === 'web') return { url: item.video.mediaUrl, mimeType: item.video.mimeType };
    return core.shareFile(item.refId).catch((error: unknown) => {
      throw new CastError(castErrorCode(error, 'fileUnavailable'));
    });
  }

  async function load(turn: AbortSignal, item: QueueItem, startSec: number, ifUnreachable?: () => Promise<void>) {
    try {
      const { url, mimeType } = await linkTo(item);
      if (turn.aborted) return;
      core.dispatch({ type: 'linkSent', url });
      later(turn, timings.slowStartMs, () => notices.watch(lookAtLink(turn)));
      await core.ask((driver) => driver.load(url, mimeType, startSec, loadDetailsOf(item)));
      limitStart(turn);
    } catch (error) {
      const code = castErrorCode(error);
      if (turn.aborted) return;
      if (code === 'unreachable' && ifUnreachable) return ifUnreachable();
      if (core.now().playback === 'loading') await fail(turn, code);
      // A TV that was only slow may yet play, and that clears the error.
      if (code !== 'timeout') return;
    }
    followTv(core, turn, receive);
  }

  async function start(item: QueueItem, options: StartOptions = {}): Promise<void> {
    const before = core.now();
    const { tv } = before;
    if (!tv) return;
    const turn = core.takeTurn();
    savePosition();
    const isNewVideo = item.sourceType === 'web' && !options.isSameCast;
    const entry = isNewVideo ? core.history.noteCast(item.video, item.entryId) : null;
    const entryId = (options.isSameCast ? before.cast?.entryId : entry?.id) ?? null;
    const startSec = detailsOf(item).isLive ? 0 : (options.startSec ?? (entry ? resumePoint(entry) : 0));
    core.dispatch({ type: 'castStarted', cast: { item, entryId, url: null, startSec } });

    const device =
      tv.devices.find(({ protocol }) => protocol === options.protocol) ??
      likeliestDevice(tv, item.sourceType === 'web' ? item.video : item.file, savedDevices);
    const switches = device.id !== before.deviceId;
    if (switches && isCasting(before)) await stopBeforeLeaving(core);
    const isReady = !switches && !options.reconnect && before.connection === 'connected';
    const candidates = options.protocol ? [device] : [...new Set([device, ...tv.devices])];
    if (turn.aborted || !(isReady || (await connectTo(core, turn, tv, candidates)))) return;
    // An idle TV is not polled. If it has been switched off since, it is now on another port.
    const findItFirst = () => start(item, { ...options, startSec, isSameCast: true, reconnect: true });
    await load(turn, item, startSec, isReady ? findItFirst : undefined);
    // A file that would not open never reached the TV, which would play the item before it with no controls.
    if (!turn.aborted && !core.now().cast?.url && isCasting(before) && !switches) await stopBeforeLeaving(core);
  }

  return {
    on: events.on,
    start: (item: QueueItem, options?: StartOptions) => notices.watch(start(item, options)),

    /** Follows a cast that is already on the TV, starting from what it has just said. */
    rejoin(turn: AbortSignal, status: TvStatus) {
      const hadBegun = isUnderWay(core.now());
      receive(status, Infinity);
      if (turn.aborted) return;
      followTv(core, turn, receive);
      if (hadBegun) events.emit('rejoined');
      else limitStart(turn);
    },

    async stop() {
      const turn = core.takeTurn();
      core.dispatch({ type: 'viewerStopped' });
      const code = await core.ask((driver) => driver.stop()).then(() => null, castErrorCode);
      if (code && !turn.aborted) core.dispatch({ type: 'failed', failure: { step: 'stop', code } });
    },
  };
}
