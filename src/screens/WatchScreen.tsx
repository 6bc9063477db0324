import { useState } from 'react';

import { ArmedWatch } from '../features/watch/ArmedWatch';
import { Disarmed } from '../features/watch/Disarmed';
import { QuickStart } from '../features/watch/QuickStart';
import { useStatus } from '../features/watch/useStatus';
import { useApp, useWatch } from '../hooks/useApp';
import { useLive } from '../hooks/useLive';
import type { Berth } from '../lib/fence/berth';

function NotArmed({ last }: { last: Berth | null }) {
  const marked = useLive(useApp().setup, ({ marks }) => marks.length > 0);
  const [startingAnew, setStartingAnew] = useState(false);
  // Once a new anchor is marked, re-arming on the old one is no longer on offer.
  if (!last || marked) return <QuickStart />;
  if (startingAnew) return <QuickStart onBack={() => setStartingAnew(false)} />;
  return <Disarmed berth={last} onNew={() => setStartingAnew(true)} />;
}

export function WatchScreen() {
  const berth = useWatch((view) => view.berth);
  const status = useStatus();
  return berth && status ? <ArmedWatch berth={berth} status={status} /> : <NotArmed last={berth} />;
}
