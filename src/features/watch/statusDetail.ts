import { t } from '../../i18n';
import { describeCause } from '../../i18n/describeCause';
import { formatBearing, formatClock, formatQuantity } from '../../i18n/format';
import { bearingDeg } from '../../lib/geo/position';
import { driftOf } from '../../lib/track/drift';
import type { LengthUnit } from '../../lib/units/units';
import type { Fix } from '../../lib/watch/fix';
import { DRAG_COUNT } from '../../lib/watch/limits';
import type { Status } from '../../lib/watch/status';
import type { Watch } from '../../lib/watch/watch';

/** Slower than this is GPS wander, and its direction means nothing. */
const LEAST_DRIFT_KN = 0.1;

function dragDetail(watch: Watch, recent: Fix[], unit: LengthUnit): string {
  const { fix, berth, outsideCount, alarms } = watch;
  if (!fix || !alarms.drag || outsideCount < DRAG_COUNT) return describeCause('drag', watch, unit);
  if (watch.gpsLost) return t('watch.lastSeenOutside');
  const drift = driftOf(recent);
  const time = formatClock(alarms.drag.since);
  return drift && drift.speedKn >= LEAST_DRIFT_KN
    ? t('watch.moving', {
        bearing: formatBearing(drift.towardDeg),
        speed: formatQuantity(drift.speedKn, 'kn', 1),
        time,
      })
    : t('watch.lying', { bearing: formatBearing(bearingDeg(berth.marks[0], fix)), time });
}

/** The line under the status word. */
export function statusDetail(status: Status, watch: Watch, recent: Fix[], unit: LengthUnit): string {
  switch (status) {
    case 'DRAGGING':
      return dragDetail(watch, recent, unit);
    case 'SWING':
      return describeCause('swing', watch, unit);
    case 'NO GPS':
      return describeCause('noGps', watch, unit);
    case 'CAUTION':
      return watch.outsideCount > 0
        ? t('watch.counting', { n: watch.outsideCount, of: DRAG_COUNT })
        : t('watch.doubtful');
    case 'SAFE': {
      const { boat } = watch.berth;
      const time = formatClock(watch.armedAt);
      return boat ? t('watch.boatSince', { name: boat.name, time }) : t('watch.since', { time });
    }
  }
}
