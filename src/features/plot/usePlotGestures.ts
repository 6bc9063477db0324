import { useRef } from 'react';
import { useCompetingGestures, usePanGesture, usePinchGesture } from 'react-native-gesture-handler';

import type { Sector } from '../../lib/fence/berth';
import { normalDeg, signedDeg } from '../../lib/geo/angle';
import { directionDeg, type Point } from '../../lib/geo/plane';
import { unproject, type Camera } from '../../lib/plot/camera';

interface Handlers {
  camera: Camera;
  sector: Sector | null;
  onSector?: (sector: Sector) => void;
  onPinch: (factor: number) => void;
}

/** Two fingers zoom; or, while the sector is edited, one drags its nearer edge or sweeps out a new one. */
export function usePlotGestures({ camera, sector, onSector, onPinch }: Handlers) {
  const drag = useRef<{ startDeg: number; edge: keyof Sector | null }>({ startDeg: 0, edge: null });
  const bearingAt = (touch: Point) => normalDeg(Math.round(directionDeg(unproject(camera, touch))));

  const pinch = usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => onPinch(scaleChange) });
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    minDistance: 2,
    onBegin(touch) {
      const startDeg = bearingAt(touch);
      const offDeg = (deg: number) => Math.abs(signedDeg(deg - startDeg));
      drag.current = {
        startDeg,
        edge: sector && (offDeg(sector.fromDeg) < offDeg(sector.toDeg) ? 'fromDeg' : 'toDeg'),
      };
    },
    onUpdate(touch) {
      const { startDeg, edge } = drag.current;
      const deg = bearingAt(touch);
      if (sector && edge) onSector?.({ ...sector, [edge]: deg });
      else if (signedDeg(deg - startDeg) >= 0) onSector?.({ fromDeg: startDeg, toDeg: deg });
      else onSector?.({ fromDeg: deg, toDeg: startDeg });
    },
  });
  return useCompetingGestures(onSector ? pan : pinch);
}
