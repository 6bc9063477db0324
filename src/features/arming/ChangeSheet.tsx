import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUnit, useWatch } from '../../hooks/useApp';
import { useFrame } from '../../hooks/useFrame';
import { usePosition } from '../../hooks/usePosition';
import { t } from '../../i18n';
import type { Berth, Sector } from '../../lib/fence/berth';
import { refusalOf, trespassOf } from '../../lib/fence/objections';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Note } from '../../ui/Note';
import { Sheet } from '../../ui/Sheet';
import { BerthPreview } from './BerthPreview';
import { describeRefusal, describeTrespass } from './words';

/** What every sheet that changes a berth is given. */
export interface ChangeProps {
  berth: Berth;
  onChange: (berth: Berth) => void;
}

interface Props {
  title: string;
  subtitle?: string;
  /** The berth as it would become. */
  next: Berth;
  onConfirm: () => void;
  onSector?: (sector: Sector) => void;
  children: ReactNode;
}

/** Draws a change as it is made, says what is wrong with it, and changes nothing until it is confirmed. */
export function ChangeSheet({ next, onConfirm, onSector, children, ...words }: Props) {
  const unit = useUnit();
  const { wide } = useFrame();
  const newest = usePosition();
  const { judged, track } = useWatch((view) => ({
    judged: view.watch?.fix,
    track: view.watch ? view.track : undefined,
  }));
  const boat = judged ?? newest?.fix ?? null;
  const refusal = refusalOf(next);
  const trespass = boat && !refusal && trespassOf(next, boat);

  const footer = (
    <>
      {refusal && <Note tone="danger" text={describeRefusal(refusal, next, unit)} />}
      {trespass && <Note tone="warn" text={describeTrespass(trespass, unit)} />}
      <Button
        kind={trespass ? 'danger' : 'primary'}
        label={t(trespass ? 'arming.confirmAnyway' : 'arming.confirm')}
        disabled={refusal !== null}
        onPress={onConfirm}
      />
    </>
  );
  const half = wide && { flex: 1 };
  return (
    <Sheet {...words} broad={wide} footer={footer}>
      <View style={{ flexDirection: wide ? 'row-reverse' : 'column', gap: space.sm }}>
        <View style={half}>{children}</View>
        <Card flush style={half}>
          <BerthPreview berth={next} boat={boat} track={track} onSector={onSector} />
        </Card>
      </View>
    </Sheet>
  );
}
