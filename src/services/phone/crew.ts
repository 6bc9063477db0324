import type { CrewPorts } from '../crew/ports';

export function createCrewPorts(): CrewPorts {
  return {};
}
