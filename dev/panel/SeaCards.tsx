import { useRef } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { travel } from '../../src/lib/geo/position';
import { Card } from '../../src/ui/Card';
import { Choice } from '../../src/ui/Choice';
import { Text } from '../../src/ui/Text';
import { handFix, startDemoNight } from '../trial/scenes';
import { SOURCES, type Source } from '../trial/sea';
import type { Trial } from '../trial/trial';
import { Actions } from './Actions';

const SPEEDS = [1, 10, 60, 600];
const SOURCE_NAMES: Record<Source, string> = {
  boat: 'Simulated boat',
  silence: 'GPS silence',
  device: Platform.OS === 'web' ? 'Browser’s location' : 'Phone’s location',
  track: 'Track file',
};

function TrackPicker({ trial }: { trial: Trial }) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Actions of={{ 'Open a track file': () => input.current?.click() }} />
      <input
        hidden
        ref={input}
        type="file"
        accept=".csv,text/csv"
        onChange={({ target }) => {
          const file = target.files?.[0];
          void file?.text().then((text) => trial.sea.openTrack(file.name, text));
          target.value = '';
        }}
      />
    </>
  );
}

export function SeaCards({ trial }: { trial: Trial }) {
  const { sea, state } = trial;
  const { source, remark } = useStore(sea.state);
  const speed = useStore(state, (all) => all.speed);
  return (
    <>
      <Card label="The night">
        <Actions
          of={{
            'Start a demo night': () => startDemoNight(trial),
            'Wind shift': () => sea.steer((boat) => ({ windComingToDeg: boat.windComingToDeg - 60 })),
            'Slow drag': () => sea.steer(() => ({ dragKn: 0.3 })),
            'Fast drag': () => sea.steer(() => ({ dragKn: 2 })),
            'Hold again': () => sea.steer(() => ({ dragKn: 0 })),
            'GPS spike': () => sea.steer(() => ({ spikeSeconds: 7 })),
            'Motor 30 m': () =>
              sea.steer((boat) => ({ position: travel(boat.position, 130, 30), tethers: [] })),
          }}
        />
        <Choice
          label="Time"
          options={SPEEDS}
          value={speed}
          onChange={(next) => state.setState({ speed: next })}
          nameOf={(each) => `${each}×`}
        />
      </Card>
      <Card label="Fixes">
        <Actions
          of={{
            'One fix inside': () => handFix(trial, 'inside'),
            'One fix outside': () => handFix(trial, 'outside'),
            'One fix in the sector': () => handFix(trial, 'sector'),
          }}
        />
        <Choice
          label="Source of fixes"
          options={SOURCES.filter((each) => each !== 'track' || source === 'track')}
          value={source}
          onChange={sea.setSource}
          nameOf={(each) => SOURCE_NAMES[each]}
        />
        {Platform.OS === 'web' && <TrackPicker trial={trial} />}
        {remark !== '' && <Text colour="warn">{remark}</Text>}
      </Card>
    </>
  );
}
