import { useUnit } from '../../hooks/useApp';
import { useBoats } from '../../hooks/useFleet';
import { t } from '../../i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Rows } from '../../ui/Rows';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useBoatSearch } from './useBoatSearch';
import { describeHull } from './words';

/** A sheet draws all its rows at once, so the rest of a large fleet is reached by searching. */
const MOST_SHOWN = 12;

interface Props {
  boatId: string | null;
  /** Offers to go on with no saved boat. */
  optional?: boolean;
  onPick: (boatId: string | null) => void;
}

export function BoatPicker({ boatId, optional, onPick }: Props) {
  const unit = useUnit();
  const chosenFirst = [...useBoats()].sort((a, b) => Number(b.id === boatId) - Number(a.id === boatId));
  const { field, found } = useBoatSearch(chosenFirst);
  const hidden = found.length - MOST_SHOWN;
  return (
    <Sheet
      title={t('boats.pick.title')}
      footer={optional && <Button kind="plain" label={t('boats.pick.none')} onPress={() => onPick(null)} />}
    >
      {field}
      {found.length > 0 && (
        <Card flush role="radiogroup" aria-label={t('boats.title')}>
          <Rows>
            {found.slice(0, MOST_SHOWN).map((boat) => (
              <ListRow
                key={boat.id}
                role="radio"
                aria-checked={boat.id === boatId}
                title={boat.name}
                detail={describeHull(boat, unit)}
                end={
                  <Icon name={boat.id === boatId ? 'radiobox-marked' : 'radiobox-blank'} colour="accent" />
                }
                onPress={() => onPick(boat.id)}
              />
            ))}
          </Rows>
        </Card>
      )}
      {hidden > 0 && <Text kind="caption">{t('boats.pick.more', { count: hidden })}</Text>}
    </Sheet>
  );
}
