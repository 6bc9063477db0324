import { useEffect, useState } from 'react';

import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { reachesBottom, refusalOf, type Refusal } from '../../lib/fence/objections';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import type { Arming } from './useArming';
import { describeDoubt, describeRefusal } from './words';

/** The next step's button appears under the thumb, and a bounce must not press it. */
const BOUNCE_MS = 600;

/** The next step towards an armed watch, beside whatever forbids it or should give pause. */
export function ArmingButton({ arming }: { arming: Arming }) {
  const unit = useUnit();
  const { type, tackle, marks, toMark, preview, doubt, busy, proceed } = arming;
  const [settledCount, setSettledCount] = useState(marks.length);
  useEffect(() => {
    const timer = setTimeout(() => setSettledCount(marks.length), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [marks.length]);

  const held = busy || marks.length > settledCount;
  const refusal: Refusal | null =
    tackle && !reachesBottom(tackle) ? { kind: 'rodeTooShort' } : preview && refusalOf(preview);
  const thing =
    type === 'corridor' ? (marks.length > 0 ? 'second' : 'first') : type === 'ball' ? 'ball' : 'anchor';

  return (
    <>
      {tackle && refusal && <Note small tone="danger" text={describeRefusal(refusal, tackle, unit)} />}
      {doubt && !refusal && <Note small tone="warn" text={describeDoubt(doubt)} />}
      {type === 'ring' && <Note small tone="accent" text={t('arming.blindSpot.ring')} />}
      {toMark ? (
        <Button icon="crosshairs-gps" label={t(`arming.mark.${thing}`)} disabled={held} onPress={proceed} />
      ) : (
        <Button
          icon="shield-check"
          label={t(busy ? 'arming.finding' : 'arming.arm')}
          disabled={held || refusal !== null}
          onPress={proceed}
        />
      )}
    </>
  );
}
