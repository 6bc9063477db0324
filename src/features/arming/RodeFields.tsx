import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { t } from '../../i18n';
import { BERTH_RANGES } from '../../lib/fence/berth';
import type { QuickStart } from '../../lib/fence/quickStart';
import type { RodeScale } from '../../lib/rode/lengths';
import { QuantityField } from '../../ui/QuantityField';
import { MarkChoice } from '../rode/MarkChoice';
import { rodeFieldProps } from '../rode/words';

interface Props {
  form: UseFormReturn<QuickStart>;
  index: 0 | 1;
  /** One of two, so its labels must say which. */
  paired: boolean;
  scale: RodeScale;
  onOutTyped?: (outM: number | null) => void;
}

export function RodeFields({ form: { control, setValue }, index, paired, scale, onOutTyped }: Props) {
  const which = paired ? (['first', 'second'] as const)[index] : 'only';
  const length = { ...rodeFieldProps(scale), control, inRow: true };
  const outM = useWatch({ control, name: `rodes.${index}.outM` });

  function payOutTo(markM: number) {
    setValue(`rodes.${index}.outM`, markM, { shouldValidate: true });
    onOutTyped?.(markM);
  }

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
      {scale.unit === 'marks' && scale.marks.length > 0 && (
        <View style={{ width: '100%' }}>
          <MarkChoice marks={scale.marks} lengthM={outM} onChange={payOutTo} />
        </View>
      )}
    </>
  );
}
