import { createDisarmJudge } from './afterDisarm';
import { createSenses } from './senses';
import { createWays } from './ways';

const PROMISED_S = 120;
const MUTE_S = 300;
/** Three fixes at the watch's pace, then at worst one gap between siren notices. */
const SEEN_OUTSIDE_S = 50;
const BLIND_S = 300 + 40;

/** Judges each second, and returns the promise that it breaks, or null. `tally` counts what was put to the test. */
export function createOracle(world, tally) {
  const sense = createSenses(world);
  const reach = createWays(world);
  const judgeDisarmed = createDisarmJudge(world);
  const lastS = { watched: 0, inside: 0, unseen: 0, told: -1, loud: -1, lostTime: 0, muted: -1 };
  let muteEndsS = -1;

  return () => {
    const { second } = world;
    const sensed = sense();
    const afterDisarm = judgeDisarmed(sensed);
    if (second === world.disarmedAtS) tally.disarmed += 1;
    if (second >= world.disarmedAtS) return afterDisarm;

    const ways = reach(sensed);
    if (world.mutedAtS === second) muteEndsS = second + MUTE_S;
    if ((ways.clockLostTime || ways.setBack) && second <= muteEndsS) muteEndsS += 1;
    if (ways.clockLostTime && world.mutedAtS >= 0) muteEndsS = Math.max(muteEndsS, second + MUTE_S);
    const now = {
      watched: sensed.watched,
      told: sensed.told,
      loud: sensed.loud,
      inside: !world.outside,
      unseen: !world.outside || !sensed.handedFix || sensed.system.facts.location !== 'precise',
      lostTime: ways.clockLostTime,
      muted: second <= muteEndsS,
    };
    for (const key in now) if (now[key]) lastS[key] = second;

    const saidBlind = lastS.told > lastS.watched;
    const hushedS = Math.max(lastS.loud, lastS.muted);
    const blindS = Math.max(lastS.watched, world.launchedAtS);
    const onWatch = world.runner.view.getState().watch !== null;
    // Each: its name, when the trouble began, the time allowed, whether it was met, and whether held notices serve.
    const promises = [
      ['unwatched', lastS.watched, PROMISED_S, saidBlind || now.muted, true],
      [
        'outside',
        lastS.inside,
        PROMISED_S,
        saidBlind || Math.max(lastS.told, lastS.muted) > lastS.inside,
        true,
      ],
      ['seenOutside', lastS.unseen, SEEN_OUTSIDE_S, second - hushedS <= SEEN_OUTSIDE_S, false],
      ['blind', blindS, BLIND_S, hushedS >= blindS || !onWatch, false],
    ];
    for (const [name, sinceS, limitS, met, heldServes] of promises) {
      const overS = second - Math.max(sinceS, lastS.lostTime) - limitS;
      if (overS <= 0) continue;
      const possible = ways.live || (heldServes && ways.held);
      if (overS === 1) tally[met ? name : 'excused'] += 1;
      if (!met && possible) return `${name} since ${sinceS} s, in silence`;
    }
    return second === world.endS && onWatch && second - lastS.watched > 5 ? 'it never recovered' : null;
  };
}
