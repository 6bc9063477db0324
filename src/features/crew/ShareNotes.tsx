export function ShareNotes() {
  return null;
}
