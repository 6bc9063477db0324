import { useState } from 'react';

import { ArmedWatch } from '../features/watch/ArmedWatch';
import { Disarmed } from '../features/watch/Disarmed';
import { QuickStart } from '../features/watch/QuickStart';
import { useStatus } from '../features/watch/useStatus';
import { useApp, useWatch } from '../hooks/useApp';
import type { Berth } from '../lib/fence/berth';

function NotArmed({ last }: { last: Berth | null }) {
  const { setup } = useApp();
  // An anchor that was marked before the app closed is picked up where it was left.
  const [startingAnew, setStartingAnew] = useState(setup.getState().marks.length > 0);
  if (!last) return <QuickStart />;
  if (startingAnew) return <QuickStart onBack={() => setStartingAnew(false)} />;
  return <Disarmed berth={last} onNew={() => setStartingAnew(true)} />;
}

export function WatchScreen() {
  const berth = useWatch((view) => view.berth);
  const status = useStatus();
  return berth && status ? <ArmedWatch berth={berth} status={status} /> : <NotArmed last={berth} />;
}
