import { useController } from 'react-hook-form';

import { useApp, useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { ANCHOR_RANGES, ANCHOR_TYPES, type Anchor } from '../../lib/boat/gear';
import { UNITS_WITH } from '../../lib/boat/sizes';
import { suggestGear } from '../../lib/boat/suggest';
import { within } from '../../lib/units/range';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { Input } from '../../ui/Input';
import { QuantityField } from '../../ui/QuantityField';
import { Row } from '../../ui/Row';
import { AnchorPicture } from './AnchorPicture';
import { Editor, type GearEditorProps } from './Editor';
import { NameField } from './NameField';
import { suggestName, useGearForm } from './useGearForm';
import { dotted } from './words';

/** The maker's size has no unit to read, so the form holds it as text. */
type Form = Pick<Anchor, 'name' | 'type' | 'massKg'> & { size: string };

function sizeIndexOf(size: string): number {
  return Number(size.replace(',', '.'));
}

function checkSize(size: string) {
  const range = ANCHOR_RANGES.sizeIndex;
  return within(range).safeParse(sizeIndexOf(size)).success || t('field.empty', range);
}

export function AnchorEditor({ file: { boat, anchors }, id }: GearEditorProps) {
  const { fleet } = useApp();
  const unit = useUnit();
  const saved = anchors.find((anchor) => anchor.id === id);
  const { form, suggested } = useGearForm<Form>(saved && { ...saved, size: String(saved.sizeIndex || '') }, {
    name: suggestName('anchors', anchors),
    type: 'scoop',
    massKg: suggestGear(boat.loaM, unit).massKg,
    size: '',
  });
  const { control } = form;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { field, fieldState } = useController({ control, name: 'size', rules: { validate: checkSize } });
  const { ref, value, onChange } = field;

  function save({ size, ...fields }: Form) {
    fleet.saveGear('anchors', { ...fields, sizeIndex: sizeIndexOf(size), id, boatId: boat.id });
  }

  return (
    <Editor what="anchors" isNew={!saved} form={form} save={save} deletable={saved}>
      <Card>
        <ChoiceField
          label={t('boats.anchors.type')}
          hint={dotted(suggested('type').hint, t(`boats.anchorMakes.${type}`))}
          options={ANCHOR_TYPES}
          value={type}
          onChange={setType}
          nameOf={(each) => t(`boats.anchorType.${each}`)}
          pictureOf={(each, ink) => <AnchorPicture type={each} ink={ink} />}
        />
      </Card>
      <Card>
        <NameField {...suggested('name')} control={control} name="name" label={t('boats.field.name')} />
        <Row wrap gap="md" align="flex-start">
          <QuantityField
            {...suggested('massKg')}
            inRow
            control={control}
            name="massKg"
            label={t('boats.anchors.mass')}
            unit={UNITS_WITH[unit].mass}
            range={ANCHOR_RANGES.massKg}
            mostDecimals={1}
          />
          <Input
            inRow
            ref={ref}
            inputMode="decimal"
            label={t('boats.anchors.size')}
            placeholder={t('boats.optional')}
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
          />
        </Row>
      </Card>
    </Editor>
  );
}
