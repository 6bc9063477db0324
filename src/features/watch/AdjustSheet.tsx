import { useUnit } from '../../hooks/useApp';
import { useRodeScale } from '../../hooks/useFleet';
import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import { formatPosition } from '../../i18n/formatPosition';
import { fenceTypeOf, type Berth } from '../../lib/fence/berth';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Rows } from '../../ui/Rows';
import { Sheet } from '../../ui/Sheet';
import { BlindSpot } from '../arming/BlindSpot';
import { describeSector, fenceSum, fenceTitle } from '../arming/words';
import { formatRode } from '../rode/words';
import { moveMarkTitle } from './MoveMarkSheet';
import { useEdit, type SheetEdit } from './useEdit';

interface Entry {
  edit: SheetEdit;
  index?: number;
  icon: IconName;
  title: string;
  detail: string;
}

export function AdjustSheet({ berth, onChosen }: { berth: Berth; onChosen: () => void }) {
  const unit = useUnit();
  const scale = useRodeScale(berth.boat?.id);
  const openEditor = useEdit(berth);
  const type = fenceTypeOf(berth);

  const entries: Entry[] = [
    {
      edit: 'tolerance',
      icon: 'arrow-expand-horizontal',
      title: t('arming.tolerance.title'),
      detail: formatQuantity(berth.toleranceM, unit, 1),
    },
    ...berth.marks.map((mark, index): Entry => ({
      edit: 'mark',
      index,
      icon: 'crosshairs-gps',
      title: moveMarkTitle(berth, index),
      detail: formatPosition(mark),
    })),
  ];
  if (type !== 'ring') {
    const lengths = berth.rodes.map(({ chainM, ropeM }) =>
      type === 'ball' ? formatQuantity(chainM, unit, 1) : formatRode(chainM + ropeM, scale),
    );
    entries.push(
      {
        edit: 'rode',
        icon: 'link-variant',
        title: t(type === 'ball' ? 'watch.adjust.pennant' : 'watch.adjust.rode'),
        detail: lengths.join(' / '),
      },
      {
        edit: 'sector',
        icon: 'angle-acute',
        title: t('arming.sector.title'),
        detail: describeSector(berth.sector),
      },
    );
  }

  return (
    <Sheet title={fenceTitle(berth, unit)} subtitle={fenceSum(berth, unit)}>
      <Card flush>
        <Rows>
          {entries.map(({ edit, index, ...words }) => (
            <ListRow
              key={words.title}
              {...words}
              onPress={() => {
                onChosen();
                openEditor(edit, index);
              }}
            />
          ))}
        </Rows>
      </Card>
      <BlindSpot type={type} />
    </Sheet>
  );
}
