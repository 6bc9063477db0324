import type { CrewPorts } from '../crew/ports';
import { cipher } from './cipher';
import { secrets } from './secrets';

/** The app ships no relay, cloud or gateway. `docs/crew.md` shows how to hand them in. */
export function createCrewPorts(): CrewPorts {
  return { cipher, secrets, relay: null, cloud: null, gateway: null, onPush: null };
}
