import { fenceOf, trimmed } from '../../src/lib/fence/fence';
import { bearingDeg, distanceM, travel } from '../../src/lib/geo/position';
import { statusOf, type Status } from '../../src/lib/watch/status';
import { createHandset } from '../sim/handset';
import { launchWatch, settle } from '../sim/launchWatch';
import { memoryStorage } from '../sim/memoryStorage';
import { berthOf, type Case } from './cases';
import { fixOf, type TrackRow } from './trackFile';

const ARMED_AT = Date.UTC(2027, 0, 1, 20);
const LONGEST_S = 31 * 86_400;

export interface Replayed {
  name: string;
  fenceM: number;
  events: { t: number; status: Status; siren: boolean; chime: boolean }[];
}

/** Plays a track through the real runner. The siren and the chime are read off the simulated speaker. */
export async function replay(testCase: Case, rows: TrackRow[]): Promise<Replayed> {
  const handset = createHandset(memoryStorage(), ARMED_AT);
  let runner = launchWatch(handset.launch());
  await runner.ready;

  function armed() {
    const { watch } = runner.view.getState();
    if (!watch) throw new Error('The watch did not come back.');
    return watch;
  }
  const fenceM = () => fenceOf(armed().berth).circles[0].radiusM;

  // Armed with a fix age of 0: she lies between her marks, and the track's own first fix is still to come.
  const berth = berthOf(testCase);
  const [first, second = first] = berth.marks;
  const between = travel(first, bearingDeg(first, second), distanceM(first, second) / 2);
  runner.arm(berth);
  runner.take({ ...between, accuracyM: 5, headingDeg: null, at: ARMED_AT });

  const events: Replayed['events'] = [];
  const look = () => {
    const { siren, chimes } = handset.system.getState();
    return { status: statusOf(armed(), handset.now()), siren, chimes };
  };
  let before = look();

  async function happen(t: number, what: () => void) {
    handset.setNow(ARMED_AT + Math.round(t * 1000));
    what();
    await settle();
    const { status, siren, chimes } = look();
    const chime = chimes > before.chimes;
    if (chime || status !== before.status || siren !== before.siren) events.push({ t, status, siren, chime });
    before = { status, siren, chimes };
  }

  function act(action: Case['actions'][number]) {
    if (action.do === 'fence') runner.edit('fence', trimmed(armed().berth, action.m - fenceM()));
    else if (action.do === 'mute') runner.mute();
    else runner = launchWatch(handset.launch());
  }

  let arrivesS = 0;
  const agenda = [
    ...rows.map((row) => {
      if (row.stampS > arrivesS) arrivesS = row.stampS;
      return { t: arrivesS, what: () => handset.deliver([fixOf(row, ARMED_AT)]) };
    }),
    ...testCase.actions.map((action) => ({ t: action.t, what: () => act(action) })),
  ].sort((a, b) => a.t - b.t);

  const endS = Math.max(testCase.endS, agenda.at(-1)?.t ?? 0);
  if (rows.length === 0 && endS === 0) throw new Error('The track has no rows.');
  if (endS > LONGEST_S)
    throw new Error(`It runs to ${endS} s. Times are seconds from arming, up to 31 days.`);
  let tickS = 1;
  for (const { t, what } of agenda) {
    for (; tickS < t; tickS += 1) await happen(tickS, () => handset.tick());
    await happen(t, what);
  }
  for (; tickS <= endS; tickS += 1) await happen(tickS, () => handset.tick());

  return { name: testCase.name, fenceM: Math.round(fenceM() * 1000) / 1000, events };
}
