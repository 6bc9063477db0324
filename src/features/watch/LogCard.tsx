import { useUnit, useWatch } from '../../hooks/useApp';
import { t } from '../../i18n';
import { formatDistance, formatDuration } from '../../i18n/format';
import type { LengthUnit } from '../../lib/units/units';
import type { LogEntry } from '../../lib/watch/log';
import { Timeline, type Sign } from '../../ui/Timeline';

const SIGNS: Record<LogEntry['kind'], Sign> = {
  armed: { name: 'shield-check', colour: 'good' },
  edited: { name: 'tune-variant', colour: 'muted' },
  chime: { name: 'bell-outline', colour: 'warn' },
  siren: { name: 'alert', colour: 'danger' },
  passed: { name: 'check', colour: 'good' },
  muted: { name: 'volume-off', colour: 'muted' },
  gap: { name: 'sleep', colour: 'warn' },
  disarmed: { name: 'shield-off-outline', colour: 'muted' },
};

function wordsOf(entry: LogEntry, unit: LengthUnit): string {
  switch (entry.kind) {
    case 'armed':
      return t('log.armed', { fence: formatDistance(entry.fenceM, unit) });
    case 'edited':
      return t(`log.edited.${entry.edit}`, { fence: formatDistance(entry.fenceM, unit) });
    case 'gap':
      return t('log.gap', { duration: formatDuration(entry.forMs) });
    case 'disarmed':
      return t('log.disarmed');
    default:
      return t(`log.${entry.kind}.${entry.cause}`);
  }
}

export function LogCard() {
  const unit = useUnit();
  const log = useWatch((view) => view.log);
  return (
    <Timeline
      label={t('log.title')}
      entries={log}
      signOf={(entry) => SIGNS[entry.kind]}
      wordsOf={(entry) => wordsOf(entry, unit)}
    />
  );
}
