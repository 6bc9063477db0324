import { G, Path } from 'react-native-svg';

import type { RodePart } from '../../lib/boat/sizes';
import { usePalette } from '../../theme/context';

/** Chain is drawn in links and rope as a plain line, so they differ in night view too. */
export function RodeLine({ part, d }: { part: RodePart; d: string }) {
  const { text, warn } = usePalette();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" stroke={part === 'chain' ? text : warn}>
      <Path d={d} strokeWidth={part === 'chain' ? 1.2 : 2.2} />
      {part === 'chain' && <Path d={d} strokeWidth={3.8} strokeDasharray="2 5.5" />}
    </G>
  );
}
