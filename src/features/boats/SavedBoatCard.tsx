import { useApp, useOpenSheet, useUnit } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import type { Boat } from '../../lib/boat/boat';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { BoatPicker } from './BoatPicker';
import { describeHull } from './words';

interface Props {
  boat: Boat | undefined;
  onPick: (boatId: string | null) => void;
}

/** Offers the saved boats to a form that can do without one. With none saved it is not there. */
export function SavedBoatCard({ boat, onPick }: Props) {
  const unit = useUnit();
  const openSheet = useOpenSheet();
  const hasBoats = useLive(useApp().fleet.files, (files) => Object.keys(files).length > 0);
  if (!hasBoats) return null;

  async function pick() {
    const picked = await openSheet<string | null>((finish) => (
      <BoatPicker optional boatId={boat?.id ?? null} onPick={finish} />
    ));
    if (picked !== undefined) onPick(picked);
  }

  return (
    <Card flush>
      <ListRow
        icon="sail-boat"
        title={boat?.name ?? t('boats.pick.offer')}
        detail={boat && describeHull(boat, unit)}
        onPress={() => void pick()}
      />
    </Card>
  );
}
