import type { Services } from '../src/services';
import type { Phone } from '../src/services/ports';
import { localCrewPorts } from './crew';
import { drawnSatellite } from './satellite';
import { localWind } from './wind';

/** What the dev entry hands to each run of the app. */
export function standIns(phone: Phone): Services {
  return { phone, crew: localCrewPorts(phone), wind: localWind, satellite: drawnSatellite };
}
