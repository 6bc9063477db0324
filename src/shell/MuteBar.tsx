import { useApp, useUnit, useWatch } from '../hooks/useApp';
import { useLive } from '../hooks/useLive';
import { t } from '../i18n';
import { describeCause } from '../i18n/describeCause';
import { ringingCauses } from '../lib/watch/status';
import { AlarmBar } from '../ui/AlarmBar';

/** While a siren rings, Mute is on every tab and above any sheet. It is at the top, where no keyboard hides it. */
export function MuteBar() {
  const { watch: runner, overlays } = useApp();
  const unit = useUnit();
  const inReach = useLive(overlays, ({ ownMute, sheets }) => ownMute && sheets.length === 0);
  const ringing = useWatch(({ watch }) => {
    const [cause] = watch ? ringingCauses(watch) : [];
    return watch && cause && { cause, detail: describeCause(cause, watch, unit) };
  });
  if (!ringing || inReach) return null;

  return (
    <AlarmBar
      title={t(`alarm.siren.${ringing.cause}`)}
      detail={ringing.detail}
      action={t('watch.mute')}
      onPress={runner.mute}
    />
  );
}
