export function CrewScreen() {
  return null;
}
