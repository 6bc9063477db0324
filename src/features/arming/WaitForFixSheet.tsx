import { useEffect } from 'react';

import { useApp, useUnit } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { t } from '../../i18n';
import { distanceFigure, durationFigure, formatDistance } from '../../i18n/format';
import type { FenceType } from '../../lib/fence/berth';
import { gpsMarginM } from '../../lib/fence/fence';
import type { Fix } from '../../lib/watch/fix';
import { markingFitness } from '../../lib/watch/intake';
import { blinds, blocksArming } from '../../lib/watch/readiness';
import { failingIn } from '../../services/runtime/readiness';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Tile } from '../../ui/Tile';
import { FaultNote } from '../ready/FaultNote';

interface Props {
  type: FenceType;
  /** The fence before its GPS margin, when the lengths are known. */
  bareFenceM: number | null;
  onFix: (fix: Fix) => void;
}

/** Asks for location if need be, then waits for a fix good enough to mark by. The skipper can overrule it. */
export function WaitForFixSheet({ type, bareFenceM, onFix }: Props) {
  const unit = useUnit();
  const newest = usePosition();
  const ageMs = useNow() - (newest?.arrivedAt ?? 0);
  const faults = useLive(useApp().runtime.readiness.condition, (condition) =>
    failingIn(condition).filter(blinds),
  );
  const blocked = faults.some(blocksArming);
  const fix = blocked ? undefined : newest?.fix;
  const fitness = fix && markingFitness(fix, ageMs);

  useEffect(() => {
    if (fix && fitness === 'good') onFix(fix);
  }, [fix, fitness, onFix]);

  function costOf({ accuracyM }: Fix): string {
    if (fitness === 'old') return t('arming.wait.old');
    if (type === 'ring') return t('arming.wait.offCentre', { accuracy: formatDistance(accuracyM, unit) });
    const sizeAt = (metres: number) => formatDistance((bareFenceM ?? 0) + gpsMarginM(type, metres), unit);
    return t(bareFenceM === null ? 'arming.wait.margin' : 'arming.wait.fence', {
      poor: sizeAt(accuracyM),
      good: sizeAt(0),
    });
  }

  return (
    <Sheet
      title={t(blocked ? 'arming.wait.blocked' : 'arming.wait.title')}
      footer={fix && <Button kind="plain" label={t('arming.wait.overrule')} onPress={() => onFix(fix)} />}
    >
      {faults.map((check) => (
        <FaultNote key={check} check={check} />
      ))}
      {!blocked && (
        <>
          <Row align="stretch">
            <Tile
              label={t('arming.wait.accuracy')}
              figure={fix ? distanceFigure(fix.accuracyM, unit) : null}
            />
            <Tile label={t('watch.fixAge')} figure={fix ? durationFigure(ageMs) : null} />
          </Row>
          <Note tone="accent" icon="satellite-variant" text={t('arming.wait.advice')} />
          {fix && <Note tone="warn" text={costOf(fix)} />}
        </>
      )}
    </Sheet>
  );
}
