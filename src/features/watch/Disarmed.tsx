import { useMemo } from 'react';

import { useApp, useWatch } from '../../hooks/useApp';
import { t } from '../../i18n';
import type { Berth } from '../../lib/fence/berth';
import { fenceOf } from '../../lib/fence/fence';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { useArm } from '../arming/useArm';
import { Plot } from '../plot/Plot';
import { LogCard } from './LogCard';
import { StatusBanner, type Look } from './StatusBanner';
import { WatchLayout } from './WatchLayout';

export const DISARMED_LOOK: Look = { colour: 'muted', icon: 'shield-off-outline', filled: false };

/** The last watch's track and log, with its marks kept for re-arming after a trip ashore. */
export function Disarmed({ berth, onNew }: { berth: Berth; onNew: () => void }) {
  const { watch } = useApp();
  const { busy, arm } = useArm();
  const track = useWatch((view) => view.track);
  const fence = useMemo(() => fenceOf(berth), [berth]);
  return (
    <WatchLayout
      banner={
        <StatusBanner
          word={t('watch.status.DISARMED')}
          detail={t('watch.notWatching')}
          look={DISARMED_LOOK}
        />
      }
      plot={
        <Plot
          buttons
          fence={fence}
          loaM={berth.loaM}
          boat={null}
          track={track}
          colour="muted"
          style={{ minHeight: 300 }}
        />
      }
      footer={
        <Row align="stretch">
          <Button
            icon="shield-check"
            label={t(busy ? 'arming.finding' : 'watch.rearm')}
            disabled={busy}
            onPress={() => void arm(berth, watch.rearm)}
            style={{ flex: 1 }}
          />
          <Button kind="plain" label={t('watch.newAnchorage')} onPress={onNew} style={{ flex: 1 }} />
        </Row>
      }
    >
      <LogCard />
    </WatchLayout>
  );
}
