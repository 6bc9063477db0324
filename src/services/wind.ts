import { conditionsSchema } from '../lib/plan/conditions';
import type { Clock } from './ports';
import { answerTo } from './runtime/answerTo';

export interface WindSource {
  /** The highest gust expected, in knots; null when there is no forecast. */
  highestGustKn: () => Promise<number | null>;
}

/** A gust in knots, or why there is none. */
export type Forecast = number | 'empty' | 'failed';

/** A source that refuses, never answers or talks nonsense has failed. */
export async function askForGust(source: WindSource, clock: Clock): Promise<Forecast> {
  try {
    const gustKn = await answerTo(clock, () => source.highestGustKn());
    return gustKn === null ? 'empty' : Math.ceil(conditionsSchema.shape.windKn.parse(gustKn));
  } catch {
    return 'failed';
  }
}
