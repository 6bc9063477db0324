import { useWatch } from 'react-hook-form';

import { useApp } from '../../hooks/useApp';
import { useRodeScale } from '../../hooks/useFleet';
import { t } from '../../i18n';
import { rodeSchema, type Rode } from '../../lib/boat/gear';
import { suggestGear } from '../../lib/boat/suggest';
import { systemOf } from '../../lib/rode/lengths';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { Editor, type GearEditorProps } from './Editor';
import { NameField } from './NameField';
import { RodePartCard, type RodeForm } from './RodePartCard';
import { suggestName, useGearForm } from './useGearForm';

export function RodeEditor({ file: { boat, anchors, rodes }, id }: GearEditorProps) {
  const { fleet } = useApp();
  const scale = useRodeScale(boat.id);
  const saved = rodes.find((rode) => rode.id === id);
  const { chainM } = suggestGear(boat.loaM, systemOf(scale));
  const { chainMm, ropeMm } = suggestGear(boat.loaM, scale.lengthUnit);
  const free = anchors.find((anchor) => rodes.every((rode) => rode.shackledAnchorId !== anchor.id));
  const { form, suggested } = useGearForm<RodeForm>(saved, {
    name: suggestName('rodes', rodes),
    chainM,
    chainMm,
    ropeM: null,
    ropeMm,
    shackledAnchorId: free?.id ?? null,
  });
  const values = useWatch({ control: form.control }) as RodeForm;

  // An empty part is none, and its hidden size may be anything.
  const rode: Rode = {
    ...values,
    id,
    boatId: boat.id,
    chainM: values.chainM ?? 0,
    ropeM: values.ropeM ?? 0,
    chainMm: values.chainMm || 0,
    ropeMm: values.ropeMm || 0,
  };
  const hasNoLength = rodeSchema.safeParse(rode).error?.issues.some(({ message }) => message === 'noLength');

  return (
    <Editor
      what="rodes"
      isNew={!saved}
      form={form}
      objection={hasNoLength ? t('boats.rodes.noLength') : undefined}
      save={() => fleet.saveGear('rodes', rode)}
      deletable={saved}
    >
      <Card>
        <NameField {...suggested('name')} control={form.control} name="name" label={t('boats.field.name')} />
      </Card>
      <RodePartCard part="chain" form={form} scale={scale} suggested={suggested} />
      <RodePartCard part="rope" form={form} scale={scale} suggested={suggested} />
      {anchors.length > 0 && (
        <Card>
          <ChoiceField
            label={t('boats.rodes.shackled')}
            hint={suggested('shackledAnchorId').hint}
            options={[...anchors, undefined]}
            value={anchors.find((anchor) => anchor.id === values.shackledAnchorId)}
            onChange={(anchor) =>
              form.setValue('shackledAnchorId', anchor?.id ?? null, { shouldDirty: true })
            }
            nameOf={(anchor) => anchor?.name ?? t('boats.rodes.loose')}
          />
        </Card>
      )}
    </Editor>
  );
}
