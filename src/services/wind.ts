export interface WindSource {
  /** The highest gust expected, in knots; null when there is no forecast. */
  highestGustKn: () => Promise<number | null>;
}
