export function BoatsStack() {
  return null;
}
