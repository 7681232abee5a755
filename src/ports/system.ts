import type { Emits, Unsubscribe } from './events';

export interface SystemEvents {
  foreground: [];
  /** The viewer left the app or locked the phone. */
  background: [];
}

export interface System extends Emits<SystemEvents> {
  /** False on iOS, which suspends the app soon after it leaves the screen. */
  readonly canRunInBackground: boolean;
  /** Keeps timers and sockets alive behind this notification, or lets go for null. Call again to change the text. */
  keepRunning(notice: { title: string; text: string } | null): void;
  keepScreenAwake(): Unsubscribe;
  /** For what the system draws: keyboards, pickers and web pages. */
  setAppearance(theme: 'system' | 'light' | 'dark'): void;
  /** Hands a link to another app. Rejects when none takes it. */
  openInOtherApp(url: string): Promise<void>;
}
