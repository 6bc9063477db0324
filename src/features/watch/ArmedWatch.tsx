import { useMemo } from 'react';

import { useWatch } from '../../hooks/useApp';
import { useFrame } from '../../hooks/useFrame';
import { t } from '../../i18n';
import type { Berth } from '../../lib/fence/berth';
import { fenceOf, type Fence } from '../../lib/fence/fence';
import type { Status } from '../../lib/watch/status';
import { ShareButton } from '../crew/ShareButton';
import { ShareNotes } from '../crew/ShareNotes';
import { Plot } from '../plot/Plot';
import { FenceCard } from './FenceCard';
import { LogButton } from './LogButton';
import { LogCard } from './LogCard';
import { Readouts } from './Readouts';
import { STATUS_LOOKS, StatusBanner } from './StatusBanner';
import { useStatusDetail } from './useStatus';
import { WakeFaults } from './WakeFaults';
import { WatchActions } from './WatchActions';
import { WatchChips } from './WatchChips';
import { WatchLayout } from './WatchLayout';
import { WatchNotes } from './WatchNotes';

// Each part selects what it shows, so a fix redraws the plot and the readouts and nothing else.

function Banner({ status }: { status: Status }) {
  return (
    <StatusBanner
      word={t(`watch.status.${status}`)}
      detail={useStatusDetail(status)}
      look={STATUS_LOOKS[status]}
    >
      <ShareButton />
    </StatusBanner>
  );
}

const CHIPS = <WatchChips />;
const LOG_BUTTON = <LogButton />;

function LivePlot({ fence, loaM, status }: { fence: Fence; loaM: number; status: Status }) {
  const live = useWatch(({ watch, track }) => ({ boat: watch?.fix ?? null, stale: watch?.gpsLost, track }));
  return (
    <Plot
      buttons
      extraButton={LOG_BUTTON}
      fence={fence}
      loaM={loaM}
      colour={STATUS_LOOKS[status].colour}
      {...live}
    >
      {CHIPS}
    </Plot>
  );
}

function LiveReadouts({ fence }: { fence: Fence }) {
  const live = useWatch(({ watch }) => ({
    boat: watch?.fix ?? null,
    lastFixAt: watch?.lastFixAt ?? null,
    stale: watch?.gpsLost,
  }));
  return <Readouts fence={fence} {...live} />;
}

export function ArmedWatch({ berth, status }: { berth: Berth; status: Status }) {
  const { wide, short } = useFrame();
  const fence = useMemo(() => fenceOf(berth), [berth]);
  return (
    <WatchLayout
      banner={<Banner status={status} />}
      plot={<LivePlot fence={fence} loaM={berth.loaM} status={status} />}
      urgent={STATUS_LOOKS[status].colour !== 'danger' && <WakeFaults />}
      footer={<WatchActions />}
    >
      <LiveReadouts fence={fence} />
      <WatchNotes berth={berth} />
      <ShareNotes />
      <FenceCard berth={berth} />
      {wide && !short && <LogCard />}
    </WatchLayout>
  );
}
