import type { Control } from 'react-hook-form';

import { t } from '../../i18n';
import { BERTH_RANGES } from '../../lib/fence/berth';
import type { QuickStart } from '../../lib/fence/quickStart';
import type { Unit } from '../../lib/units/units';
import { QuantityField } from '../../ui/QuantityField';

interface Props {
  control: Control<QuickStart>;
  index: 0 | 1;
  /** One of two, so its labels must say which. */
  paired: boolean;
  unit: Unit;
  onOutTyped?: (outM: number | null) => void;
}

export function RodeFields({ control, index, paired, unit, onOutTyped }: Props) {
  const which = paired ? (['first', 'second'] as const)[index] : 'only';
  const length = { control, unit, inRow: true, mostDecimals: 1 };
  return (
    <>
      <QuantityField
        {...length}
        name={`rodes.${index}.outM`}
        label={t(`arming.rodeOut.${which}`)}
        range={BERTH_RANGES.rodeM}
        onTyped={onOutTyped}
      />
      <QuantityField
        {...length}
        optional
        name={`rodes.${index}.ropeM`}
        label={t(`arming.ropeOut.${which}`)}
        placeholder={t('arming.allChain')}
        range={{ min: 0, max: BERTH_RANGES.rodeM.max }}
        objection={(ropeM, form) =>
          ropeM > (form.rodes[index].outM ?? Infinity) ? t('arming.ropeTooLong') : undefined
        }
      />
    </>
  );
}
