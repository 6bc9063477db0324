import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { fenceTypeOf, type Berth, type Mark } from '../../lib/fence/berth';
import { bearingDeg, distanceM } from '../../lib/geo/position';
import { Card } from '../../ui/Card';
import { ChangeSheet, type ChangeProps } from '../arming/ChangeSheet';
import { MarkFields } from '../arming/MarkFields';
import { useMarking } from '../arming/useMarking';

export function moveMarkTitle({ marks }: Berth, index: number): string {
  if (marks.length === 1) return t('watch.adjust.mark');
  return t(index === 0 ? 'watch.adjust.firstMark' : 'watch.adjust.secondMark');
}

export function MoveMarkSheet({ berth, onChange, index }: ChangeProps & { index: number }) {
  const boat = useApp().runtime.gps.newest.getState()?.fix;
  const mark = berth.marks[index];
  // It opens on the mark as it is, measured from where she lay then, so her swinging never moves it.
  const present = boat &&
    mark && {
      bearingDeg: bearingDeg(boat, mark),
      distanceM: distanceM(boat, mark),
      from: { ...boat, accuracyM: mark.accuracyM },
    };
  const marking = useMarking(
    { type: fenceTypeOf(berth), tackle: berth, index, toleranceM: berth.toleranceM + berth.trimM },
    { method: 'away', ...present },
  );

  function movedTo(next: Mark | null): Berth {
    const marks: Berth['marks'] = [...berth.marks];
    if (next) marks[index] = next;
    return { ...berth, marks };
  }

  async function confirm() {
    const next = await marking.take();
    if (next) onChange(movedTo(next));
  }

  return (
    <ChangeSheet
      title={moveMarkTitle(berth, index)}
      subtitle={t('watch.adjust.meanwhile')}
      next={movedTo(marking.preview)}
      onConfirm={() => void confirm()}
    >
      <Card>
        <MarkFields marking={marking} />
      </Card>
    </ChangeSheet>
  );
}
