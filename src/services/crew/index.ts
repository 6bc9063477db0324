import type { Runtime } from '../runtime';
import type { WatchRunner } from '../watch/runner';
import type { CrewPorts } from './ports';

export interface Crew {
  ready: Promise<void>;
  isFollowing: () => boolean;
}

export function createCrew(_runtime: Runtime, watch: WatchRunner, _ports: CrewPorts): Crew {
  return { ready: watch.ready, isFollowing: () => false };
}
