import { StyleSheet, View } from 'react-native';

import { useApp, useSettings } from '../../hooks/useApp';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

/** For one hand, which cannot pinch. */
const CLOSE_ZOOM = 3;

interface Props {
  upDeg: number;
  zoom: number;
  onZoom: (zoom: number) => void;
}

export function PlotButtons({ upDeg, zoom, onZoom }: Props) {
  const { settings } = useApp();
  const { headsUp, night } = useSettings((all) => ({ headsUp: all.headsUp, night: all.night }));
  const ink = headsUp ? 'onFill' : 'text';
  const needle = (
    <View aria-hidden style={[styles.needle, { transform: [{ rotate: `${-upDeg}deg` }] }]}>
      <Icon name="triangle" size={9} colour={ink} />
      <Text kind="strong" colour={ink} allowFontScaling={false}>
        {t('plot.north')}
      </Text>
    </View>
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
        <IconButton
          icon={night ? 'white-balance-sunny' : 'weather-night'}
          label={t(night ? 'plot.toDay' : 'plot.toNight')}
          onPress={() => settings.setState({ night: !night })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    right: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  last: { marginTop: 'auto' },
  needle: { alignItems: 'center' },
});
