export function PlanStack() {
  return null;
}
