import type { Clock } from '../ports';
import { attempt, listening } from './signal';

const TRIES = 3;
/** Counted in ticks, so that a frozen app or a changed clock does not use up the wait. */
const WAIT_S = 5;

/** Asks the phone a question, and again if it refuses or keeps silent. It rejects rather than wait for ever. */
export function answerTo<T>(clock: Clock, question: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    let tries = 0;
    let waitedS = 0;
    const stop = listening(() =>
      clock.everySecond(() => {
        waitedS += 1;
        if (waitedS >= WAIT_S) ask();
      }),
    );

    function ask() {
      if (tries === TRIES) {
        stop();
        reject(new Error('The phone did not answer.'));
        return;
      }
      const thisTry = (tries += 1);
      waitedS = 0;
      attempt(question).then(
        (answer) => {
          stop();
          resolve(answer);
        },
        () => {
          if (thisTry === tries) ask();
        },
      );
    }
    ask();
  });
}
