import { t } from '../../i18n';
import { formatDuration } from '../../i18n/format';
import type { Entry } from '../../lib/crew/subscription';
import { Timeline, type Sign } from '../../ui/Timeline';
import { useFollowing } from './useFollowing';
import { passedWords } from './words';

const PASSED: Sign = { name: 'check', colour: 'good' };
const SIGNS: Record<Entry['kind'], Sign> = {
  drag: { name: 'alert', colour: 'danger' },
  swing: { name: 'alert-octagon', colour: 'danger' },
  blind: { name: 'crosshairs-off', colour: 'danger' },
  noGps: { name: 'crosshairs-off', colour: 'warn' },
  noLink: { name: 'link-variant-off', colour: 'warn' },
  disarmed: { name: 'shield-off-outline', colour: 'muted' },
  stopped: { name: 'share-off-outline', colour: 'muted' },
  joined: { name: 'account-plus-outline', colour: 'muted' },
};

function linesOf(entry: Entry) {
  const { kind, at, passedAt } = entry;
  const raised = { at, sign: SIGNS[kind], words: t(`crew.history.raised.${kind}`) };
  // The end of a long GPS silence is told once, by the entry that began it.
  const passed = kind !== 'blind' && passedWords(entry);
  if (passedAt === null || !passed) return [raised];
  const words = t('crew.history.after', { passed, duration: formatDuration(passedAt - at) });
  return [raised, { at: passedAt, sign: PASSED, words }];
}

export function AlertHistory() {
  const history = useFollowing((subscription) => subscription.history) ?? [];
  return (
    <Timeline
      label={t('crew.history.title')}
      entries={history.flatMap(linesOf).sort((a, b) => a.at - b.at)}
      signOf={({ sign }) => sign}
      wordsOf={({ words }) => words}
      headingOf={(day) => t('crew.history.heading', { day })}
    />
  );
}
