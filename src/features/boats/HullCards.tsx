import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { figure, formatQuantity } from '../../i18n/format';
import type { Boat } from '../../lib/boat/boat';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { dotted } from './words';

export function HullCards({ boat, onEdit }: { boat: Boat; onEdit: () => void }) {
  const unit = useUnit();
  const detail = dotted(
    t('boats.summary.roller', { height: formatQuantity(boat.bowRollerM, unit, 1) }),
    t(`boats.summary.${boat.windage}`),
    t(`boats.summary.${boat.sounderRef}`),
    boat.suggested.length > 0 && t('boats.summary.suggested'),
  );
  return (
    <>
      <Row align="stretch">
        {(['loaM', 'draftM', 'beamM'] as const).map((field) => (
          <Tile
            key={field}
            label={t(`boats.field.${field}`)}
            figure={figure(boat[field], unit, field === 'draftM' ? 2 : 1)}
          />
        ))}
      </Row>
      <Card flush>
        <ListRow icon="pencil" title={t('boats.boat.edit')} detail={detail} onPress={onEdit} />
      </Card>
    </>
  );
}
