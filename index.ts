import { registerRootComponent } from 'expo';

import { createPhone } from './src/services/phone';
import { createCrewPorts } from './src/services/phone/crew';
import { startApp } from './src/shell/startApp';

registerRootComponent(startApp({ phone: createPhone(), crew: createCrewPorts(), wind: null }).Root);
