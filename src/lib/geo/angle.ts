/** The same direction, from 0 up to 360. */
export function normalDeg(deg: number): number {
  return ((deg % 360) + 360) % 360;
}

/** The same direction, from −180 up to 180: the short way round. */
export function signedDeg(deg: number): number {
  return normalDeg(deg + 180) - 180;
}
