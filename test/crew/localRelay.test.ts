import { createEther } from '../../dev/crew/headless';
import { createLocalRelay } from '../../dev/crew/localRelay';
import { relayContract } from './relayContract';

relayContract(() => {
  const { storage, events } = createEther();
  return [createLocalRelay(storage, 'relay', events), createLocalRelay(storage, 'relay', events)];
});
