import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  lessLabel: string;
  moreLabel: string;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({ lessLabel, moreLabel, onStep }: Props) {
  return (
    <Row>
      <IconButton icon="minus" label={lessLabel} onPress={() => onStep(-1)} />
      <IconButton icon="plus" label={moreLabel} onPress={() => onStep(1)} />
    </Row>
  );
}
