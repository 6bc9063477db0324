import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useUnit, useWatch } from '../../hooks/useApp';
import { useFrame } from '../../hooks/useFrame';
import { usePosition } from '../../hooks/usePosition';
import { t } from '../../i18n';
import type { Berth, Sector } from '../../lib/fence/berth';
import { changeOf } from '../../lib/fence/change';
import { scopeDoubt } from '../../lib/fence/doubts';
import { refusalOf, trespassOf } from '../../lib/fence/objections';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useAskToDiscard } from '../../ui/useConfirm';
import { BerthPreview } from './BerthPreview';
import { describeChange, describeDoubt, describeRefusal, describeTrespass } from './words';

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
  /** A button beside Confirm. */
  otherAction?: ReactNode;
  children: ReactNode;
}

/** Draws a change as it is made, says what it comes to, and changes nothing until it is confirmed. */
export function ChangeSheet({ title, subtitle, next, onConfirm, onSector, otherAction, children }: Props) {
  const unit = useUnit();
  const { wide, short } = useFrame();
  const newest = usePosition();
  const armed = useWatch(({ watch, track }) => watch && { berth: watch.berth, fix: watch.fix, track });
  const boat = armed?.fix ?? newest?.fix ?? null;
  const refusal = refusalOf(next);
  const trespass = boat && trespassOf(next, boat);
  const change = armed && changeOf(armed.berth, next);
  const doubt = armed && change && next.rodes !== armed.berth.rodes && scopeDoubt(next);
  const risky = !!trespass || change?.drastic === true;
  const outcome = refusal
    ? describeRefusal(refusal, next, unit)
    : [
        change && describeChange(change, unit),
        doubt && describeDoubt(doubt),
        trespass && describeTrespass(trespass, unit),
      ]
        .filter(Boolean)
        .join(' ');

  const [opened] = useState(next);
  const edited = changeOf(opened, next) !== null || !shallow(opened.sector, next.sector);
  const askToDiscard = useAskToDiscard();

  const footer = (
    <>
      {outcome !== '' && <Note small tone={refusal ? 'danger' : risky ? 'warn' : 'accent'} text={outcome} />}
      <Row align="stretch">
        {otherAction}
        <Button
          kind={risky ? 'danger' : 'primary'}
          label={t(risky ? 'arming.confirmAnyway' : 'arming.confirm')}
          disabled={refusal !== null}
          onPress={onConfirm}
          style={{ flex: 1 }}
        />
      </Row>
    </>
  );
  const half = wide && { flex: 1 };
  return (
    <Sheet
      title={title}
      subtitle={short ? undefined : subtitle}

      mayClose={edited ? askToDiscard : undefined}
      footer={footer}
    >
      <View style={{ flexDirection: wide ? 'row-reverse' : 'column', gap: space.sm }}>
        <View style={half}>{children}</View>
        <Card flush style={half && [half, { alignSelf: 'flex-start' }]}>
          <BerthPreview
            berth={next}
            was={armed?.berth}
            boat={boat}
            track={armed?.track}
            onSector={onSector}
          />
        </Card>
      </View>
    </Sheet>
  );
}
