import type { Position } from '../lib/geo/position';
import { t } from '.';
import { decimalMark } from './format';

function formatAngle(deg: number, digits: number, side: 'north' | 'south' | 'east' | 'west'): string {
  const thousandths = Math.round(Math.abs(deg) * 60_000);
  return t(`common.position.${side}`, {
    degrees: String(Math.floor(thousandths / 60_000)).padStart(digits, '0'),
    minutes: ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0').replace('.', decimalMark),
  });
}

/** Degrees and decimal minutes, as charts and plotters have them. */
export function formatPosition({ lat, lon }: Position): string {
  return `${formatAngle(lat, 2, lat < 0 ? 'south' : 'north')} ${formatAngle(lon, 3, lon < 0 ? 'west' : 'east')}`;
}
