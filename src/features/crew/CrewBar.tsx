export function CrewBar() {
  return null;
}
