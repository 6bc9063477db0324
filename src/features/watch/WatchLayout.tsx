import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFrame } from '../../hooks/useFrame';
import { space } from '../../theme/tokens';
import { PageFoot, pageStyles, Scroller } from '../../ui/Page';
import { Split } from '../../ui/Split';

interface Props {
  banner: ReactNode;
  /** It takes all the room that the rest leaves: beside them on a wide screen, above them otherwise. */
  plot: ReactNode;
  /** Must be seen without scrolling, even at the plot's expense. */
  urgent?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function WatchLayout({ banner, plot, urgent, footer, children }: Props) {
  const { wide } = useFrame();
  return (
    <Split aside={wide && plot}>
      {banner}
      <Scroller>
        {urgent}
        {!wide && plot}
        <View style={[pageStyles.column, styles.controls]}>{children}</View>
      </Scroller>
      <PageFoot>{footer}</PageFoot>
    </Split>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.sm, paddingTop: space.sm } });
