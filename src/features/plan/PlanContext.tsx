import { createContext, use, useMemo, type ReactNode } from 'react';

import { useBoatFile } from '../../hooks/useFleet';
import type { PlanResult } from '../../lib/plan/result';
import type { BoatFile } from '../../store/boatFile';
import { usePlan } from './usePlan';

export interface Planned {
  file: BoatFile;
  plan: PlanResult;
}

const PlanContext = createContext<Planned | null>(null);

function Planning({ file, children }: { file: BoatFile; children: ReactNode }) {
  const plan = usePlan(file);
  const planned = useMemo(() => ({ file, plan }), [file, plan]);
  return <PlanContext value={planned}>{children}</PlanContext>;
}

/** Plans once for all that show the result, so that a key press redraws those and not the page round them. */
export function PlanProvider({ boatId, children }: { boatId: string; children: ReactNode }) {
  const file = useBoatFile(boatId);
  return file && <Planning file={file}>{children}</Planning>;
}

export function usePlanned(): Planned {
  const planned = use(PlanContext);
  if (!planned) throw new Error('usePlanned needs a PlanProvider above it.');
  return planned;
}
