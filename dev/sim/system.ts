import type { PhoneFacts } from '../../src/lib/watch/readiness';
import type { Battery } from '../../src/lib/watch/watch';
import type { LocationMode, Notice, PhoneSettings } from '../../src/services/ports';

type Delivered = Notice & { deliveredAt: number; showing: boolean };

/** What an operating system knows, and keeps when the app dies. */
export interface System {
  running: boolean;
  /** No timers and no pulse, as on Android at its worst: only fixes reach the app. */
  locked: boolean;
  facts: PhoneFacts;
  battery: Battery;
  locationMode: LocationMode;
  pulsing: boolean;
  siren: boolean;
  vibrating: boolean;
  screenAwake: boolean;
  chimes: number;
  held: Notice[];
  /** Newest first. */
  tray: Delivered[];
}

export const APP_GONE = {
  running: false,
  locationMode: 'off',
  pulsing: false,
  siren: false,
  vibrating: false,
  screenAwake: false,
} satisfies Partial<System>;

export const WELL_SET_PHONE: System = {
  ...APP_GONE,
  locked: false,
  facts: {
    location: 'precise',
    locationOn: true,
    alwaysOn: true,
    notifications: true,
    exactAlarms: true,
    passesDoNotDisturb: true,
    volume: 1,
    powerSaving: false,
    batteryOptimised: false,
  },
  battery: { level: 0.84, charging: false },
  chimes: 0,
  held: [],
  tray: [],
};

export type Repairable = Parameters<PhoneSettings['repair']>[0];

/** How to break each setting, and what a user who says yes does to it. */
export const SETTINGS: Record<Repairable, Record<'broken' | 'repaired', Partial<PhoneFacts>>> = {
  location: { broken: { location: 'denied' }, repaired: { location: 'precise' } },
  locationOn: { broken: { locationOn: false }, repaired: { locationOn: true } },
  precise: { broken: { location: 'approximate' }, repaired: { location: 'precise' } },
  alwaysOn: { broken: { alwaysOn: false }, repaired: { alwaysOn: true } },
  notifications: { broken: { notifications: false }, repaired: { notifications: true } },
  volume: { broken: { volume: 0.1 }, repaired: { volume: 1 } },
  exactAlarms: { broken: { exactAlarms: false }, repaired: { exactAlarms: true } },
  doNotDisturb: { broken: { passesDoNotDisturb: false }, repaired: { passesDoNotDisturb: true } },
  batteryOptimised: { broken: { batteryOptimised: true }, repaired: { batteryOptimised: false } },
  powerSaving: { broken: { powerSaving: true }, repaired: { powerSaving: false } },
};

export function receivesFixes({ facts, locationMode, locked }: System): boolean {
  if (!facts.locationOn || facts.location === 'denied' || facts.location === 'unasked') return false;
  return locked ? locationMode === 'background' && facts.alwaysOn : locationMode !== 'off';
}

export function withoutNotice({ held, tray }: System, id: string): Pick<System, 'held' | 'tray'> {
  const isShowing = (notice: Delivered) => notice.id === id && notice.showing;
  return {
    held: held.filter((notice) => notice.id !== id),
    tray: tray.some(isShowing)
      ? tray.map((each) => (isShowing(each) ? { ...each, showing: false } : each))
      : tray,
  };
}

/** Moves the notices whose time has come into the tray; null when there are none. */
export function withDueNotices({ held, tray, facts }: System, now: number): Partial<System> | null {
  const isDue = ({ at }: Notice) => at === null || at <= now;
  if (!held.some(isDue)) return null;
  const shown = facts.notifications ? held.filter(isDue) : [];
  return {
    held: held.filter((notice) => !isDue(notice)),
    tray: [...shown.map((notice) => ({ ...notice, deliveredAt: now, showing: true })), ...tray].slice(0, 30),
  };
}
