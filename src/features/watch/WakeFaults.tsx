import { useApp } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { blinds } from '../../lib/watch/readiness';
import { failingIn } from '../../services/runtime/readiness';
import { Note } from '../../ui/Note';
import { PageFoot } from '../../ui/Page';
import { FaultNote } from '../ready/FaultNote';

/** Settings that leave the watch blind or dumb, which is too much for a chip to say. */
export function WakeFaults() {
  const failing = useLive(useApp().runtime.readiness.condition, failingIn);
  const grave = failing.find((check) => blinds(check) || check === 'volume' || check === 'notifications');
  const onlyWhileOpen = failing.includes('alwaysOn');
  if (!grave && !onlyWhileOpen) return null;
  return (
    <PageFoot>
      {onlyWhileOpen && <Note tone="warn" icon="cellphone-lock" text={t('watch.onlyWhileOpen')} />}
      {grave && <FaultNote check={grave} />}
    </PageFoot>
  );
}
