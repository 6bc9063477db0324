import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { t } from '../../i18n';
import { RODE_RANGES, type Rode } from '../../lib/boat/gear';
import { COMMON_SIZES, UNITS_WITH, type RodePart } from '../../lib/boat/sizes';
import type { RodeScale } from '../../lib/rode/lengths';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { QuantityField } from '../../ui/QuantityField';
import { rodeFieldProps } from '../rode/words';
import type { suggestionProps } from './useGearForm';
import { formatSize } from './words';

export type RodeForm = Pick<Rode, 'name' | 'shackledAnchorId'> &
  Record<keyof typeof RODE_RANGES, number | null>;

interface Props {
  part: RodePart;
  form: UseFormReturn<RodeForm>;
  scale: RodeScale;
  suggested: (field: keyof RodeForm) => ReturnType<typeof suggestionProps>;
}

/** The chain or the rope of a rode: its length and, once it has one, its size. */
export function RodePartCard({ part, form: { control, setValue }, scale, suggested }: Props) {
  const [length, size] = [`${part}M`, `${part}Mm`] as const;
  const [lengthM, sizeMm] = useWatch({ control, name: [length, size] });
  const [isOther, setIsOther] = useState(!sizeMm);
  const stocked = COMMON_SIZES[part][scale.lengthUnit].map(({ mm }) => mm);
  // A size bought in the other system keeps a chip of its own.
  const own = sizeMm && !isOther && !stocked.includes(sizeMm) ? [sizeMm] : [];

  function pick(mm: number | null) {
    setIsOther(mm === null);
    if (mm !== null) setValue(size, mm, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <QuantityField
        {...(lengthM !== null && suggested(length))}
        {...rodeFieldProps(scale)}
        optional
        control={control}
        name={length}
        label={t(`boats.${part}.length`)}
        placeholder={t('boats.none')}
        range={RODE_RANGES[length]}
      />
      {lengthM !== null && lengthM !== 0 && (
        <>
          <ChoiceField
            label={t(`boats.${part}.size`)}
            hint={isOther ? undefined : suggested(size).hint}
            options={[...stocked, ...own, null]}
            value={isOther ? null : sizeMm}
            onChange={pick}
            nameOf={(mm) => (mm === null ? t('boats.otherSize') : formatSize(part, mm))}
          />
          {isOther && (
            <QuantityField
              selectTextOnFocus
              control={control}
              name={size}
              label={t(`boats.${part}.diameter`)}
              unit={UNITS_WITH[scale.lengthUnit].gauge}
              range={RODE_RANGES[size]}
              mostDecimals={3}
            />
          )}
        </>
      )}
    </Card>
  );
}
