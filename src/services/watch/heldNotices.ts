import { t } from '../../i18n';
import { NO_GPS_MS, NO_GPS_SIREN_MS } from '../../lib/watch/limits';
import { isRinging, ringsAgainAt } from '../../lib/watch/status';
import type { Watch } from '../../lib/watch/watch';
import type { Notice } from '../ports';
import type { Runtime } from '../runtime';

const ROUND_MS = 30_000;
/** The first comes within 90 s, which leaves half a minute for delivery. The slow ones go on for an hour. */
const STOPPED_QUEUES = [
  { id: 'watch.stopped', roundMs: ROUND_MS, roundsAhead: 3 },
  { id: 'watch.stillStopped', roundMs: 600_000, roundsAhead: 2 },
];
const REPEATS = 6;
/** A siren that dies with the app is taken up within two of these. */
const RINGING_ROUND_MS = 10_000;
/** A living app acts on the deadline itself, and needs a moment to withdraw the notice. */
const GRACE_MS = 5_000;

function held(name: 'stopped' | 'cutOff' | 'noGps' | 'blind' | 'muteOver', tone: Notice['tone']) {
  const words = { title: t(`alarm.held.${name}.title`), body: t(`alarm.held.${name}.body`) };
  // No Mute button: these come when the app is not there to answer one.
  return (at: number) => ({ ...words, tone, at, mutable: false });
}

/** Notices left with the system, which delivers them if the app is killed or frozen before it can act. */
export function createHeldNotices({ noticeSlot }: Runtime): (watch: Watch | null) => void {
  const queues = STOPPED_QUEUES.map(({ id, ...timing }) => ({
    ...timing,
    slots: Array.from({ length: REPEATS }, (_, index) => noticeSlot(`${id}.${index}`)),
  }));
  const cutOff = noticeSlot('watch.cutOff');
  const noGps = noticeSlot('watch.noGps');
  const blind = noticeSlot('watch.blind');
  const muteOver = noticeSlot('watch.muteOver');
  const words = {
    stopped: held('stopped', 'siren'),
    cutOff: held('cutOff', 'siren'),
    noGps: held('noGps', 'chime'),
    blind: held('blind', 'siren'),
    muteOver: held('muteOver', 'siren'),
  };

  return (watch) => {
    if (!watch) {
      for (const slot of [...queues.flatMap(({ slots }) => slots), cutOff, noGps, blind, muteOver])
        slot(null);
      return;
    }
    const roundAt = (time: number, roundMs: number) => Math.floor((time - watch.armedAt) / roundMs);
    const endOfRoundAt = (time: number, roundMs = ROUND_MS) =>
      watch.armedAt + (roundAt(time, roundMs) + 1) * roundMs + GRACE_MS;

    // The repeats take turns: each round only the earliest moves, to the back of its queue.
    for (const { slots, roundMs, roundsAhead } of queues) {
      const first = roundAt(watch.awakeAt, roundMs) + roundsAhead;
      for (let round = first; round < first + REPEATS; round += 1) {
        slots[round % REPEATS]?.(watch.armedAt + round * roundMs, words.stopped);
      }
    }

    cutOff(isRinging(watch) ? endOfRoundAt(watch.awakeAt, RINGING_ROUND_MS) + GRACE_MS : null, words.cutOff);
    noGps(watch.gpsLost ? null : endOfRoundAt(watch.lastFixAt ?? watch.armedAt) + NO_GPS_MS, words.noGps);
    blind(watch.alarms.noGps ? null : endOfRoundAt(watch.silentFrom) + NO_GPS_SIREN_MS, words.blind);
    const againAt = ringsAgainAt(watch);
    muteOver(againAt === null ? null : againAt + GRACE_MS, words.muteOver);
  };
}
