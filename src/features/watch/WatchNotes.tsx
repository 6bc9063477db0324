import { useState } from 'react';

import { useUnit, useWatch } from '../../hooks/useApp';
import { t } from '../../i18n';
import { describeCause } from '../../i18n/describeCause';
import { formatClock, formatDuration } from '../../i18n/format';
import type { Berth } from '../../lib/fence/berth';
import { lastGap, sirenThatPassed } from '../../lib/watch/hindsight';
import type { LogEntry } from '../../lib/watch/log';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { useEdit } from './useEdit';

/** What the skipper should know beyond the status word. Most nights it shows nothing. */
export function WatchNotes({ berth }: { berth: Berth }) {
  const unit = useUnit();
  const edit = useEdit(berth);
  const log = useWatch((view) => view.log);
  const battery = useWatch(({ watch }) =>
    watch && (watch.batteryWarnings > 0 || watch.alarms.battery)
      ? describeCause('battery', watch, unit)
      : null,
  );
  const [dismissed, setDismissed] = useState<LogEntry[]>([]);
  const dismiss = (entry: LogEntry) => () => setDismissed([...dismissed, entry]);
  const gap = lastGap(log);
  const inside = useWatch(({ watch }) => watch?.beyond === false);
  const passed = inside && sirenThatPassed(log);

  return (
    <>
      {battery !== null && <Note tone="warn" icon="battery-alert" text={battery} />}
      {gap && !dismissed.includes(gap) && (
        <Note
          tone="warn"
          icon="sleep"
          text={t('watch.gap', { duration: formatDuration(gap.forMs), time: formatClock(gap.at) })}
          onDismiss={dismiss(gap)}
        />
      )}
      {passed && !dismissed.includes(passed) && (
        <Note
          tone="accent"
          text={t('watch.passed.text', { time: formatClock(passed.at) })}
          onDismiss={dismiss(passed)}
        >
          <Row wrap>
            <Button
              small
              kind="outline"
              label={t('watch.passed.tolerance')}
              onPress={() => edit('tolerance')}
              style={{ flexGrow: 1 }}
            />
            <Button
              small
              kind="outline"
              label={t('watch.adjust.mark')}
              onPress={() => edit('mark')}
              style={{ flexGrow: 1 }}
            />
          </Row>
        </Note>
      )}
      {berth.mode === 'ball' && <Note tone="accent" text={t('watch.unverified')} />}
    </>
  );
}
