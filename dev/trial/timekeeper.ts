const STEP_MS = 100;
/** A machine that cannot keep up runs slower, rather than falling ever further behind. */
const MOST_SKIPPED_MS = 120_000;

/** Lets promises that are already resolved run their course, as they would between a phone's seconds. */
async function drain(): Promise<void> {
  for (let depth = 0; depth < 20; depth += 1) await Promise.resolve();
}

/** Runs simulated seconds back to back. It pauses just often enough that no call is taken to have hung. */
export async function runSeconds(count: number, second: () => void): Promise<void> {
  for (let done = 1; done <= count; done += 1) {
    second();
    if (done % 4 === 0) await drain();
  }
}

/** Turns real time into simulated seconds, at whatever the speed is. */
export function keepTime(speed: () => number, second: () => void): void {
  let lastAt = Date.now();
  let owedMs = 0;
  setInterval(() => {
    const realMs = Math.max(0, Date.now() - lastAt);
    lastAt = Date.now();
    owedMs += Math.min(realMs * speed(), Math.max(realMs, MOST_SKIPPED_MS));
    const count = Math.floor(owedMs / 1000);
    owedMs -= count * 1000;
    void runSeconds(count, second);
  }, STEP_MS);
}
