import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { pushAlertSchema } from '../../lib/crew/alerts';
import { TARGETS } from '../../lib/crew/share';
import type { Records } from '../runtime/records';
import type { Errand, Errands } from './errands';
import type { CrewPorts } from './ports';

/** An alert, or the sealed last event of a watch. Each carries its code, since it may outlive its share. */
const parcelSchema = z.discriminatedUnion('to', [
  z.object({ to: z.literal('gateway'), code: z.string(), alert: pushAlertSchema }),
  z.object({ to: z.enum(TARGETS), code: z.string(), envelope: z.string() }),
]);
type Parcel = z.infer<typeof parcelSchema>;

const OUTBOX = { name: 'crewOutbox', version: 1, schema: z.array(parcelSchema) };

export interface Queued {
  parcel: Parcel;
  failed: boolean;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** What must reach the crew, kept across restarts until it has been taken. */
export function createOutbox(records: Records, errands: Errands, ports: CrewPorts) {
  const queue = createStore<Queued[]>(() => []);
  const sending = new Map<Parcel, { errand: Errand; failed: boolean }>();

  function deliver(parcel: Parcel) {
    const call =
      parcel.to === 'gateway'
        ? ports.gateway?.send(parcel.code, parcel.alert)
        : ports[parcel.to]?.publish(parcel.code, parcel.envelope);
    return call ?? Promise.reject(new Error(`No ${parcel.to} was handed in.`));
  }

  function add(parcel: Parcel) {
    const errand = errands.open(
      () => deliver(parcel),
      (progress) => {
        if (progress === 'done') sending.delete(parcel);
        else sending.set(parcel, { errand, failed: progress === 'failed' });
        records.save(OUTBOX, [...sending.keys()]);
        queue.setState(
          Array.from(sending, ([each, { failed }]) => ({ parcel: each, failed })),
          true,
        );
      },
    );
    errand.run();
  }

  return {
    queue,
    add,
    restore: async () => (await records.load(OUTBOX))?.forEach(add),
    withdraw(isUnwanted: (parcel: Parcel) => boolean) {
      for (const [parcel, { errand }] of sending) if (isUnwanted(parcel)) errand.cancel();
    },
  };
}
