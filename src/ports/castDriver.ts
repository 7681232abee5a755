import type { CastErrorCode } from '../shared/castError';
import type { Emits } from './events';

export type CastProtocol = 'dlna' | 'cast';

/** A renderer or receiver as it announced itself. Its addresses are a cache: TVs change port when they restart. */
export interface FoundDevice {
  id: string;
  name: string;
  model: string;
  protocol: CastProtocol;
  /** AVTransport's URL, or `tls://host:port` for Google Cast. */
  controlUrl: string;
  /** ISO 8601. */
  lastSeen: string;
  /** IPv4, with no port. */
  address: string;
  descriptionUrl: string | null;
  /** RenderingControl's URL. */
  volumeUrl: string | null;
  audioOnly: boolean;
  /** MIME types that it claims to play; empty when unknown. A hint only, since renderers leave out types they play. */
  formats: string[];
}

/** A player that answers a search but takes no casts, such as a Roku. Its owner can only mirror. */
export interface MirrorOnlyDevice {
  id: string;
  name: string;
  model: string;
  address: string;
}

export interface LoadDetails {
  title: string;
  posterUrl: string | null;
  /** As far as the app knows it. */
  durationSec: number | null;
  isLive: boolean;
  segmentFormat: 'fmp4' | 'ts' | null;
}

/** `finished` is a natural end. `receiverQuit` is a receiver that closed by itself, as after a long pause. */
export type StopReason = 'finished' | 'stopped' | 'replaced' | 'receiverQuit' | 'failed';

/** What the TV is doing, with its protocol's quirks already ironed out. */
export interface TvStatus {
  /**
   * After `load` this stays `loading` until the position has moved at or past `startSec`; for a photo, or a TV that
   * gives no position, until the TV says that it plays. Later buffering and unknown states keep the previous value.
   */
  state: 'loading' | 'playing' | 'paused' | 'stopped';
  /** What the status is about. For media that this driver loaded, it is the URL given to `load`, byte for byte. */
  url: string | null;
  /** Null when unknown or not to be trusted, as while loading and just after a seek. */
  positionSec: number | null;
  durationSec: number | null;
  /** 0 to 100. */
  volume: number | null;
  muted: boolean | null;
  /** Set while `stopped`, until the next `load`. */
  stopReason: StopReason | null;
  /** Set when `stopReason` is `failed`. */
  errorCode: CastErrorCode | null;
  /** The TV plays, but would not go to `startSec`. */
  missedStart: boolean;
  /** Each is false only when the TV says that it lacks the control. */
  can: { pause: boolean; seek: boolean; volume: boolean };
}

export interface CastDriverEvents {
  /** On every sighting, so `lastSeen` stays fresh. */
  deviceFound: [device: FoundDevice];
  /** The device said goodbye. The rule for devices that merely fall silent is the caller's. */
  deviceLost: [id: string];
  mirrorOnlyFound: [device: MirrorOnlyDevice];
  /** Whenever the driver learns something between polls: playback confirmed, a failure, a pushed status. */
  stateChanged: [status: TvStatus];
}

/** One protocol's way to find and control a TV. Every method rejects with a `CastError`, within `commandMs`. */
export interface CastDriver extends Emits<CastDriverEvents> {
  /** Searches for this long. Scans may overlap. Rejects with `scanBlocked` when the phone may not search. */
  scan(durationMs: number): Promise<void>;
  /** Asks one host directly, for networks that block discovery. */
  findAt(address: string, port: number | null): Promise<FoundDevice[]>;
  /**
   * Checks that the TV answers, without waking or interrupting it. If it is not where it was last seen, or where
   * `remembered` says, it is searched for by id. Resolves with where it is now.
   */
  connect(id: string, remembered?: FoundDevice): Promise<FoundDevice>;
  /** Lets go of the TV, which plays on. Never rejects. */
  disconnect(): Promise<void>;
  /**
   * Resolves once the TV has taken the request, or is asking its viewer. The driver then brings playback to
   * `startSec` and emits `stateChanged`. A later `load`, `stop` or `disconnect` abandons that work.
   */
  load(url: string, mime: string, startSec: number, details: LoadDetails): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  stop(): Promise<void>;
  seek(positionSec: number): Promise<void>;
  setVolume(level: number): Promise<void>;
  setMute(muted: boolean): Promise<void>;
  /** Asks the TV now. Works for media that was playing before `connect` too, and so do the commands. */
  getPosition(): Promise<TvStatus>;
}

export type CastDrivers = Record<CastProtocol, CastDriver>;
