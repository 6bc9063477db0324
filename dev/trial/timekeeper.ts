import { createSignal } from '../../src/services/runtime/signal';
import { closingOf, otherTabs, TAB, takeSeat } from '../crew/fellows';
import { finishWork, hasRealWork } from '../crew/realWork';
import { acrossTabs } from '../crew/tabs';

const STEP_MS = 100;
/** A machine that cannot keep up runs slower, rather than falling ever further behind. */
const MOST_OWED_S = 120;
/** Seconds run back to back, and so the most that one tab gets ahead. After five, a call is taken to have hung. */
const STRIDE_S = 4;

/** Where one tab's clock stands. `doneS` and `goalS` count from the start of the first tab. */
interface Standing {
  tab: string;
  now: number;
  doneS: number;
  goalS: number;
  /** The real time up to which the goal has been counted. */
  countedAt: number;
  speed: number;
}

const standings = acrossTabs<Standing>('standing');
const greetings = acrossTabs<null>('greeting');
const speeds = acrossTabs<number>('speed');

/** The clock of a tab that is already running, for a new one to start from. */
export async function runningClock(): Promise<Standing | null> {
  const [other] = await otherTabs();
  const standing = await new Promise<Standing | null>((resolve) => {
    if (other === undefined) resolve(null);
    else void closingOf(other).then(() => resolve(null));
    standings.on(resolve);
    greetings.emit(null);
  });
  await takeSeat();
  return standing;
}

type Paced = Pick<Standing, 'speed'>;

interface Clockwork {
  now: () => number;
  second: () => void;
  state: {
    getState: () => Paced;
    setState: (changes: Paced) => void;
    subscribe: (listener: (now: Paced) => void) => unknown;
  };
}

/**
 * Turns real time into simulated seconds, in step with every other tab. Any tab may move the goal, since a
 * browser slows the timers of the hidden ones. It gives a function that skips ahead, and waits for them all.
 */
export function keepTime({ now, second, state }: Clockwork, from: Standing | null) {
  const others = new Map<string, number>();
  const moved = createSignal();
  let { doneS = 0, goalS = 0, countedAt = Date.now() } = from ?? {};
  let { speed } = state.getState();
  let running = false;
  const slowestS = () => Math.min(doneS, ...others.values());
  const tell = () => standings.emit({ tab: TAB, now: now(), doneS, goalS, countedAt, speed });

  async function run() {
    if (running) return;
    running = true;
    const canGoOn = () => doneS + 1 <= Math.min(goalS, slowestS() + STRIDE_S);
    while (canGoOn()) {
      do {
        doneS += 1;
        second();
      } while (canGoOn() && doneS % STRIDE_S !== 0 && !hasRealWork());
      await finishWork();
      if (others.size > 0) tell();
    }
    running = false;
    moved.emit();
  }

  async function forgetOnClosing(tab: string) {
    await closingOf(tab);
    others.delete(tab);
    await run();
  }

  standings.on(({ tab, ...other }) => {
    if (tab === TAB) return;
    if (!others.has(tab)) void forgetOnClosing(tab);
    others.set(tab, other.doneS);
    if (other.goalS > goalS) ({ goalS, countedAt } = other);
    moved.emit();
    void run();
  });
  greetings.on(tell);
  greetings.emit(null);
  speeds.on((next) => state.setState({ speed: (speed = next) }));
  state.subscribe((next) => {
    if (next.speed !== speed) speeds.emit(next.speed);
  });

  setInterval(() => {
    const realS = Math.max(0, Date.now() - countedAt) / 1000;
    countedAt = Date.now();
    goalS = Math.max(goalS, Math.min(goalS + realS * speed, doneS + Math.max(realS, MOST_OWED_S)));
    void run();
  }, STEP_MS);

  return (seconds: number) =>
    new Promise<void>((resolve) => {
      const untilS = Math.floor((goalS += seconds));
      const stop = moved.on(() => {
        if (slowestS() < untilS) return;
        stop();
        resolve();
      });
      void run();
    });
}
