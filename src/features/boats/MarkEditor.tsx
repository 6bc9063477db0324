import { useApp } from '../../hooks/useApp';
import { useRodeScale } from '../../hooks/useFleet';
import { t } from '../../i18n';
import { RODE_MARK_RANGES, type RodeMark } from '../../lib/boat/gear';
import { suggestMarkM } from '../../lib/boat/suggest';
import { systemOf } from '../../lib/rode/lengths';
import { SLACK_M } from '../../lib/units/units';
import { Card } from '../../ui/Card';
import { QuantityField } from '../../ui/QuantityField';
import { rodeFieldProps } from '../rode/words';
import { Editor, type GearEditorProps } from './Editor';
import { NameField } from './NameField';
import { useGearForm } from './useGearForm';

type Form = Pick<RodeMark, 'label' | 'distanceM'>;

export function MarkEditor({ file: { boat, marks }, id }: GearEditorProps) {
  const { fleet } = useApp();
  const scale = useRodeScale(boat.id);
  const saved = marks.find((mark) => mark.id === id);
  const { form, suggested } = useGearForm<Form>(saved, {
    label: '',
    distanceM: suggestMarkM(marks, systemOf(scale)),
  });
  const save = (fields: Form) => fleet.saveGear('marks', { ...fields, id, boatId: boat.id });

  function taken(distanceM: number) {
    const other = marks.find((mark) => mark.id !== id && Math.abs(mark.distanceM - distanceM) <= SLACK_M);
    return other && t('boats.marks.taken', { label: other.label });
  }

  return (
    <Editor what="marks" isNew={!saved} form={form} save={save} deletable={saved}>
      <Card>
        <NameField
          control={form.control}
          name="label"
          label={t('boats.marks.label')}
          hint={t('boats.marks.labelHint')}
        />
        <QuantityField
          {...suggested('distanceM')}
          {...rodeFieldProps(scale)}
          control={form.control}
          name="distanceM"
          label={t('boats.marks.distance')}
          range={RODE_MARK_RANGES.distanceM}
          objection={taken}
        />
      </Card>
    </Editor>
  );
}
