import type { CrewPorts } from '../../src/services/crew/ports';
import type { Phone } from '../../src/services/ports';

export function localCrewPorts(_phone: Phone): CrewPorts {
  return {};
}
