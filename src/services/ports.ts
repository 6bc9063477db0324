import type { RawFix } from '../lib/watch/fix';
import type { Check, PhoneFacts } from '../lib/watch/readiness';
import type { Battery } from '../lib/watch/watch';

// What the watch needs from a phone. Any call may throw, reject or never settle: the runners allow for it,
// so an adapter does not catch, retry or decide.

export type Stop = () => void;

export interface Clock {
  now: () => number;
  /** A plain JavaScript timer. A locked Android phone does not run it. */
  everySecond: (onTick: () => void) => Stop;
}

export interface Pulse {
  /** While on, ticks come about once a second, on a locked phone too as far as its system allows. */
  setOn: (on: boolean) => Promise<void>;
  onTick: (listener: () => void) => Stop;
}

export type LocationMode = 'off' | 'foreground' | 'background';

export interface LocationSource {
  /** Asking for the mode that is already running starts its updates afresh. */
  setMode: (mode: LocationMode) => Promise<void>;
  onFixes: (listener: (batch: RawFix[]) => void) => Stop;
}

export interface Compass {
  /** Degrees true that the top of the phone points to, or null when unknown. */
  watch: (listener: (headingDeg: number | null) => void) => Stop;
}

export interface Sound {
  /** Looped, at full volume. Asked again every second while it rings, which restarts a paused player. */
  setSiren: (on: boolean) => Promise<void>;
  /** Once, at a volume from 0 to 1. */
  chime: (volume: number) => Promise<void>;
}

export interface Notice {
  /** Posting again under the same id replaces the notice. */
  id: string;
  title: string;
  body: string;
  tone: 'siren' | 'chime' | 'quiet';
  /** When the system is to deliver it, whether or not the app still runs. Null for at once. */
  at: number | null;
  /** Carries a Mute button. */
  mutable: boolean;
}

export interface Notices {
  post: (notice: Notice) => Promise<void>;
  /** Withdraws it, whether it is still held or already showing. */
  cancel: (id: string) => Promise<void>;
  onMute: (listener: (noticeId: string) => void) => Stop;
}

export interface PhoneSettings {
  read: () => Promise<PhoneFacts>;
  /** Asks for the permission, or opens the system's page for it once asking is no longer possible. */
  repair: (check: Exclude<Check, 'charge'>) => Promise<void>;
  /** The app has come back to the front, perhaps from the system's settings. */
  onReturn: (listener: () => void) => Stop;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Phone {
  clock: Clock;
  pulse: Pulse;
  location: LocationSource;
  compass: Compass;
  sound: Sound;
  notices: Notices;
  settings: PhoneSettings;
  storage: KeyValueStore;
  /** Asked again every second while the siren rings. */
  setVibrating: (on: boolean) => Promise<void>;
  keepScreenAwake: (on: boolean) => Promise<void>;
  /** Null when the phone cannot tell. */
  readBattery: () => Promise<Battery | null>;
  newId: () => string;
}
