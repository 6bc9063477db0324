import { t } from '../../i18n';
import { NO_GPS_MS, NO_GPS_SIREN_MS } from '../../lib/watch/limits';
import { ringsAgainAt } from '../../lib/watch/status';
import type { Watch } from '../../lib/watch/watch';
import type { Notice } from '../ports';
import type { Runtime } from '../runtime';

const ROUND_MS = 30_000;
/** 90 s ahead, which leaves half a minute of the promised two for delivery. */
const STOPPED_ROUNDS_AHEAD = 3;
const STOPPED_REPEATS = 6;
/** A living app acts on the deadline itself, and needs a moment to withdraw the notice. */
const GRACE_MS = 5_000;

function held(name: 'stopped' | 'noGps' | 'blind' | 'muteOver', tone: Notice['tone']) {
  const words = { title: t(`alarm.held.${name}.title`), body: t(`alarm.held.${name}.body`) };
  // No Mute button: these come when the app is not there to answer one.
  return (at: number) => ({ ...words, tone, at, mutable: false });
}

/** Notices left with the system, which delivers them if the app is killed or frozen before it can act. */
export function createHeldNotices({ noticeSlot }: Runtime): (watch: Watch | null) => void {
  const stopped = Array.from({ length: STOPPED_REPEATS }, (_, index) => noticeSlot(`watch.stopped.${index}`));
  const noGps = noticeSlot('watch.noGps');
  const blind = noticeSlot('watch.blind');
  const muteOver = noticeSlot('watch.muteOver');
  const words = {
    stopped: held('stopped', 'siren'),
    noGps: held('noGps', 'chime'),
    blind: held('blind', 'siren'),
    muteOver: held('muteOver', 'siren'),
  };

  return (watch) => {
    if (!watch) {
      for (const slot of [...stopped, noGps, blind, muteOver]) slot(null);
      return;
    }
    const roundAt = (time: number) => Math.floor((time - watch.armedAt) / ROUND_MS);
    const startOf = (round: number) => watch.armedAt + round * ROUND_MS;
    const endOfRoundAt = (time: number) => startOf(roundAt(time) + 1) + GRACE_MS;

    // The repeats take turns: each round only the earliest moves, to the back of the queue.
    const first = roundAt(watch.awakeAt) + STOPPED_ROUNDS_AHEAD;
    for (let round = first; round < first + STOPPED_REPEATS; round += 1) {
      stopped[round % STOPPED_REPEATS]?.(startOf(round), words.stopped);
    }

    noGps(watch.gpsLost ? null : endOfRoundAt(watch.lastFixAt ?? watch.armedAt) + NO_GPS_MS, words.noGps);
    blind(watch.alarms.noGps ? null : endOfRoundAt(watch.silentFrom) + NO_GPS_SIREN_MS, words.blind);
    const againAt = ringsAgainAt(watch);
    muteOver(againAt === null ? null : againAt + GRACE_MS, words.muteOver);
  };
}
