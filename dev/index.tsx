import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { TrialRoot } from './panel/TrialRoot';
import { standIns } from './standIns';
import { createTrial, type Trial } from './trial/trial';

const starting = createTrial(standIns);

// For the browser's console, the browser tests and the benchmarks.
void starting.then((trial) => Object.assign(globalThis, { trial }));

registerRootComponent(function Root() {
  const [trial, setTrial] = useState<Trial | null>(null);
  useEffect(() => void starting.then(setTrial), []);
  return trial && <TrialRoot trial={trial} />;
});
