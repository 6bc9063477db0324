import type { Phone } from './ports';

/** Everything outside the app. An entry hands it in. */
export interface Services {
  phone: Phone;
}
