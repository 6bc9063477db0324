import type { Cipher } from '../../src/services/crew/ports';

const underWay = new Set<Promise<unknown>>();

/** Marks a call that takes real time. A simulated clock waits for it, or it would seem to have hung. */
export function real<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
  return (...args: Args): Promise<Result> => {
    const work = call(...args).finally(() => underWay.delete(work));
    underWay.add(work);
    return work;
  };
}

export function realCipher({ randomBytes, sha256, seal, open }: Cipher): Cipher {
  return { randomBytes, sha256: real(sha256), seal: real(seal), open: real(open) };
}

export function hasRealWork(): boolean {
  return underWay.size > 0;
}

/** Lets real work, and promises that are already resolved, run their course as they would between seconds. */
export async function finishWork(): Promise<void> {
  do {
    await Promise.allSettled(underWay);
    for (let depth = 0; depth < 20; depth += 1) await Promise.resolve();
  } while (hasRealWork());
}
