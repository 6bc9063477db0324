import type { Clock } from '../ports';
import { RETRY_MS } from '../runtime/outputs';
import { attempt, createSignal, createSwitch, listening } from '../runtime/signal';

/** Slower than this is no longer pending: it is not getting through. */
const PATIENCE_MS = 30_000;

export type Progress = 'pending' | 'failed' | 'done';

/** A call that is made every 5 s until it succeeds. A slow answer to an earlier try still counts. */
export interface Errand {
  /** Makes the call now. Tries that began before this no longer finish the errand. */
  run: () => void;
  cancel: () => void;
  isRunning: () => boolean;
}

export interface Errands {
  open: (call: () => Promise<unknown>, onProgress: (progress: Progress) => void) => Errand;
  /** An errand that leaves something set to the last value asked for, in whatever order its calls end. */
  setter: <T>(
    apply: (value: T) => Promise<void>,
    onProgress: (progress: Progress) => void,
  ) => (value: T) => void;
  /** Makes overdue calls again. A timer does this too, but a locked phone runs no timers. */
  retry: () => void;
}

export function createErrands(clock: Clock): Errands {
  const seconds = createSignal(createSwitch(() => listening(() => clock.everySecond(retry))));
  function retry() {
    seconds.emit();
  }

  const open: Errands['open'] = (call, onProgress) => {
    let progress: Progress = 'done';
    let round = 0;
    let triedAt = 0;
    let answeredAt = 0;
    const setRetrying = createSwitch(() =>
      seconds.on(() => {
        if (Math.abs(clock.now() - answeredAt) >= PATIENCE_MS) report('failed');
        if (Math.abs(clock.now() - triedAt) >= RETRY_MS) tryNow();
      }),
    );

    function report(next: Progress) {
      if (next === progress) return;
      progress = next;
      setRetrying(next !== 'done');
      onProgress(next);
    }

    function tryNow() {
      const thisRound = round;
      triedAt = clock.now();
      const finish = (succeeded: boolean) => {
        if (progress === 'done') return;
        if (succeeded) answeredAt = clock.now();
        if (thisRound === round) report(succeeded ? 'done' : 'failed');
      };
      attempt(call).then(
        () => finish(true),
        () => finish(false),
      );
    }

    return {
      run() {
        round += 1;
        if (progress === 'done') {
          answeredAt = clock.now();
          report('pending');
        }
        tryNow();
      },
      cancel: () => report('done'),
      isRunning: () => progress !== 'done',
    };
  };

  function setter<T>(apply: (value: T) => Promise<void>, onProgress: (progress: Progress) => void) {
    let wanted: T;
    const errand = open(async () => {
      const value = wanted;
      await apply(value);
      if (value !== wanted) errand.run();
    }, onProgress);
    return (value: T) => {
      wanted = value;
      errand.run();
    };
  }

  return { open, setter, retry };
}
