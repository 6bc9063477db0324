import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import type { Boat } from '../../lib/boat/boat';
import { MODES } from '../../lib/fence/berth';
import { SEA_STATES, SEABEDS } from '../../lib/plan/conditions';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { ChoiceEntry, NumberEntry, useEntry, type Wanted } from './EntryFields';
import { ForecastButton } from './ForecastButton';
import { OldEntriesNote } from './OldEntriesNote';

export function ConditionCards({ boat, wanted }: { boat: Boat; wanted: Wanted }) {
  const { wind } = useApp().services;
  const boatId = boat.id;
  const isBall = useEntry(boatId, 'mode').value === 'ball';
  const storm = useEntry(boatId, 'storm');
  const number = { boatId, wanted };
  return (
    <>
      <OldEntriesNote />
      <Card>
        <Row gap="md" align="flex-start">
          <NumberEntry {...number} name="depthM" hint={t(`plan.sounder.${boat.sounderRef}`)} />
          <NumberEntry {...number} name="windKn" hint={t('plan.windHint')} />
        </Row>
        <Row gap="md" align="flex-start">
          <NumberEntry {...number} name="tideRiseM" placeholder={formatNumber(0)} />
          <NumberEntry {...number} name="tideFallM" placeholder={formatNumber(0)} />
        </Row>
        {wind && <ForecastButton boatId={boatId} source={wind} />}
      </Card>
      <Card>
        <ChoiceEntry
          boatId={boatId}
          name="seabed"
          options={SEABEDS}
          nameOf={(each) => t(`plan.seabed.${each}`)}
        />
        <ChoiceEntry
          boatId={boatId}
          name="seaState"
          options={SEA_STATES}
          nameOf={(each) => t(`plan.seaState.${each}`)}
        />
      </Card>
      <Card>
        <ChoiceEntry
          boatId={boatId}
          name="mode"
          options={MODES}
          nameOf={(each) => t(`arming.mode.${each}`)}
        />
        {isBall && (
          <Row>
            <NumberEntry {...number} name="pennantM" hint={t('arming.pennantHint')} />
          </Row>
        )}
      </Card>
      {!isBall && (
        <Card flush>
          <SwitchRow
            icon="weather-lightning"
            title={t('plan.field.storm')}
            detail={t('plan.stormHint')}
            on={storm.value}
            onChange={storm.onChange}
          />
        </Card>
      )}
    </>
  );
}
