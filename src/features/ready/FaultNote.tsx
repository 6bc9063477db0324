import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import type { Check } from '../../lib/watch/readiness';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';

/** One plain sentence, and the button that repairs it. */
export function FaultNote({ check }: { check: Check }) {
  const { readiness } = useApp().runtime;
  const repair = () => void (check === 'charge' ? readiness.refresh() : readiness.repair(check));
  return (
    <Note tone="warn" text={t(`ready.${check}.fault`)}>
      <Button small label={t(`ready.${check}.repair`)} onPress={repair} />
    </Note>
  );
}
