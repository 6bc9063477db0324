import type { WindSource } from '../src/services/wind';

export const localWind: WindSource = { highestGustKn: () => Promise.resolve(null) };
