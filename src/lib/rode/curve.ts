/**
 * A stretch of hanging chain. `scaleM` is the horizontal pull over the chain's weight per metre, and both
 * ends are measured along the curve from where it would lie level.
 */
export interface Arc {
  scaleM: number;
  fromM: number;
  toM: number;
}

export function riseM({ scaleM, fromM, toM }: Arc): number {
  // Subtracting the two roots instead would lose every digit on a bar-tight chain.
  return ((toM - fromM) * (toM + fromM)) / (Math.hypot(scaleM, toM) + Math.hypot(scaleM, fromM));
}

export function runM({ scaleM, fromM, toM }: Arc): number {
  return scaleM * (Math.asinh(toM / scaleM) - Math.asinh(fromM / scaleM));
}

/** Of the slope at the chain's upper end, which weightless rope carries straight on. */
export function topSine({ scaleM, toM }: Arc): number {
  return toM / Math.hypot(scaleM, toM);
}

/** As many as a double has bits. */
const HALVINGS = 53;

/** Where a rising function meets its target between 0 and `most`. Halving cannot fail to converge. */
export function solveRising(rising: (x: number) => number, target: number, most: number): number {
  let low = 0;
  let high = most;
  for (let i = 0; i < HALVINGS; i++) {
    const middle = (low + high) / 2;
    if (rising(middle) < target) low = middle;
    else high = middle;
  }
  return high;
}
