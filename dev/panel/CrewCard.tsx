import { useStore } from 'zustand';

import { Card } from '../../src/ui/Card';
import { Choice } from '../../src/ui/Choice';
import { Text } from '../../src/ui/Text';
import { LINKS } from '../crew/line';
import { hasTabs, isCrewPhone, openCrewPhone } from '../crew/tabs';
import type { Trial } from '../trial/trial';
import { Actions } from './Actions';

const LINK_NAMES = { good: 'Good link', slow: 'Slow link', cut: 'Cut the link' };

export function CrewCard({ trial: { state, network, app, relaunch, closeCrewApp } }: { trial: Trial }) {
  const link = useStore(network.link);
  const relayed = useStore(state, (all) => all.relayed);

  function switchRelay() {
    state.setState({ relayed: !relayed });
    relaunch();
  }

  return (
    <Card label="The crew">
      <Text kind="caption">
        {isCrewPhone
          ? 'This is the crew’s phone, ashore. Its clock keeps step with the boat’s.'
          : 'Arm, tap Share and switch on “Share with crew”. A crew phone then opens on the invite.'}
      </Text>
      <Actions
        of={{
          ...(hasTabs &&
            !isCrewPhone && {
              'Open a crew phone': () => openCrewPhone(app().crew.sharing.invite.getState()),
            }),
          ...(hasTabs && { 'Close the crew app': closeCrewApp }),
          [relayed ? 'Relaunch with no relay' : 'Relaunch with the relay']: switchRelay,
        }}
      />
      <Choice
        label="This phone’s link"
        options={LINKS}
        value={link}
        onChange={(next) => network.link.setState(next)}
        nameOf={(each) => LINK_NAMES[each]}
      />
    </Card>
  );
}
