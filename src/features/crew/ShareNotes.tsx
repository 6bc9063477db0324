import { useApp } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { Note } from '../../ui/Note';

const OTHER_TROUBLES = ['lost', 'reading', 'cloud', 'saving'] as const;

/** Whatever keeps this watch from its crew. It shows nothing while all is well. */
export function ShareNotes() {
  const { sharing } = useApp().crew;
  const code = useLive(sharing.view, ({ share }) => share?.code);
  const waiting = useLive(sharing.queue, (queue) => queue.filter(({ parcel }) => parcel.code === code));
  const failing = useLive(sharing.troubles, (all) => all);
  const lapsed = useLive(sharing.lapsed, (is) => is);
  const troubles = [...failing, ...waiting.flatMap(({ parcel, failed }) => (failed ? parcel.to : []))];
  const unreached = troubles.includes('relay') || troubles.includes('gateway');
  return (
    <>
      {lapsed && (
        <Note
          tone="warn"
          icon="account-off-outline"
          text={t('crew.share.lapsed')}
          onDismiss={() => sharing.lapsed.setState(false)}
        />
      )}
      {unreached && <Note tone="danger" icon="account-alert" text={t('crew.share.trouble.relay')} />}
      {!unreached && waiting.some(({ parcel }) => parcel.to === 'gateway') && (
        <Note tone="warn" icon="clock-outline" text={t('crew.share.pending')} />
      )}
      {OTHER_TROUBLES.filter((trouble) => troubles.includes(trouble)).map((trouble) => (
        <Note key={trouble} tone="warn" text={t(`crew.share.trouble.${trouble}`)} />
      ))}
    </>
  );
}
