import { Location, LocationProfile, type Position, type PositionWatchHandle } from 'expo-location/next';

import { t } from '../../i18n';
import type { RawFix } from '../../lib/watch/fix';
import type { LocationDriver } from './location';

function fixOf({ coordinates, horizontalAccuracy, heading, timestamp }: Position): RawFix {
  return {
    lat: coordinates.latitude,
    lon: coordinates.longitude,
    accuracyM: horizontalAccuracy,
    headingDeg: heading,
    at: timestamp,
  };
}

/** A watcher under a foreground service, since Android can hold a background task's fixes for minutes. */
export const androidLocation: LocationDriver = (deliver) => {
  // The updates end if this is garbage-collected.
  let watcher: PositionWatchHandle | undefined;

  return async (mode) => {
    const previous = watcher;
    watcher = undefined;
    previous?.dispose();

    // Before the service, so that an open app has fixes even if the service is refused.
    if (mode !== 'off') {
      watcher = Location.watchPosition({
        // High accuracy, every second, never batched.
        profile: LocationProfile.AIRBORNE,
        onPosition: (position) => deliver([fixOf(position)]),
      });
    }

    if (mode === 'background') {
      await Location.ensureBackgroundSessionStarted({
        notificationTitle: t('phone.service.title'),
        notificationBody: t('phone.service.body'),
        stopOnTaskRemoved: false,
      });
    } else {
      // Also forgets an earlier run's service, which would otherwise come back at every launch.
      await Location.stopBackgroundSession();
    }
  };
};
