import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { reachesBottom, refusalOf, type Refusal } from '../../lib/fence/objections';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import type { Arming } from './useArming';
import { describeRefusal } from './words';

/** The next step towards an armed watch, with the reason when there cannot be one. */
export function ArmingButton({ arming }: { arming: Arming }) {
  const unit = useUnit();
  const { type, tackle, marks, toMark, preview, busy, proceed } = arming;
  const refusal: Refusal | null =
    tackle && !reachesBottom(tackle) ? { kind: 'rodeTooShort' } : preview && refusalOf(preview);
  const thing =
    type === 'corridor' ? (marks.length > 0 ? 'second' : 'first') : type === 'ball' ? 'ball' : 'anchor';

  return (
    <>
      {tackle && refusal && <Note tone="danger" text={describeRefusal(refusal, tackle, unit)} />}
      {toMark ? (
        <Button icon="crosshairs-gps" label={t(`arming.mark.${thing}`)} onPress={proceed} />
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
