import { fenceOf, seaRoomM } from '../lib/fence/fence';
import type { LengthUnit } from '../lib/units/units';
import { DRAG_COUNT } from '../lib/watch/limits';
import type { Cause, Watch } from '../lib/watch/watch';
import { t } from '.';
import { formatClock, formatDistance, formatPercent } from './format';

/** One line on what is wrong now, or on when it came right. Notices and screens share it. */
export function describeCause(cause: Cause, watch: Watch, unit: LengthUnit): string {
  const alarm = watch.alarms[cause];
  const isNewWarning = (cause === 'drag' && watch.beyond) || (cause === 'noGps' && watch.gpsLost);
  if (cause !== 'battery' && alarm && alarm.passedAt !== null && !isNewWarning) {
    return t(`alarm.passed.${cause}`, { time: formatClock(alarm.passedAt) });
  }

  switch (cause) {
    case 'drag': {
      if (!watch.fix || (alarm?.passedAt === null && watch.outsideCount < DRAG_COUNT)) {
        return t('alarm.probablyOutside');
      }
      const outsideM = -seaRoomM(fenceOf(watch.berth), watch.fix);
      return outsideM > 0
        ? t('alarm.outsideBy', { distance: formatDistance(outsideM, unit) })
        : t('alarm.insideNewFence');
    }
    case 'swing':
      return t('alarm.inSector');
    case 'noGps':
      if (watch.vagueM !== null) return t('alarm.vague', { accuracy: formatDistance(watch.vagueM, unit) });
      if (watch.lastFixAt === null) return t('alarm.noFixYet');
      return t('alarm.noFixSince', { time: formatClock(watch.lastFixAt) });
    case 'battery':
      return t('alarm.plugIn', { level: formatPercent(watch.battery?.level ?? 0) });
  }
}
