import { t } from '../../i18n';
import { gearLacking } from '../../lib/boat/gear';
import type { GearKind } from '../../store/boatFile';
import { Button } from '../../ui/Button';

/** What to add next in order to lay this many anchors, if anything. */
export function nextToAdd(...asked: Parameters<typeof gearLacking>): 'anchors' | 'rodes' | null {
  const { anchors, rodes } = gearLacking(...asked);
  return anchors > 0 ? 'anchors' : rodes > 0 ? 'rodes' : null;
}

interface Props {
  kind: GearKind;
  /** Inside a card or a note, rather than as the screen's main action. */
  small?: boolean;
  onAdd: (kind: GearKind) => void;
}

export function AddGearButton({ kind, small, onAdd }: Props) {
  return (
    <Button
      small={small}
      kind={small ? 'outline' : 'primary'}
      icon="plus"
      label={t(`boats.${kind}.add`)}
      onPress={() => onAdd(kind)}
    />
  );
}
