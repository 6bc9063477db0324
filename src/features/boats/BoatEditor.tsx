import { useForm, useWatch } from 'react-hook-form';

import { useApp, useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { BOAT_RANGES, RODE_UNITS, type Boat } from '../../lib/boat/boat';
import { BLANK_BOAT, completed, type BoatForm } from '../../lib/boat/form';
import { suggestBoat } from '../../lib/boat/suggest';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { QuantityField } from '../../ui/QuantityField';
import { Row } from '../../ui/Row';
import { Editor } from './Editor';
import { NameField } from './NameField';
import { SuggestedCards } from './SuggestedCards';

interface Props {
  id: string;
  saved: Boat | undefined;
  onSaved?: () => void;
}

export function BoatEditor({ id, saved, onSaved }: Props) {
  const { fleet, runtime } = useApp();
  const unit = useUnit();
  const form = useForm<BoatForm>({ defaultValues: saved ?? BLANK_BOAT });
  const { control, getValues, setValue } = form;
  const rodeUnit = useWatch({ control, name: 'unit' }) ?? unit;

  function suggestAgain() {
    const { loaM, draftM, suggested } = getValues();
    if (!loaM || !draftM) return;
    const suggestions = suggestBoat({ loaM, draftM });
    for (const field of suggested) setValue(field, suggestions[field]);
  }

  function save(values: BoatForm) {
    const createdAt = saved?.createdAt ?? runtime.phone.clock.now();
    fleet.saveBoat({ ...completed(values, unit), id, createdAt });
  }

  return (
    <Editor what="boat" isNew={!saved} form={form} save={save} onSaved={onSaved}>
      <Card>
        <NameField control={control} name="name" label={t('boats.field.name')} autoCapitalize="words" />
        <Row wrap gap="md" align="flex-start">
          {(['loaM', 'draftM'] as const).map((name) => (
            <QuantityField
              key={name}
              inRow
              control={control}
              name={name}
              label={t(`boats.field.${name}`)}
              hint={t(`boats.hint.${name}`)}
              unit={unit}
              range={BOAT_RANGES[name]}
              onTyped={suggestAgain}
            />
          ))}
        </Row>
      </Card>
      <SuggestedCards form={form} />
      <Card>
        <ChoiceField
          label={t('boats.field.unit')}
          hint={
            rodeUnit === 'marks'
              ? t('boats.hint.marks')
              : rodeUnit === 'shot'
                ? t('boats.hint.shot')
                : undefined
          }
          options={RODE_UNITS}
          value={rodeUnit}
          onChange={(next) => setValue('unit', next, { shouldDirty: true })}
          nameOf={(each) => t(`boats.rodeUnit.${each}`)}
        />
      </Card>
    </Editor>
  );
}
