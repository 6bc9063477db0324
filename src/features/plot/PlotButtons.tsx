import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useApp, useSettings } from '../../hooks/useApp';
import { t } from '../../i18n';
import { usePalette } from '../../theme/context';
import { space } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';

/** For one hand, which cannot pinch. */
const CLOSE_ZOOM = 3;
const LETTER_N = 'M-4 5.5V-5.5L4 5.5V-5.5';
const POINTER = 'M-4 -10L0 -16L4 -10Z';

interface Props {
  upDeg: number;
  zoom: number;
  onZoom: (zoom: number) => void;
  extra: ReactNode;
}

export const PlotButtons = memo(function PlotButtons({ upDeg, zoom, onZoom, extra }: Props) {
  const { settings } = useApp();
  const { headsUp, night } = useSettings((all) => ({ headsUp: all.headsUp, night: all.night }));
  const ink = usePalette()[headsUp ? 'onFill' : 'text'];
  const needle = (
    <Svg width={32} height={32} viewBox="-16 -16 32 32">
      <Path
        d={LETTER_N}
        fill="none"
        stroke={ink}
        strokeWidth={2.2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path d={POINTER} transform={`rotate(${-upDeg})`} fill={ink} />
    </Svg>
  );

  return (
    <View style={styles.column}>
      <IconButton
        icon={needle}
        lit={headsUp}
        label={t(headsUp ? 'plot.toNorthUp' : 'plot.toHeadsUp')}
        onPress={() => settings.setState({ headsUp: !headsUp })}
      />
      <IconButton
        icon={zoom === 1 ? 'magnify-plus-outline' : 'fit-to-screen-outline'}
        lit={zoom !== 1}
        label={t(zoom === 1 ? 'plot.zoomIn' : 'plot.fit')}
        onPress={() => onZoom(zoom === 1 ? CLOSE_ZOOM : 1)}
      />
      <View style={styles.last}>
        {extra}
        <IconButton
          icon={night ? 'white-balance-sunny' : 'weather-night'}
          label={t(night ? 'plot.toDay' : 'plot.toNight')}
          onPress={() => settings.setState({ night: !night })}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    right: space.md,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  last: { marginTop: 'auto', gap: space.xs },
});
