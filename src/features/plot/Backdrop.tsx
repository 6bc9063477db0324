import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useIsSeen } from '../../hooks/useIsSeen';
import { t } from '../../i18n';
import type { Position } from '../../lib/geo/position';
import type { Camera } from '../../lib/plot/camera';
import { areaOf, mapViewOf, type Area, type MapView } from '../../lib/plot/mapView';
import type { Imagery, Satellite } from '../../services/satellite';
import { usePalette } from '../../theme/context';
import { space, touch } from '../../theme/tokens';
import { Text } from '../../ui/Text';

const RETRY_MS = 60_000;

function useImagery({ imageryFor }: Satellite, { north, south, east, west, zoom }: Area): Imagery | null {
  const [imagery, setImagery] = useState<Imagery | null>(null);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let wanted = true;
    async function ask() {
      const answer = await imageryFor({ north, south, east, west, zoom }).catch(() => null);
      if (!wanted) return;
      setImagery(answer);
      timer = setTimeout(() => void ask(), answer?.goodForMs ?? RETRY_MS);
    }
    void ask();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [imageryFor, north, south, east, west, zoom]);
  return imagery;
}

function Picture({ satellite, view, camera }: { satellite: Satellite; view: MapView; camera: Camera }) {
  const { water } = usePalette();
  const imagery = useImagery(satellite, areaOf(view, camera));
  if (!imagery) return null;
  return (
    <View testID="satellite" style={[StyleSheet.absoluteFill, styles.picture]}>
      <View aria-hidden style={styles.dimmed}>
        <satellite.Layer
          view={view}
          size={{ width: camera.width, height: camera.height }}
          imagery={imagery}
        />
      </View>
      <View style={styles.corner}>
        <Text
          kind="caption"
          colour="text"
          allowFontScaling={false}
          style={[styles.credit, { backgroundColor: water }]}
        >
          {t('plot.credit', { credit: imagery.credit })}
        </Text>
      </View>
    </View>
  );
}

/** Satellite imagery under the plot. It asks for nothing while out of sight, and any failure leaves it blank. */
export function Backdrop({ camera, origin }: { camera: Camera; origin: Position }) {
  const { satellite } = useApp().services;
  const seen = useIsSeen();
  const view = mapViewOf(camera, origin);
  return seen && satellite && view && <Picture satellite={satellite} view={view} camera={camera} />;
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  // White sand must not swallow the fence and the track.
  dimmed: { opacity: 0.62 },
  corner: {
    position: 'absolute',
    left: space.md,
    right: touch.least + space.xl,
    bottom: 28,
    alignItems: 'flex-start',
  },
  credit: { fontSize: 11, lineHeight: 15, paddingHorizontal: space.xs, borderRadius: space.xs },
});
