import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '../../src/ui/Card';
import { Choice } from '../../src/ui/Choice';
import { SwitchRow } from '../../src/ui/ListRow';
import { SETTINGS, type Repairable, type System } from '../sim/system';
import type { Trial } from '../trial/trial';
import { Actions } from './Actions';

const LEVELS = [0.84, 0.2, 0.1, 0.05];
const BREAKAGES: Record<Repairable, string> = {
  location: 'Deny location',
  precise: 'Deny precise location',
  alwaysOn: 'Deny always-on location',
  notifications: 'Deny notifications',
  exactAlarms: 'Deny exact alarms',
  doNotDisturb: 'Deny Do Not Disturb access',
  locationOn: 'Switch location off',
  volume: 'Turn the volume down',
  powerSaving: 'Save power',
  batteryOptimised: 'Optimise the battery',
};

export function PhoneCards({ trial: { handset, relaunch } }: { trial: Trial }) {
  const { system } = handset;
  const [running, locked, facts, battery] = useStore(
    system,
    useShallow((all) => [all.running, all.locked, all.facts, all.battery] as const),
  );

  /** As if it were done in the system's settings, coming back to the app afterwards. */
  function change(changes: Partial<System>) {
    system.setState(changes);
    if (!system.getState().locked) handset.returnToApp();
  }

  return (
    <>
      <Card label="The phone">
        <Actions
          of={{
            [locked ? 'Unlock the phone' : 'Lock the phone']: () => change({ locked: !locked }),
            ...(running ? { 'Kill the app': handset.kill } : { 'Relaunch the app': relaunch }),
          }}
        />
        <Choice
          label="Battery"
          options={LEVELS}
          value={battery.level}
          onChange={(level) => change({ battery: { ...battery, level } })}
          nameOf={(level) => `Battery ${Math.round(level * 100)} %`}
        />
      </Card>
      <Card flush label="Its settings">
        <SwitchRow
          title="On charge"
          on={battery.charging}
          onChange={(charging) => change({ battery: { ...battery, charging } })}
        />
        {(Object.keys(BREAKAGES) as Repairable[]).map((check) => {
          const { broken, repaired } = SETTINGS[check];
          const isBroken = (Object.keys(broken) as (keyof typeof facts)[]).every(
            (key) => facts[key] === broken[key],
          );
          const set = (on: boolean) => change({ facts: { ...facts, ...(on ? broken : repaired) } });
          return <SwitchRow key={check} title={BREAKAGES[check]} on={isBroken} onChange={set} />;
        })}
      </Card>
    </>
  );
}
