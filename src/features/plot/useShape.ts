import { useMemo } from 'react';

import type { Fence } from '../../lib/fence/fence';
import { toPlane, type Point } from '../../lib/geo/plane';
import { outlineOf } from '../../lib/plot/outline';

/** A fence laid flat, in metres from its first mark. */
export interface Shape {
  edge: Point[];
  swing: Point[];
  marks: Point[];
}

export function useShape(fence: Fence): Shape {
  return useMemo(
    () => ({
      edge: outlineOf(fence, 'radiusM'),
      swing: fence.type === 'ring' ? [] : outlineOf(fence, 'swingM'),
      marks: fence.circles.map(({ centre }) => toPlane(fence.circles[0].centre, centre)),
    }),
    [fence],
  );
}
