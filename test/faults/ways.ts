/** Time to find that a call has failed and to make it again. */
export const RETRY_S = 7;
/** Time to give up on a store that does not answer at launch. */
const LAUNCH_S = 20;
/** The app is not told that a notice was denied, so the way reopens with its next repeat. */
const REPEAT_S = 30;
/** How far ahead the stopped-app notice is left. */
const HELD_S = 91;

/** The only excuses for silence. It tracks when each way of waking the skipper was last out of reach. */
export function createWays(world) {
  const { failedAtS } = world.services;
  let asleepAtS = -Infinity;
  let deniedAtS = -Infinity;
  let heldSinceS = 0;
  let clockLostTime = false;

  return ({ system, handedFix }) => {
    const { second, launchedAtS } = world;
    const failedSinceLaunch = (service) => failedAtS[service] >= launchedAtS;
    // A pulse that the app could have started, and did not, is no excuse.
    const pulse = system.pulsing || !(failedSinceLaunch('pulse') || failedSinceLaunch('reads'));
    const runs = system.running && (!system.locked || handedFix || (world.pulseWhileLocked && pulse));
    // An app cannot know of a watch that the store never took.
    const awake = runs && (world.foundWatchStored || failedAtS.writes < 0);

    // Nothing measures a sleep in which the clock was set back.
    const setBack = world.clockSetAtS === second && world.clockSetByS < 0;
    clockLostTime = (setBack || clockLostTime) && (!awake || asleepAtS === second - 1);
    if (!awake) asleepAtS = second;
    if (!system.facts.notifications) deniedAtS = second;

    const upsetAtS = Math.max(failedAtS.notices, deniedAtS, world.clockSetAtS);
    const startedAtS = Math.max(asleepAtS, launchedAtS + (failedSinceLaunch('reads') ? LAUNCH_S : 0));
    const isInReach = (brokenAtS) => second - Math.max(startedAtS, brokenAtS) > RETRY_S;
    if (upsetAtS >= second) heldSinceS = Infinity;
    else if (isInReach(upsetAtS) && !failedSinceLaunch('reads')) heldSinceS = Math.min(heldSinceS, second);

    return {
      clockLostTime,
      setBack,
      held: second - heldSinceS > HELD_S,
      live: isInReach(failedAtS.sound) || isInReach(Math.max(failedAtS.notices, deniedAtS + REPEAT_S)),
    };
  };
}
