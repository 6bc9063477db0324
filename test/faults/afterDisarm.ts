import { RETRY_S } from './ways';

/** After Disarm nothing sounds, unless the system refused the very call that would have prevented it. */
export function createDisarmJudge(world) {
  const { failedAtS } = world.services;
  let stopRefusedAtS = -Infinity;

  return ({ system, speaker, notices }) => {
    const { second, disarmedAtS, launchedAtS } = world;
    stopRefusedAtS = Math.max(stopRefusedAtS, failedAtS.sound);
    const stopping = second - stopRefusedAtS < RETRY_S;
    // With no watch there is no pulse, so a locked phone cannot ask again.
    if (stopping && system.locked) stopRefusedAtS = Math.max(stopRefusedAtS, second);

    const refused = (service) => failedAtS[service] >= disarmedAtS;
    // A relaunch that cannot learn of the Disarm from the store must take the watch to be armed.
    if (launchedAtS >= disarmedAtS && (refused('writes') || refused('reads'))) return null;
    if (notices.length > 0 && !refused('notices')) return `"${notices[0].title}" came after Disarm`;
    return speaker && !stopping ? 'the speaker sounded after Disarm' : null;
  };
}
