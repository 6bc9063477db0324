import type { Point } from '../../lib/geo/plane';

export function pathThrough(points: Point[]): string {
  return points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}

export function pathRound(points: Point[]): string {
  return points.length > 0 ? `${pathThrough(points)}Z` : '';
}
