import { useApp, useUnit } from '../../hooks/useApp';
import { useCompass } from '../../hooks/useCompass';
import { useFrame } from '../../hooks/useFrame';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { t } from '../../i18n';
import { distanceFigure, formatBearing } from '../../i18n/format';
import type { CrewEvent } from '../../lib/crew/event';
import { wayHome } from '../../lib/crew/wayHome';
import { NO_GPS_MS } from '../../lib/watch/limits';
import { blinds } from '../../lib/watch/readiness';
import { failingIn } from '../../services/runtime/readiness';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fill, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Arrow } from './Arrow';

/** The arrow back to the boat. `stale` when she may have moved since the event. */
export function WayHome({ event, stale }: { event: CrewEvent; stale: boolean }) {
  const { readiness } = useApp().runtime;
  const { narrow, short } = useFrame();
  const unit = useUnit();
  const now = useNow();
  const here = usePosition();
  const compassDeg = useCompass();
  const fault = useLive(readiness.condition, (condition) => failingIn(condition).find(blinds));
  const way = here && !fault && Math.abs(now - here.arrivedAt) < NO_GPS_MS ? wayHome(here.fix, event) : null;
  const figure = way && distanceFigure(way.distanceM, unit);
  const tight = narrow || short;

  return (
    <Card>
      <Row gap="lg">
        <Arrow
          size={tight ? 92 : 116}
          toward={way ? (way.towardDeg ?? 'sail-boat') : 'crosshairs-question'}
          upDeg={compassDeg ?? 0}
        />
        <Fill style={!way && { gap: space.sm }}>
          <Text kind="label">{t(`crew.home.${!event.boat ? 'toMark' : stale ? 'lastSeen' : 'title'}`)}</Text>
          {figure ? (
            <>
              <Text kind={tight ? 'figure' : 'hero'} testID="way-home">
                {figure.value}
                <Text colour="muted"> {figure.unit}</Text>
              </Text>
              <Text colour="muted">
                {way.towardDeg === null
                  ? t('crew.home.alongside')
                  : t('crew.home.bearing', { bearing: formatBearing(way.towardDeg) })}
              </Text>
              {compassDeg === null && (
                <Text kind="small" colour="warn">
                  {t('crew.home.northUp')}
                </Text>
              )}
            </>
          ) : (
            <Text>{t(fault ? 'crew.home.needsLocation' : 'crew.home.finding')}</Text>
          )}
          {fault && (
            <Button small label={t(`ready.${fault}.repair`)} onPress={() => void readiness.repair(fault)} />
          )}
        </Fill>
      </Row>
    </Card>
  );
}
