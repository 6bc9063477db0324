import type { Battery } from './watch';

/** What the phone says of itself. Null is "this system cannot tell, or has no such thing". */
export interface PhoneFacts {
  location: 'unasked' | 'denied' | 'approximate' | 'precise';
  /** The system's master switch for location. */
  locationOn: boolean;
  alwaysOn: boolean;
  /** Allowed, and allowed to sound. */
  notifications: boolean;
  exactAlarms: boolean | null;
  /** The siren's notices pass Do Not Disturb or Focus. */
  passesDoNotDisturb: boolean | null;
  /** Media volume, 0 to 1. */
  volume: number | null;
  /** Battery Saver or Low Power Mode. */
  powerSaving: boolean | null;
  /** Android may put the app to sleep. */
  batteryOptimised: boolean | null;
}

/** Gravest first. */
export const CHECKS = [
  'location',
  'locationOn',
  'precise',
  'alwaysOn',
  'notifications',
  'volume',
  'exactAlarms',
  'doNotDisturb',
  'batteryOptimised',
  'powerSaving',
  'charge',
] as const;
export type Check = (typeof CHECKS)[number];

/** Below this a phone's speaker is lost in wind and rigging noise. */
const LEAST_VOLUME = 0.7;
/** GPS is reckoned at 5 % an hour, for a 10-hour night. */
const NIGHT_OF_CHARGE = 0.5;

export interface Finding {
  check: Check;
  passed: boolean;
}

/** Every check that this phone can answer. */
export function findingsOn(facts: PhoneFacts, battery: Battery | null): Finding[] {
  const located = facts.location === 'precise' || facts.location === 'approximate';
  const results: Record<Check, boolean | null> = {
    location: located,
    locationOn: facts.locationOn,
    precise: located ? facts.location === 'precise' : null,
    alwaysOn: located ? facts.alwaysOn : null,
    notifications: facts.notifications,
    volume: facts.volume === null ? null : facts.volume >= LEAST_VOLUME,
    exactAlarms: facts.exactAlarms,
    doNotDisturb: facts.passesDoNotDisturb,
    batteryOptimised: facts.batteryOptimised === null ? null : !facts.batteryOptimised,
    powerSaving: facts.powerSaving === null ? null : !facts.powerSaving,
    charge: battery && (battery.charging || battery.level >= NIGHT_OF_CHARGE),
  };
  return CHECKS.flatMap((check) => {
    const passed = results[check];
    return passed === null ? [] : [{ check, passed }];
  });
}

export function failedChecks(findings: Finding[]): Check[] {
  return findings.filter(({ passed }) => !passed).map(({ check }) => check);
}

/** Only having no location at all stops a watch from being armed. */
export function blocksArming(check: Check): boolean {
  return check === 'location' || check === 'locationOn';
}

/** With this failing, no fix is good enough to judge by. */
export function blinds(check: Check): check is 'location' | 'locationOn' | 'precise' {
  return blocksArming(check) || check === 'precise';
}
