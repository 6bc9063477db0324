import { useApp } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { formatDuration, formatPercent } from '../../i18n/format';
import { spacedCode } from '../../lib/crew/code';
import { mistimedByMs } from '../../lib/crew/news';
import { isEnding, type CrewWord } from '../../lib/crew/status';
import { BATTERY_PERCENTS } from '../../lib/watch/limits';
import type { Battery } from '../../lib/watch/watch';
import { failingIn } from '../../services/runtime/readiness';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import { FaultNote } from '../ready/FaultNote';
import { useFollowing } from './useFollowing';

export function FollowTroubles() {
  const troubles = useLive(useApp().crew.following.troubles, (all) => all);
  return troubles.map((trouble) => <Note key={trouble} tone="danger" text={t(`crew.trouble.${trouble}`)} />);
}

/** Settings that could keep an alert from waking the crew. Two of them mean something else ashore than aboard. */
function WakeNotes() {
  const { readiness } = useApp().runtime;
  return useLive(readiness.condition, failingIn).map((check) => {
    if (check === 'volume' || check === 'doNotDisturb') return <FaultNote key={check} check={check} />;
    if (check !== 'alwaysOn' && check !== 'notifications') return null;
    return (
      <Note key={check} tone="warn" text={t(`crew.notes.${check}`)}>
        <Button small label={t(`ready.${check}.repair`)} onPress={() => void readiness.repair(check)} />
      </Note>
    );
  });
}

function isLow({ level, charging }: Battery): boolean {
  return !charging && BATTERY_PERCENTS.some((percent) => Math.round(level * 100) <= percent);
}

/** What the crew should know beyond the status word. Most nights it shows nothing. */
export function CrewNotes({ word }: { word: CrewWord }) {
  const { crew, services } = useApp();
  const mistimedMs = useFollowing(mistimedByMs);
  const unheardCode = useFollowing(({ arrivedAt, code }) => arrivedAt === null && code);
  const battery = useFollowing(({ event }) => event?.battery);
  if (!crew.following.hasRelay)
    return <Note tone="warn" icon="bell-off-outline" text={t('crew.notes.noRelay')} />;
  if (isEnding(word)) return null;

  return (
    <>
      <FollowTroubles />
      {mistimedMs !== null && (
        <Note
          tone="warn"
          icon="clock-alert-outline"
          text={t('crew.notes.mistimed', { duration: formatDuration(mistimedMs) })}
        />
      )}
      {mistimedMs === null && word === 'NO LINK' && (
        <Note
          tone="warn"
          text={
            unheardCode ? t('crew.join.notHeard', { code: spacedCode(unheardCode) }) : t('crew.notes.noLink')
          }
        />
      )}
      {battery && isLow(battery) && (
        <Note
          tone="warn"
          icon="battery-alert"
          text={t('crew.notes.battery', { level: formatPercent(battery.level) })}
        />
      )}
      {!services.crew.gateway && <Note tone="warn" text={t('crew.notes.noGateway')} />}
      <WakeNotes />
    </>
  );
}
