import type { GearKind } from '../../store/boatFile';

/** Both stacks hold the editors, so that adding what a plan lacks comes straight back to it. */
export type EditorRoutes = {
  /** With no id, a new one. */
  BoatEditor: { boatId?: string; thenOpen?: boolean };
  GearEditor: { boatId: string; kind: GearKind; id?: string };
};

export type BoatsRoutes = EditorRoutes & { BoatList: undefined; BoatDetail: { boatId: string } };
export type PlanRoutes = EditorRoutes & { Planner: undefined; RodeDrop: { boatId: string } };
