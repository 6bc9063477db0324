import { Platform } from 'react-native';

import type { CrewPorts } from '../../src/services/crew/ports';
import { createCrewPorts } from '../../src/services/phone/crew';
import type { Phone } from '../../src/services/ports';
import { browserSecrets } from './browserSecrets';
import { createLocalRelay } from './localRelay';
import { realCipher } from './realWork';

/** What one simulated phone has to itself. The trial adds the relay and gateway, which phones share. */
export function localCrewPorts({ storage }: Phone): CrewPorts {
  const release = createCrewPorts();
  return {
    ...release,
    cipher: realCipher(release.cipher),
    secrets: Platform.OS === 'web' ? browserSecrets : release.secrets,
    cloud: createLocalRelay(storage, 'cloud'),
  };
}
