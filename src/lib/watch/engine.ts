import type { Berth } from '../fence/berth';
import { fenceOf, isInSector } from '../fence/fence';
import { trespassOf } from '../fence/objections';
import { closeSettledDrag, muteRinging, settleAlarms, takeBattery } from './alarms';
import { isVague, verdictOn, type Fix } from './fix';
import { GAP_MS } from './limits';
import type { Edit } from './log';
import { beginTurn, report, type Turn } from './turn';
import type { Battery, Watch } from './watch';

export type WatchEvent =
  | { type: 'fix'; fix: Fix }
  | { type: 'tick' }
  | { type: 'mute' }
  | { type: 'battery'; battery: Battery }
  | { type: 'edit'; edit: Edit; berth: Berth }
  | { type: 'relaunch' };

export type Outcome = Pick<Turn, 'watch' | 'entries'>;

function takeSide(turn: Turn, beyond: boolean): void {
  const { watch, now } = turn;
  // A locked phone may have run no tick while she lay inside.
  closeSettledDrag(turn);
  if (beyond !== watch.beyond) watch.sideSince = now;
  watch.beyond = beyond;
}

function takeFix(turn: Turn, fix: Fix): void {
  const { watch, now } = turn;
  if (isVague(fix)) watch.vagueM = fix.accuracyM;
  else Object.assign(watch, { vagueM: null, lastFixAt: now, silentFrom: now });

  const fence = fenceOf(watch.berth);
  const verdict = verdictOn(fence, fix);
  if (verdict === 'vague') return;
  watch.fix = fix;
  takeSide(turn, verdict !== 'inside');

  if (verdict === 'outside') {
    watch.outsideCount += 1;
    if (watch.outsideCount === 1) report(turn, 'chime', 'drag');
    return;
  }
  if (verdict === 'inside') watch.outsideCount = 0;
  watch.inSector = isInSector(fence, fix);
}

/** An edit can cast doubt at once, but only a fix clears the boat or counts against her. */
function takeEdit(turn: Turn, edit: Edit, berth: Berth): void {
  const { watch } = turn;
  watch.berth = berth;
  if (!berth.sector) watch.inSector = false;
  if (watch.fix && trespassOf(berth, watch.fix)?.kind === 'outside') takeSide(turn, true);
  turn.entries.push({ at: turn.now, kind: 'edited', edit, fenceM: fenceOf(berth).circles[0].radiusM });
}

function takeRelaunch({ watch, now }: Turn, clockWentBack: boolean): void {
  watch.silentFrom = now;
  // The no-GPS chime may have died with the app, so it is due again.
  watch.gpsLost = false;
  if (!clockWentBack) return;
  // Nothing tells how long the app was dead, so no fix is fresh and no mute has time left.
  watch.lastFixAt = null;
  for (const alarm of Object.values(watch.alarms)) alarm.mutedUntil &&= now;
}

/** A new watch. It reads NO GPS until it is handed its first fix. */
export function arm(id: string, berth: Berth, now: number): Outcome {
  return {
    watch: {
      id,
      berth,
      armedAt: now,
      awakeAt: now,
      fix: null,
      lastFixAt: null,
      vagueM: null,
      silentFrom: now,
      gpsLost: false,
      outsideCount: 0,
      beyond: false,
      sideSince: now,
      inSector: false,
      battery: null,
      batteryWarnings: 0,
      alarms: {},
    },
    entries: [{ at: now, kind: 'armed', fenceM: fenceOf(berth).circles[0].radiusM }],
  };
}

/** The whole engine: a pure function of the watch, one event and the time. */
export function step(watch: Watch, event: WatchEvent, now: number): Outcome {
  const turn = beginTurn(watch, now);
  const asleepMs = Math.max(0, now - watch.awakeAt);
  if (event.type === 'relaunch' || asleepMs >= GAP_MS) {
    turn.entries.push({ at: now, kind: 'gap', forMs: asleepMs });
  }

  if (event.type === 'fix') takeFix(turn, event.fix);
  else if (event.type === 'mute') muteRinging(turn);
  else if (event.type === 'battery') takeBattery(turn, event.battery);
  else if (event.type === 'edit') takeEdit(turn, event.edit, event.berth);
  else if (event.type === 'relaunch') takeRelaunch(turn, now < watch.awakeAt);

  settleAlarms(turn);
  return turn;
}
