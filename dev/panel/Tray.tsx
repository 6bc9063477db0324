import { useStore } from 'zustand';

import { formatClock } from '../../src/i18n/format';
import { Button } from '../../src/ui/Button';
import { Card } from '../../src/ui/Card';
import { Pill } from '../../src/ui/Pill';
import { Fill, Row } from '../../src/ui/Row';
import { Text } from '../../src/ui/Text';
import type { Handset } from '../sim/handset';

/** What the simulated system is doing for the app, and the notices that it has delivered. */
export function Tray({ handset }: { handset: Handset }) {
  const { tray, held, siren, vibrating, locationMode, screenAwake } = useStore(handset.system);
  const [next] = [...held].sort((a, b) => (a.at ?? 0) - (b.at ?? 0));
  return (
    <Card label="Notification tray" testID="tray">
      <Row wrap gap="xs">
        <Pill icon="crosshairs-gps" text={`Receiver ${locationMode}`} />
        {screenAwake && <Pill icon="cellphone" text="Screen held awake" />}
        {siren && <Pill icon="volume-high" text="Siren" alert="danger" />}
        {vibrating && <Pill icon="vibrate" text="Vibrating" alert="danger" />}
      </Row>
      {tray
        .filter(
          ({ showing }, index) => showing && tray.findIndex(({ id }) => id === tray[index]?.id) === index,
        )
        .map(({ id, title, body, tone, mutable, deliveredAt }) => (
          <Row key={id} testID="notice">
            <Fill>
              <Text kind="strong">{title}</Text>
              <Text kind="caption">{`${body} (${tone}, ${formatClock(deliveredAt)})`}</Text>
            </Fill>
            {mutable && (
              <Button
                small
                kind="plain"
                label="Mute from the notice"
                onPress={() => handset.pressMute(id)}
                style={{ maxWidth: 120 }}
              />
            )}
          </Row>
        ))}
      <Text kind="caption">
        {next
          ? `${held.length} held by the system, the next for ${formatClock(next.at ?? 0)}.`
          : 'None held by the system.'}
      </Text>
    </Card>
  );
}
