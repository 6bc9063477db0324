import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { formatScope } from '../../i18n/format';
import { BERTH_RANGES, type FenceType, type Tackle } from '../../lib/fence/berth';
import { reachesBottom, shortScope } from '../../lib/fence/objections';
import type { QuickStart } from '../../lib/fence/quickStart';
import type { Unit } from '../../lib/units/units';
import { Note } from '../../ui/Note';
import { QuantityField } from '../../ui/QuantityField';
import { Row } from '../../ui/Row';
import { RodeFields } from './RodeFields';

interface Props {
  control: Control<QuickStart>;
  type: FenceType;
  /** What the fields come to, once they all make sense. */
  tackle: Tackle | null;
  rodeUnit: Unit;
  onOutTyped?: (index: 0 | 1, outM: number | null) => void;
  /** Fields that come before the rode's. */
  children?: ReactNode;
}

/** The lengths that hold the boat, for her way of lying. */
export function TackleFields({ control, type, tackle, rodeUnit, onOutTyped, children }: Props) {
  const unit = useUnit();
  const scope = tackle && reachesBottom(tackle) ? shortScope(tackle) : null;
  const indexes = ({ circle: [0], corridor: [0, 1], ball: [], ring: [] } as const)[type];
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        {children}
        {type === 'ball' && (
          <QuantityField
            inRow
            control={control}
            name="pennantM"
            label={t('arming.pennant')}
            hint={t('arming.pennantHint')}
            unit={unit}
            range={BERTH_RANGES.pennantM}
            mostDecimals={1}
          />
        )}
        {indexes.map((index) => (
          <RodeFields
            key={index}
            control={control}
            index={index}
            paired={type === 'corridor'}
            unit={rodeUnit}
            onOutTyped={(outM) => onOutTyped?.(index, outM)}
          />
        ))}
      </Row>
      {scope !== null && <Note tone="warn" text={t('arming.shortScope', { scope: formatScope(scope) })} />}
    </>
  );
}
