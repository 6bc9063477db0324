import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { boatSchema, idSchema, type Boat } from '../lib/boat/boat';
import { staleForMs, type Entries } from '../lib/plan/entries';
import type { Plan } from '../lib/plan/record';
import type { Pairing } from '../lib/plan/rig';
import type { Runtime } from '../services/runtime';
import type { WatchRunner, WatchView } from '../services/watch/runner';
import {
  boatFileSchema,
  newFile,
  withGear,
  withoutGear,
  type BoatFile,
  type Gear,
  type GearKind,
} from './boatFile';
import { createStored } from './stored';

const BOAT = { name: 'boat', version: 1, schema: boatFileSchema };
const PLANNING = { name: 'planning', version: 1, schema: z.object({ boatId: idSchema.nullable() }) };

/** A boat's file is rewritten at every key press on Plan, so it must not grow season after season. */
const PLANS_KEPT = 20;

const NOTHING_DOWN = { chosen: [], paidOutM: {} } satisfies Partial<BoatFile>;

/** The saved boats, with their gear and plans. */
export interface Fleet {
  /** By boat id. */
  files: StoreApi<Record<string, BoatFile>>;
  /** The boat that Plan is for. */
  planning: StoreApi<{ boatId: string | null }>;
  ready: Promise<void>;
  saveBoat: (boat: Boat) => void;
  saveGear: <Kind extends GearKind>(kind: Kind, item: Gear<Kind>) => void;
  /** Both removals refuse, with false, whatever the armed watch is using. */
  removeBoat: (boatId: string) => boolean;
  removeGear: (item: Gear) => boolean;
  enter: (boatId: string, changes: Partial<Entries>) => void;
  choose: (boatId: string, chosen: Pairing[]) => void;
  /** Undefined goes back to the planned pay-out. */
  report: (boatId: string, rodeId: string, paidOutM: number | null | undefined) => void;
  keepPlan: (plan: Plan) => void;
}

/** Whether the armed watch is using this boat, anchor or rode. */
export function isInUse({ watch }: WatchView, id: string): boolean {
  return watch !== null && (watch.berth.boat?.id === id || watch.berth.gearIds.includes(id));
}

export function createFleet({ records, phone }: Runtime, watch: WatchRunner): Fleet {
  const files = createStore<Record<string, BoatFile>>(() => ({}));
  const planning = createStored(records, PLANNING, { boatId: null });

  function keep(file: BoatFile) {
    records.save(BOAT, file, file.boat.id);
    files.setState({ [file.boat.id]: file });
  }

  function change(boatId: string, changesTo: (file: BoatFile) => Partial<BoatFile>) {
    const file = files.getState()[boatId];
    if (file) keep({ ...file, ...changesTo(file) });
  }

  const ready = Promise.all([records.loadAll(BOAT), planning.ready, watch.ready]).then(([saved]) => {
    files.setState(Object.fromEntries(saved.map((file) => [file.boat.id, file])));
  });
  // The watch holds the pay-out now, and the next anchorage starts from its own plan.
  watch.onArmed(({ boat }) => {
    if (boat) change(boat.id, () => NOTHING_DOWN);
  });

  return {
    files,
    planning,
    ready,
    saveBoat(boat) {
      const file = files.getState()[boat.id];
      keep({ ...(file ?? newFile(boat)), boat: boatSchema.parse(boat) });
      if (!file) planning.setState({ boatId: boat.id });
    },
    saveGear: (kind, item) => change(item.boatId, (file) => withGear(file, kind, item)),
    removeBoat(boatId) {
      if (isInUse(watch.view.getState(), boatId)) return false;
      records.remove(BOAT, boatId);
      files.setState(({ [boatId]: _gone, ...others }) => others, true);
      return true;
    },
    removeGear({ id, boatId }) {
      if (isInUse(watch.view.getState(), id)) return false;
      change(boatId, (file) => withoutGear(file, id));
      return true;
    },
    enter(boatId, changes) {
      const now = phone.clock.now();
      change(boatId, ({ entries, enteredAt }) => ({
        ...(staleForMs(enteredAt, now) !== null && NOTHING_DOWN),
        entries: { ...entries, ...changes },
        enteredAt: now,
      }));
    },
    choose: (boatId, chosen) => change(boatId, () => ({ chosen })),
    report: (boatId, rodeId, lengthM) =>
      change(boatId, ({ paidOutM: { [rodeId]: _last, ...others } }) => ({
        paidOutM: lengthM === undefined ? others : { ...others, [rodeId]: lengthM },
      })),
    keepPlan: (plan) => change(plan.boatId, ({ plans }) => ({ plans: [...plans, plan].slice(-PLANS_KEPT) })),
  };
}
