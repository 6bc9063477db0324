import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { BERTH_RANGES, type FenceType } from '../../lib/fence/berth';
import type { QuickStart } from '../../lib/fence/quickStart';
import type { RodeScale } from '../../lib/rode/lengths';
import { QuantityField } from '../../ui/QuantityField';
import { Row } from '../../ui/Row';
import { RodeFields } from './RodeFields';

interface Props {
  form: UseFormReturn<QuickStart>;
  type: FenceType;
  scale: RodeScale;
  onOutTyped?: (index: 0 | 1, outM: number | null) => void;
  /** Fields that come before the rode's. */
  children?: ReactNode;
}

/** The lengths that hold the boat, for her way of lying. */
export function TackleFields({ form, type, scale, onOutTyped, children }: Props) {
  const unit = useUnit();
  const indexes = ({ circle: [0], corridor: [0, 1], ball: [], ring: [] } as const)[type];
  return (
    <Row wrap gap="md" align="flex-start">
      {children}
      {type === 'ball' && (
        <QuantityField
          inRow
          control={form.control}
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
          form={form}
          index={index}
          paired={type === 'corridor'}
          scale={scale}
          onOutTyped={(outM) => onOutTyped?.(index, outM)}
        />
      ))}
    </Row>
  );
}
