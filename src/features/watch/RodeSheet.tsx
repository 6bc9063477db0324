import { useForm, useWatch } from 'react-hook-form';

import { useBoatFile, useRodeScale } from '../../hooks/useFleet';
import { t } from '../../i18n';
import { fenceTypeOf } from '../../lib/fence/berth';
import { answersOf, quickTackle, type QuickStart } from '../../lib/fence/quickStart';
import { Card } from '../../ui/Card';
import { ChangeSheet, type ChangeProps } from '../arming/ChangeSheet';
import { TackleFields } from '../arming/TackleFields';

export function RodeSheet({ berth, onChange }: ChangeProps) {
  const file = useBoatFile(berth.boat?.id);
  const scale = useRodeScale(berth.boat?.id);
  const form = useForm({ defaultValues: answersOf(berth) });
  const { control, setValue, handleSubmit } = form;
  const rodes = quickTackle(useWatch({ control }) as QuickStart, berth.boat)?.rodes;
  const next = { ...berth, rodes: rodes ?? berth.rodes };
  const type = fenceTypeOf(berth);

  /** Past the chain's end it is all rope. Rope already out shows where that is, or else the planned rode does. */
  function followWithRope(index: 0 | 1, outM: number | null) {
    const rodeId = file?.plans.find(({ id }) => id === berth.planId)?.rodeIds[index];
    const mixed = [berth.rodes[index], file?.rodes.find(({ id }) => id === rodeId)].find(
      (rode) => rode?.ropeM,
    );
    if (outM && mixed) setValue(`rodes.${index}.ropeM`, Math.max(0, outM - mixed.chainM));
  }

  return (
    <ChangeSheet
      title={t(type === 'ball' ? 'watch.adjust.pennant' : 'watch.adjust.rode')}
      subtitle={t('watch.adjust.meanwhile')}
      next={next}
      onConfirm={() => void handleSubmit(() => onChange(next))()}
    >
      <Card>
        <TackleFields form={form} type={type} scale={scale} onOutTyped={followWithRope} />
      </Card>
    </ChangeSheet>
  );
}
