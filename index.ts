import { registerRootComponent } from 'expo';

import { createPhone } from './src/services/phone';
import { createCrewPorts } from './src/services/phone/crew';
import { createSatellite } from './src/services/phone/satellite';
import { startApp } from './src/shell/startApp';

const { Root } = startApp({
  phone: createPhone(),
  crew: createCrewPorts(),
  satellite: createSatellite(),
  wind: null,
});

registerRootComponent(Root);
