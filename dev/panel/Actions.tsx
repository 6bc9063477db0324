import { Button } from '../../src/ui/Button';
import { Row } from '../../src/ui/Row';

/** A wrapping row of buttons, by label. */
export function Actions({ of }: { of: Record<string, () => unknown> }) {
  return (
    <Row wrap>
      {Object.entries(of).map(([label, act]) => (
        <Button key={label} small kind="plain" label={label} onPress={act} style={{ flexGrow: 1 }} />
      ))}
    </Row>
  );
}
