import { useNavigation, type NavigationProp } from '@react-navigation/native';

import { useApp, useUnit, useWatch } from '../hooks/useApp';
import { useLive } from '../hooks/useLive';
import { t } from '../i18n';
import { describeCause } from '../i18n/describeCause';
import { ringingCauses } from '../lib/watch/status';
import { CAUSES } from '../lib/watch/watch';
import type { TabRoutes } from '../navigation/routes/tabs';
import { AlarmBar } from '../ui/AlarmBar';

/** Keeps an alarm, and its Mute, on every tab and above any sheet. It is at the top, where no keyboard hides it. */
export function MuteBar() {
  const { watch: runner, overlays } = useApp();
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const unit = useUnit();
  const { ownMute, covered } = useLive(overlays, (all) => ({
    ownMute: all.ownMute,
    covered: all.sheets.length > 0,
  }));
  const alarm = useWatch(({ watch }) => {
    if (!watch) return null;
    const [ringing] = ringingCauses(watch);
    const cause = ringing ?? CAUSES.find((each) => watch.alarms[each]?.passedAt === null);
    return cause && { cause, muted: !ringing, detail: describeCause(cause, watch, unit) };
  });

  const onWatch = ownMute && !covered;
  // Watch names every cause itself but the battery, which leaves its status word alone.
  if (!alarm || (onWatch && alarm.cause !== 'battery')) return null;

  const mute = !onWatch && ({ label: t('watch.mute'), icon: 'volume-off', onPress: runner.mute } as const);
  const show = !covered && { label: t('watch.show'), onPress: () => navigation.navigate('Watch') };
  return (
    <AlarmBar
      title={t(`alarm.siren.${alarm.cause}`)}
      detail={alarm.muted ? `${t('watch.muted')} · ${alarm.detail}` : alarm.detail}
      muted={alarm.muted}
      action={alarm.muted ? show : mute}
    />
  );
}
