import { alarm } from './alarm';
import { arming } from './arming';
import { boats } from './boats';
import { common, field, units } from './common';
import { crew } from './crew';
import { phone } from './phone';
import { plan } from './plan';
import { ready } from './ready';
import { rode } from './rode';
import { settings } from './settings';
import { shell } from './shell';
import { log, plot, watch } from './watch';

export const en = {
  alarm,
  arming,
  boats,
  common,
  crew,
  field,
  log,
  phone,
  plan,
  plot,
  ready,
  rode,
  settings,
  shell,
  units,
  watch,
};
