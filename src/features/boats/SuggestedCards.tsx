import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { BOAT_RANGES, SOUNDER_REFS, WINDAGES, type SuggestibleField } from '../../lib/boat/boat';
import type { BoatForm } from '../../lib/boat/form';
import { UNITS_WITH } from '../../lib/boat/sizes';
import type { Unit } from '../../lib/units/units';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { QuantityField } from '../../ui/QuantityField';
import { Row } from '../../ui/Row';
import { SounderPicture } from './SounderPicture';
import { suggestionProps } from './useGearForm';
import { dotted } from './words';

/** A slip here would add water that is not there to every plan. */
function belowKeel(depthM: number, { draftM }: BoatForm): string | undefined {
  return draftM !== null && depthM > draftM ? t('boats.belowKeel') : undefined;
}

/** The fields that are suggested from length and draft until the skipper gives their own. */
export function SuggestedCards({ form: { control, setValue } }: { form: UseFormReturn<BoatForm> }) {
  const lengthUnit = useUnit();
  const values = useWatch({ control }) as BoatForm;
  const isSuggested = (field: SuggestibleField) => values.suggested.includes(field) && values[field] !== null;

  function setSuggested(field: SuggestibleField, suggested: boolean) {
    const others = values.suggested.filter((each) => each !== field);
    setValue('suggested', suggested ? [...others, field] : others, { shouldDirty: true });
  }

  const quantity = (name: SuggestibleField & keyof typeof BOAT_RANGES, unit: Unit) => (
    <QuantityField
      {...suggestionProps(isSuggested(name))}
      inRow
      optional
      control={control}
      name={name}
      label={t(`boats.field.${name}`)}
      placeholder={t('boats.optional')}
      unit={unit}
      range={BOAT_RANGES[name]}
      mostDecimals={name === 'dispKg' ? 0 : isSuggested(name) && lengthUnit === 'ft' ? 1 : 2}
      objection={name === 'sounderOffsetM' ? belowKeel : undefined}
      onTyped={(value) => setSuggested(name, value === null)}
    />
  );

  function chips<Name extends 'windage' | 'sounderRef'>(name: Name) {
    const value = values[name];
    return {
      label: t(`boats.field.${name}`),
      hint: value ? dotted(isSuggested(name) && t('boats.suggested'), t(`boats.hint.${value}`)) : undefined,
      value,
      nameOf: (option: BoatForm[Name]) => (option ? t(`boats.option.${option}`) : ''),
      onChange(option: BoatForm['windage' | 'sounderRef']) {
        setValue<'windage' | 'sounderRef'>(name, option, { shouldDirty: true });
        setSuggested(name, false);
      },
    };
  }

  return (
    <>
      <Card>
        <Row wrap gap="md" align="flex-start">
          {quantity('bowRollerM', lengthUnit)}
          {quantity('beamM', lengthUnit)}
          {quantity('dispKg', UNITS_WITH[lengthUnit].mass)}
          {quantity('lockerM3', UNITS_WITH[lengthUnit].volume)}
        </Row>
        <ChoiceField {...chips('windage')} options={WINDAGES} />
      </Card>
      <Card>
        <ChoiceField
          {...chips('sounderRef')}
          options={SOUNDER_REFS}
          pictureOf={(from, ink) => from && <SounderPicture from={from} ink={ink} />}
        />
        {values.sounderRef === 'transducer' && <Row>{quantity('sounderOffsetM', lengthUnit)}</Row>}
      </Card>
    </>
  );
}
