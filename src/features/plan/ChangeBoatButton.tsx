import { useApp, useOpenSheet } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { Button } from '../../ui/Button';
import { BoatPicker } from '../boats/BoatPicker';

export function ChangeBoatButton({ boatId }: { boatId: string }) {
  const { files, planning } = useApp().fleet;
  const openSheet = useOpenSheet();
  const hasOthers = useLive(files, (all) => Object.keys(all).length > 1);

  async function change() {
    const picked = await openSheet<string | null>((finish) => <BoatPicker boatId={boatId} onPick={finish} />);
    if (picked) planning.setState({ boatId: picked });
  }

  return (
    hasOthers && <Button small kind="plain" label={t('plan.changeBoat')} onPress={() => void change()} />
  );
}
