import type { NavigatorScreenParams } from '@react-navigation/native';

import type { BoatsRoutes, PlanRoutes } from './planning';

export type TabRoutes = {
  Boats: NavigatorScreenParams<BoatsRoutes> | undefined;
  Plan: NavigatorScreenParams<PlanRoutes> | undefined;
  Watch: undefined;
  Crew: undefined;
  Settings: undefined;
};
