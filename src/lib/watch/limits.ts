/** One or two fixes outside are usually a GPS spike. */
export const DRAG_COUNT = 3;
/** On poor GPS no fix is clearly outside, and a boat could lie beyond the fence all night. */
export const BEYOND_SIREN_MS = 120_000;
export const NO_GPS_MS = 60_000;
/** A chime wakes nobody, and a blind watch must wake someone. */
export const NO_GPS_SIREN_MS = 300_000;
export const MUTE_MS = 300_000;
/** After this long inside, the next drag is a new one, and an old mute must not swallow it. */
export const SETTLED_INSIDE_MS = 30_000;
/** The engine runs every few seconds. A pause this long means that the system held the app. */
export const GAP_MS = 60_000;
/** The first level chimes and the others ring. */
export const BATTERY_PERCENTS = [20, 10, 5];
/** A gauge creeps back up by this much when the load drops, with no charger. */
export const BATTERY_WOBBLE_PERCENT = 3;
