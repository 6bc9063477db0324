import type { ComponentType } from 'react';

import type { Size } from '../lib/plot/camera';
import type { Area, MapView } from '../lib/plot/mapView';

export interface Imagery {
  /** An address with {z}, {x} and {y} in it. */
  tiles: string;
  /** The closest tiles there are; the map enlarges them from there. */
  maxZoom: number;
  credit: string;
  /** Ask again after this long. */
  goodForMs: number;
}

export interface SatelliteLayerProps {
  view: MapView;
  size: Size;
  imagery: Imagery;
}

export interface Satellite {
  /** Rejects when the service is slow, unreachable or refuses. */
  imageryFor: (area: Area) => Promise<Imagery>;
  Layer: ComponentType<SatelliteLayerProps>;
}
