import { createStore } from 'zustand/vanilla';

import type { WindSource } from '../src/services/wind';

export const FORECASTS = {
  'No forecast': () => Promise.resolve(null),
  'Gusts of 32 kn': () => Promise.resolve(32),
  'Forecast fails': () => Promise.reject(new Error('The forecast is out of reach.')),
};

/** What the trial panel has told the local wind source to do. */
export const forecast = createStore<keyof typeof FORECASTS>(() => 'No forecast');

export const localWind: WindSource = { highestGustKn: () => FORECASTS[forecast.getState()]() };
