import { useStore } from 'zustand';

import { Card } from '../../src/ui/Card';
import { Choice } from '../../src/ui/Choice';
import { addSamples, chandlery, charterFleet, cruiser } from '../sampleBoats';
import type { Trial } from '../trial/trial';
import { forecast, FORECASTS } from '../wind';
import { Actions } from './Actions';

export function PlanningCard({ trial }: { trial: Trial }) {
  return (
    <Card label="Planning">
      <Actions
        of={{
          'Add a sample boat': () => addSamples(trial.app().fleet, [cruiser()]),
          'Add 200 boats': () => addSamples(trial.app().fleet, charterFleet(200)),
          'Add a boat with 20 × 20 gear': () => addSamples(trial.app().fleet, [chandlery(20)]),
        }}
      />
      <Choice
        label="Forecast"
        options={Object.keys(FORECASTS) as (keyof typeof FORECASTS)[]}
        value={useStore(forecast)}
        onChange={(next) => forecast.setState(next)}
        nameOf={(name) => name}
      />
    </Card>
  );
}
