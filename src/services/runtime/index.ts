import type { LengthUnit } from '../../lib/units/units';
import type { Phone } from '../ports';
import { createAlerts, type Alerts } from './alerts';
import { createGps, type Gps } from './gps';
import { createHeartbeat, type Heartbeat } from './heartbeat';
import { createNoticeSlot, type NoticeSlot } from './noticeSlot';
import { createOutputs, type Outputs } from './outputs';
import { createReadiness, type Readiness } from './readiness';
import { createRecords, type Records } from './records';

export interface Preferences {
  unit: LengthUnit;
  chimeVolume: number;
}

/** The phone made dependable: what every runner shares. It is made once, outside React. */
export interface Runtime {
  phone: Phone;
  preferences: () => Preferences;
  outputs: Outputs;
  records: Records;
  gps: Gps;
  heartbeat: Heartbeat;
  alerts: Alerts;
  readiness: Readiness;
  noticeSlot: (id: string) => NoticeSlot;
}

export function createRuntime(phone: Phone, preferences: () => Preferences): Runtime {
  const outputs = createOutputs(phone.clock);
  // The receiver listens before the heartbeat, so a batch is taken before its deadlines are checked.
  const gps = createGps(phone, outputs);
  const heartbeat = createHeartbeat(phone, outputs);
  const readiness = createReadiness(phone, gps);
  return {
    phone,
    preferences,
    outputs,
    gps,
    heartbeat,
    records: createRecords(phone, outputs),
    alerts: createAlerts(phone, outputs, heartbeat, () => preferences().chimeVolume),
    readiness,
    noticeSlot: (id) => createNoticeSlot(phone, outputs, readiness, id),
  };
}
