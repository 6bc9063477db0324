import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { createStore } from 'zustand/vanilla';

import type { Berth } from '../../src/lib/fence/berth';
import type { Position } from '../../src/lib/geo/position';
import type { RawFix } from '../../src/lib/watch/fix';
import { createSwitch } from '../../src/services/runtime/signal';
import { fixOf, readTrack, type TrackRow } from '../replay/trackFile';
import { boatAt, fixOn, headingDeg, madeFast, sailed, type Boat } from '../sim/boat';
import type { Handset } from '../sim/handset';
import { seededRandom } from '../sim/random';

/** Studland Bay, Dorset. */
export const HOME: Position = { lat: 50.6485, lon: -1.9385 };

export const SOURCES = ['boat', 'silence', 'device', 'track'] as const;
export type Source = (typeof SOURCES)[number];

/** Where the simulated phone's fixes come from. */
export function createSea(handset: Handset) {
  const state = createStore<{ source: Source; remark: string }>(() => ({ source: 'boat', remark: '' }));
  const random = seededRandom(1852);
  let boat = boatAt(HOME);
  let deviceFix: Omit<RawFix, 'at'> | null = null;
  let track: { rows: TrackRow[]; next: number; armedAt: number | null } = {
    rows: [],
    next: 0,
    armedAt: null,
  };
  const complain = (error: unknown) => state.setState({ remark: (error as Error).message });

  const setDeviceOn = createSwitch(() => {
    const watching = requestForegroundPermissionsAsync().then(({ granted }) => {
      if (!granted) throw new Error('This device would not give its location.');
      return watchPositionAsync({ accuracy: Accuracy.BestForNavigation }, ({ coords }) => {
        deviceFix = {
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          headingDeg: null,
        };
      });
    });
    const subscription = watching.catch(complain);
    return () => void subscription.then((each) => each?.remove());
  });
  state.subscribe(({ source }) => setDeviceOn(source === 'device'));

  /** She waits at the track's first row until the watch is armed. */
  function trackFixes(now: number): RawFix[] {
    const { rows, next, armedAt } = track;
    if (armedAt === null) return rows.slice(0, 1).map((row) => fixOf({ ...row, stampS: 0 }, now));
    while (track.next < rows.length && !(armedAt + (rows[track.next]?.stampS ?? 0) * 1000 > now))
      track.next += 1;
    return rows.slice(next, track.next).map((row) => fixOf(row, armedAt));
  }

  return {
    state,

    second() {
      const now = handset.now();
      const { source } = state.getState();
      boat = sailed(boat, random);
      handset.point(source === 'boat' || source === 'silence' ? headingDeg(boat) : null);
      if (source === 'boat') handset.deliver([fixOn(boat, now)]);
      else if (source === 'track') handset.deliver(trackFixes(now));
      // A browser reports only when it has moved, where a phone's receiver reports every second.
      else if (source === 'device' && deviceFix) {
        handset.deliver([{ ...deviceFix, at: now }]);
        if (process.env.EXPO_OS !== 'web') deviceFix = null;
      }
    },

    setSource: (source: Source) => state.setState({ source, remark: '' }),

    /** Changes the simulated boat, and listens to her GPS again. */
    steer(change: (boat: Boat) => Partial<Boat>) {
      boat = { ...boat, ...change(boat) };
      state.setState({ source: 'boat', remark: '' });
    },

    makeFast(berth: Berth) {
      boat = madeFast(boat, berth);
      track.armedAt ??= handset.now();
    },

    openTrack(name: string, text: string) {
      try {
        track = { rows: readTrack(text), next: 0, armedAt: null };
        state.setState({
          source: 'track',
          remark: `${name}: ${track.rows.length} rows. It plays from when you arm.`,
        });
      } catch (error) {
        complain(error);
      }
    },
  };
}
