import { useApp } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { isSameAlert, type Alert } from '../../lib/crew/alerts';
import type { Progress } from '../../services/crew/errands';
import { Timeline, type Sign } from '../../ui/Timeline';

const SIGNS: Record<Progress, Sign> = {
  done: { name: 'check', colour: 'good' },
  pending: { name: 'clock-outline', colour: 'warn' },
  failed: { name: 'account-alert', colour: 'danger' },
};

/** The boat's alerts, each with how far it has got towards the crew. */
export function SentAlerts({ alerts }: { alerts: Alert[] }) {
  const queue = useLive(useApp().crew.sharing.queue, (all) => all);

  function progressOf(alert: Alert): Progress {
    const queued = queue.find(({ parcel }) => parcel.to === 'gateway' && isSameAlert(parcel.alert, alert));
    if (!queued) return 'done';
    return queued.failed ? 'failed' : 'pending';
  }

  return (
    <Timeline
      label={t('crew.share.sent')}
      entries={alerts}
      signOf={(alert) => SIGNS[progressOf(alert)]}
      wordsOf={(alert) =>
        t(`crew.share.delivery.${progressOf(alert)}`, { alert: t(`crew.history.raised.${alert.kind}`) })
      }
      headingOf={(day) => t('crew.history.heading', { day })}
    />
  );
}
