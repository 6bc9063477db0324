import type { CrewPorts } from './crew/ports';
import type { Phone } from './ports';
import type { Satellite } from './satellite';
import type { WindSource } from './wind';

/** Everything outside the app. An entry hands it in. */
export interface Services {
  phone: Phone;
  crew: CrewPorts;
  wind: WindSource | null;
  satellite: Satellite | null;
}
