import { registerRootComponent } from 'expo';

import { createPhone } from './src/services/phone';
import { startApp } from './src/shell/startApp';

registerRootComponent(startApp({ phone: createPhone() }).Root);
