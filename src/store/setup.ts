import { z } from 'zod';

import { t } from '../i18n';
import { markSchema, sectorSchema, type Tackle } from '../lib/fence/berth';
import { BLANK_RODE, quickStartSchema } from '../lib/fence/quickStart';
import type { Runtime } from '../services/runtime';
import type { WatchRunner } from '../services/watch/runner';
import { createStored, type Stored } from './stored';

/** Long enough to set the anchor and tidy the foredeck. */
const REMIND_AFTER_MS = 10 * 60_000;

const schema = z.object({
  quickStart: quickStartSchema,
  /** Marked but not yet armed on. Stored, since an anchor cannot be seen to drop twice. */
  marks: z.array(markSchema),
  markedAt: z.number().nullable(),
  assumedSwingsM: z.array(z.number().nullable()),
  sector: sectorSchema.nullable(),
  tolerances: z.record(z.string(), z.number().min(0)),
});
export type Setup = z.infer<typeof schema>;

export const UNMARKED = { marks: [], markedAt: null, assumedSwingsM: [] } satisfies Partial<Setup>;

const BLANK: Setup = {
  ...UNMARKED,
  sector: null,
  tolerances: {},
  quickStart: {
    boatId: null,
    mode: 'regular',
    storm: false,
    loaM: null,
    depthM: null,
    pennantM: null,
    rodes: [BLANK_RODE, BLANK_RODE],
  },
};

/** Tolerance is remembered for the boat and the way of lying. */
function toleranceKey({ boat, mode }: Tackle): string {
  return `${mode}/${boat?.id ?? ''}`;
}

export function toleranceFor(tolerances: Setup['tolerances'], tackle: Tackle): number {
  return tolerances[toleranceKey(tackle)] ?? 0;
}

export function rememberTolerance(setup: Stored<Setup>, tackle: Tackle, toleranceM: number): void {
  setup.setState(({ tolerances }) => ({ tolerances: { ...tolerances, [toleranceKey(tackle)]: toleranceM } }));
}

/** What the skipper has entered on the way to arming, and the reminder if they never get there. */
export function createSetup({ records, phone, noticeSlot }: Runtime, watch: WatchRunner): Stored<Setup> {
  const setup = createStored(records, { name: 'setup', version: 1, schema }, BLANK);
  const reminder = noticeSlot('watch.notArmed');

  setup.subscribe(({ markedAt }, before) => {
    if (markedAt === before.markedAt) return;
    const at = (markedAt ?? -Infinity) + REMIND_AFTER_MS;
    const words = { title: t('alarm.notArmed.title'), body: t('alarm.notArmed.body') };
    reminder(at > phone.clock.now() ? at : null, () => ({ ...words, tone: 'chime', at, mutable: false }));
  });

  const ready = Promise.all([setup.ready, watch.ready]).then(() => {
    watch.onArmed(() => setup.setState({ ...UNMARKED, sector: null }));
    watch.view.subscribe(({ berth }, before) => {
      if (berth && berth !== before.berth) rememberTolerance(setup, berth, berth.toleranceM);
    });
  });
  return { ...setup, ready };
}
