import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { formatDistance } from '../../i18n/format';
import { BERTH_RANGES } from '../../lib/fence/berth';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { QuantityInput } from '../../ui/QuantityInput';
import { Fill, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { METHODS, type Marking } from './useMarking';

const DISTANCE_M = { min: 0, max: BERTH_RANGES.rodeM.max + BERTH_RANGES.loaM.max };

export function MethodChoice({ marking: { type, method, enter } }: { marking: Marking }) {
  const thing = type === 'ball' ? 'ball' : 'anchor';
  return (
    <Choice
      quiet
      label={t(`arming.${thing}.where`)}
      options={METHODS}
      value={method}
      onChange={(chosen) => enter({ method: chosen })}
      nameOf={(option) => t(`arming.${thing}.${option}`)}
    />
  );
}

export function MarkFields({ marking }: { marking: Marking }) {
  const unit = useUnit();
  const { type, method, boat, enter, insists } = marking;
  const gps = boat ? t('arming.gps', { accuracy: formatDistance(boat.accuracyM, unit) }) : t('arming.noGps');
  if (type === 'ring') return <Text colour="muted">{`${t('arming.ringHint')}\n${gps}`}</Text>;

  const thing = type === 'ball' ? 'ball' : 'anchor';
  const hint = method === 'away' && !marking.hasCompass ? 'noCompass' : (`${method}Hint` as const);
  return (
    <>
      <Text colour="muted">{`${t(`arming.${thing}.${hint}`)}\n${gps}`}</Text>
      {method === 'away' && (
        <Row gap="md" align="flex-start">
          <Fill>
            <QuantityInput
              selectTextOnFocus
              label={t('arming.bearing')}
              unit="deg"
              mostDecimals={0}
              range={BERTH_RANGES.bearingDeg}
              value={marking.bearingDeg}
              insists={insists}
              // The compass must not rewrite the field under the skipper's fingers.
              onFocus={() => enter({ bearingDeg: marking.bearingDeg })}
              onChange={(bearingDeg) => enter({ bearingDeg })}
            />
          </Fill>
          <Fill>
            <QuantityInput
              selectTextOnFocus
              label={t('arming.distance')}
              unit={unit}
              mostDecimals={0}
              range={DISTANCE_M}
              value={marking.distanceM}
              insists={insists}
              onChange={(distanceM) => enter({ distanceM })}
            />
          </Fill>
        </Row>
      )}
      {method === 'away' && marking.hasCompass && !marking.followsCompass && (
        <Button
          small
          kind="plain"
          icon="compass-outline"
          label={t('arming.useCompass')}
          onPress={() => enter({ bearingDeg: undefined, from: undefined })}
        />
      )}
    </>
  );
}
