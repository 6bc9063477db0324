/** Moves a noted time back by as much as the clock has been set back since `awakeAt`, if at all. */
export function setBackSince(awakeAt: number, now: number) {
  const shiftMs = Math.min(0, now - awakeAt);
  return <Time extends number | null>(time: Time) => (time === null ? null : time + shiftMs) as Time;
}
