export type BoatsRoutes = { BoatList: undefined };
export type PlanRoutes = { Planner: undefined };
