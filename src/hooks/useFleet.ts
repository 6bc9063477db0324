import { useMemo } from 'react';

import type { Boat } from '../lib/boat/boat';
import type { RodeScale } from '../lib/rode/lengths';
import type { BoatFile } from '../store/boatFile';
import { useApp, useUnit } from './useApp';
import { useLive } from './useLive';

const collator = new Intl.Collator(undefined, { numeric: true });

/** Every saved boat, by name. */
export function useBoats(): Boat[] {
  const boats = useLive(useApp().fleet.files, (files) => Object.values(files).map((file) => file.boat));
  return useMemo(() => [...boats].sort((a, b) => collator.compare(a.name, b.name)), [boats]);
}

export function useBoatFile(boatId: string | null | undefined): BoatFile | undefined {
  return useLive(useApp().fleet.files, (files) => files[boatId ?? '']);
}

/** The boat that Plan is for: the one last picked, or any other once she is deleted. */
export function usePlannedBoat(): Boat | undefined {
  const { files, planning } = useApp().fleet;
  const boatId = useLive(planning, (state) => state.boatId);
  return useLive(files, (all) => (all[boatId ?? ''] ?? Object.values(all)[0])?.boat);
}

/** How a boat counts her rode. With no saved boat it is the unit in Settings. */
export function useRodeScale(boatId: string | null | undefined): RodeScale {
  const lengthUnit = useUnit();
  const { unit = lengthUnit, marks } = useLive(useApp().fleet.files, ({ [boatId ?? '']: file }) => ({
    unit: file?.boat.unit,
    marks: file?.marks,
  }));
  return useMemo(() => ({ unit, marks: marks ?? [], lengthUnit }), [unit, marks, lengthUnit]);
}
