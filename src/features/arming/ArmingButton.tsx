import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUnit } from '../../hooks/useApp';
import { useFrame } from '../../hooks/useFrame';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { t } from '../../i18n';
import { reachesBottom, refusalOf, type Refusal } from '../../lib/fence/objections';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import { MethodChoice } from './MarkFields';
import type { Arming } from './useArming';
import { describeDoubt, describeRefusal } from './words';

interface Props {
  arming: Arming;
  /** Shown when the marks and lengths raise no doubt of their own. */
  warning?: ReactNode;
}

/** The next step towards an armed watch, beside whatever forbids it or should give pause. */
export function ArmingButton({ arming, warning }: Props) {
  const unit = useUnit();
  const { onItsSide } = useFrame();
  const typing = useKeyboardShown();
  const { type, tackle, marks, toMark, preview, doubt, busy, proceed } = arming;
  const refusal: Refusal | null =
    tackle && !reachesBottom(tackle) ? { kind: 'rodeTooShort' } : preview && refusalOf(preview);
  const thing =
    type === 'corridor' ? (marks.length > 0 ? 'second' : 'first') : type === 'ball' ? 'ball' : 'anchor';

  return (
    <>
      {tackle && refusal && <Note small tone="danger" text={describeRefusal(refusal, tackle, unit)} />}
      {!refusal && (doubt ? <Note small tone="warn" text={describeDoubt(doubt)} /> : warning)}
      {type === 'ring' && <Note small tone="accent" text={t('arming.blindSpot.ring')} />}
      {toMark ? (
        // The choice is pinned with the button: a fence centred on a boat that already lies back is the classic false alarm.
        <View style={[{ gap: space.sm }, onItsSide && { flexDirection: 'row', alignItems: 'center' }]}>
          {!typing && <MethodChoice marking={arming.marking} />}
          <Button
            icon="crosshairs-gps"
            label={t(`arming.mark.${thing}`)}
            disabled={busy}
            onPress={proceed}
            style={onItsSide && { flex: 1 }}
          />
        </View>
      ) : (
        <Button
          icon="shield-check"
          label={t(busy ? 'arming.finding' : 'arming.arm')}
          disabled={busy || refusal !== null}
          onPress={proceed}
        />
      )}
    </>
  );
}
