import type { Trial } from '../trial/trial';

export function PlanningCard(_props: { trial: Trial }) {
  return null;
}
