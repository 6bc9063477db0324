import { useUnit } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { distanceFigure, durationFigure } from '../../i18n/format';
import { seaRoomM, type Fence } from '../../lib/fence/fence';
import { distanceM, type Position } from '../../lib/geo/position';
import { NO_GPS_MS } from '../../lib/watch/limits';
import { Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';

function FixAge({ lastFixAt }: { lastFixAt: number | null }) {
  const ageMs = useNow() - (lastFixAt ?? 0);
  const figure = lastFixAt === null ? null : durationFigure(ageMs);
  return <Tile label={t('watch.fixAge')} figure={figure} colour={ageMs >= NO_GPS_MS ? 'warn' : undefined} />;
}

interface Props {
  fence: Fence;
  boat: Position | null;
  lastFixAt: number | null;
  /** The position is old news, and the figures are greyed. */
  stale?: boolean;
}

export function Readouts({ fence, boat, lastFixAt, stale }: Props) {
  const unit = useUnit();
  const ink = stale ? 'muted' : undefined;
  const roomM = boat ? seaRoomM(fence, boat) : 0;
  const toMarkM = boat ? Math.max(...fence.circles.map(({ centre }) => distanceM(centre, boat))) : 0;
  return (
    <Row align="stretch">
      <Tile
        label={t(roomM < 0 ? 'watch.outsideBy' : 'watch.seaRoom')}
        figure={boat && distanceFigure(Math.abs(roomM), unit)}
        colour={roomM < 0 ? 'danger' : ink}
      />
      <Tile
        label={t(`watch.toMark.${fence.type}`)}
        figure={boat && distanceFigure(toMarkM, unit)}
        colour={ink}
      />
      <FixAge lastFixAt={lastFixAt} />
    </Row>
  );
}
