import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useSettings, useUnit } from '../../hooks/useApp';
import { useCompass } from '../../hooks/useCompass';
import { t } from '../../i18n';
import { formatBearing, formatDistance } from '../../i18n/format';
import type { Mark, Sector } from '../../lib/fence/berth';
import { seaRoomM, type Fence } from '../../lib/fence/fence';
import { directionDeg, toPlane, type Point } from '../../lib/geo/plane';
import { cameraOn, projector, ZOOM, type Size } from '../../lib/plot/camera';
import type { Track } from '../../lib/track/track';
import { clamp } from '../../lib/units/range';
import { PaletteContext, usePalette } from '../../theme/context';
import { PALETTES, type Colour } from '../../theme/palettes';
import { Backdrop } from './Backdrop';
import { BoatLayer } from './BoatLayer';
import { FenceLayer } from './FenceLayer';
import { PlotButtons } from './PlotButtons';
import { PlotLabels } from './PlotLabels';
import { TrackLayer } from './TrackLayer';
import { usePlotGestures } from './usePlotGestures';
import { useShape } from './useShape';

const CLEAR = { top: 20, right: 20, bottom: 28, left: 20 };

interface Scene {
  fence: Fence;
  loaM: number;
  /** The fence that this one would replace, drawn faintly. */
  ghost?: Fence;
  boat: Mark | null;
  /** Her position is old news, so she is drawn hollow. */
  stale?: boolean;
  track?: Track;
  /** The fence's. */
  colour: Colour;
  /** Adds the orientation, zoom and night buttons. Without them it is always north-up. */
  buttons?: boolean;
  extraButton?: ReactNode;
  /** Lets a finger drag the sector. */
  onSector?: (sector: Sector) => void;
}

/** A boat at anchor points at it, whichever way the phone lies. Between two, at the one that holds her. */
function bowDegAt(boat: Point, marks: Point[]): number {
  const towards = marks.map(({ x, y }) => ({ x: x - boat.x, y: y - boat.y }));
  return directionDeg(towards.reduce((a, b) => (Math.hypot(a.x, a.y) >= Math.hypot(b.x, b.y) ? a : b)));
}

function Chart({
  size,
  pictured,
  fence,
  ghost,
  loaM,
  boat,
  stale = false,
  track,
  colour,
  buttons = false,
  extraButton,
  onSector,
}: Scene & { size: Size; pictured: boolean }) {
  const unit = useUnit();
  const [zoom, setZoom] = useState(1);
  const headsUp = useSettings((settings) => settings.headsUp) && buttons;
  const compassDeg = useCompass(headsUp);
  const shape = useShape(fence);

  const origin = fence.circles[0].centre;
  const at = boat && toPlane(origin, boat);
  const bowDeg = at && fence.type !== 'ring' ? bowDegAt(at, shape.marks) : 0;
  const upDeg = headsUp ? (compassDeg ?? bowDeg) : 0;
  // The buttons sit in the corner that a tall plot's circle leaves free, unless the boat may be there.
  const cornerIsFree = size.height > size.width && !(boat && seaRoomM(fence, boat) < 0);
  const clear = buttons ? { ...CLEAR, top: 50, right: cornerIsFree ? CLEAR.right : 72 } : CLEAR;
  // A little past her, so that a boat far outside is not pressed against the edge.
  const elbowRoom = at ? [{ x: at.x * 1.08, y: at.y * 1.08 }] : [];
  const camera = cameraOn(
    { ...size, clear: pictured ? { ...clear, bottom: 48 } : clear },
    [...shape.edge, ...shape.marks, ...elbowRoom],
    at,
    upDeg,
    zoom,
  );
  const project = projector(camera);
  const onPinch = (factor: number) => setZoom((last) => clamp(last * factor, ZOOM));
  const gesture = usePlotGestures({ camera, sector: fence.sector, onSector, onPinch });

  const scaled = (lengthM: number) => lengthM * camera.pointsPerM;
  const drawn = boat &&
    at && {
      stale,
      at: project(at),
      bowDeg: bowDeg - upDeg,
      length: scaled(loaM),
      accuracy: scaled(boat.accuracyM),
    };
  const label = at
    ? t('plot.described', {
        distance: formatDistance(Math.hypot(at.x, at.y), unit),
        bearing: formatBearing(directionDeg(at)),
      })
    : t('plot.noBoat');

  return (
    <>
      {pictured && <Backdrop camera={camera} origin={origin} />}
      <GestureDetector gesture={gesture} touchAction={onSector ? 'none' : 'pan-y'}>
        <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
          {track && <TrackLayer track={track} origin={origin} camera={camera} />}
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <FenceLayer
              fence={fence}
              ghost={ghost}
              shape={shape}
              project={project}
              colour={colour}
              draggable={onSector !== undefined}
            />
            <BoatLayer type={fence.type} marks={shape.marks.map(project)} boat={drawn} />
          </Svg>
          <PlotLabels fence={fence} shape={shape} camera={camera} colour={colour} backed={pictured} />
        </View>
      </GestureDetector>
      {buttons && <PlotButtons upDeg={upDeg} zoom={zoom} onZoom={setZoom} extra={extraButton} />}
    </>
  );
}

interface Props extends Scene {
  style?: StyleProp<ViewStyle>;
  /** Laid over the plot. */
  children?: ReactNode;
}

/** The anchorage to scale. The boat's watch, the crew's and every preview draw this one. */
export function Plot({ style, children, ...scene }: Props) {
  const [size, setSize] = useState<Size | null>(null);
  const pictured = useSettings(({ satellite, night }) => satellite && !night);
  const theme = usePalette();
  // Imagery is dark, and so is the ground when there is none to be had.
  const palette = pictured ? PALETTES.dark : theme;
  return (
    <View
      style={[styles.plot, { backgroundColor: palette.water }, style]}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A tab that is hidden measures nothing, and should come back as it was.
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      <PaletteContext value={palette}>
        {size && <Chart size={size} pictured={pictured} {...scene} />}
        {children}
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { flexGrow: 1, minHeight: 220, overflow: 'hidden' } });
