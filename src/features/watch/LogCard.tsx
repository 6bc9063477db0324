import { Fragment, useState } from 'react';

import { useUnit, useWatch } from '../../hooks/useApp';
import { t } from '../../i18n';
import { formatClock, formatDay, formatDistance, formatDuration } from '../../i18n/format';
import type { LengthUnit } from '../../lib/units/units';
import type { LogEntry } from '../../lib/watch/log';
import type { Colour } from '../../theme/palettes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Fill, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const PAGE = 30;

const SIGNS: Record<LogEntry['kind'], { name: IconName; colour: Colour }> = {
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

/** The night's log, newest first, under a heading for each day. */
export function LogCard() {
  const unit = useUnit();
  const log = useWatch((view) => view.log);
  const [count, setCount] = useState(PAGE);
  const rows = log
    .slice(-count)
    .reverse()
    .map((entry) => ({ entry, day: formatDay(entry.at) }));
  if (rows.length === 0) return null;

  return (
    <Card role="log" aria-live="off" aria-label={t('log.title')}>
      {rows.map(({ entry, day }, index) => (
        <Fragment key={log.length - index}>
          {day !== rows[index - 1]?.day && <Text kind="label">{day}</Text>}
          <Row gap="md">
            <Icon {...SIGNS[entry.kind]} size={20} />
            <Fill>
              <Text kind={entry.kind === 'siren' ? 'strong' : 'body'}>{wordsOf(entry, unit)}</Text>
            </Fill>
            <Text kind="caption">{formatClock(entry.at)}</Text>
          </Row>
        </Fragment>
      ))}
      {log.length > count && (
        <Button small kind="plain" label={t('log.earlier')} onPress={() => setCount(count + 3 * PAGE)} />
      )}
    </Card>
  );
}
