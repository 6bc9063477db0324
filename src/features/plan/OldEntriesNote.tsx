import { useApp } from '../../hooks/useApp';
import { useIsSeen } from '../../hooks/useIsSeen';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/format';
import { staleForMs } from '../../lib/plan/entries';
import { Note } from '../../ui/Note';
import { usePlanned } from './PlanContext';

export function OldEntriesNote() {
  const { clock } = useApp().runtime.phone;
  const ageMs = staleForMs(usePlanned().file.enteredAt, clock.now());
  return (
    useIsSeen() &&
    ageMs !== null && (
      <Note tone="warn" icon="history" text={t('plan.oldEntries', { age: formatDuration(ageMs) })} />
    )
  );
}
