import { alarm } from './alarm';
import { boats } from './boats';
import { common, field, units } from './common';
import { crew } from './crew';
import { map } from './map';
import { phone } from './phone';
import { plan } from './plan';
import { ready } from './ready';
import { rode } from './rode';

export const en = { alarm, boats, common, crew, field, map, phone, plan, ready, rode, units };
