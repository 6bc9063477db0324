import { watchHeadingAsync, type LocationHeadingObject } from 'expo-location';
import { Dimensions } from 'react-native';

import { normalDeg } from '../../lib/geo/angle';
import type { Compass, Stop } from '../ports';
import { createListeners } from './listeners';

/** Exactly −1 is "unknown". Android gives other negatives where the variation is westerly. */
function headingDegOf({ trueHeading }: LocationHeadingObject): number | null {
  // The heading is of the phone's top edge, and on its side nothing here says which way that lies.
  const { width, height } = Dimensions.get('screen');
  return trueHeading === -1 || width > height ? null : normalDeg(trueHeading);
}

function startSensor(tell: (headingDeg: number | null) => void): Stop {
  const tellUnknown = () => tell(null);
  const started = watchHeadingAsync((heading) => tell(headingDegOf(heading)), tellUnknown).catch(tellUnknown);
  return () => void started.then((subscription) => subscription?.remove());
}

/** Android serves only its newest heading watch, so all listeners share one. */
export function createCompass(): Compass {
  const listeners = createListeners<[number | null]>();
  let stopSensor: Stop | undefined;

  return {
    watch(listener) {
      const leave = listeners.add(listener);
      // A fresh start gives the newcomer a reading even if the phone lies still.
      stopSensor?.();
      stopSensor = startSensor(listeners.tell);
      return () => {
        leave();
        if (listeners.count() === 0) stopSensor?.();
      };
    },
  };
}
