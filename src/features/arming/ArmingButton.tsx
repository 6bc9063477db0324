import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useUnit } from '../../hooks/useApp';
import { useFrame } from '../../hooks/useFrame';
import { t } from '../../i18n';
import { reachesBottom, refusalOf, type Refusal } from '../../lib/fence/objections';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import { MethodChoice } from './MarkFields';
import type { Arming } from './useArming';
import { describeDoubt, describeRefusal } from './words';

/** The next step's button appears under the thumb, and a bounce must not press it. */
const BOUNCE_MS = 600;

/** The next step towards an armed watch, beside whatever forbids it or should give pause. */
export function ArmingButton({ arming }: { arming: Arming }) {
  const unit = useUnit();
  const { wide, short } = useFrame();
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
        // The choice is pinned with the button: a fence centred on a boat that already lies back is the classic false alarm.
        <View style={{ flexDirection: wide && short ? 'row' : 'column', gap: space.sm }}>
          <MethodChoice marking={arming.marking} />
          <Button
            icon={wide && short ? undefined : 'crosshairs-gps'}
            label={t(`arming.mark.${thing}`)}
            disabled={held}
            onPress={proceed}
            style={wide && short && { flex: 1 }}
          />
        </View>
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
