import { useForm, useWatch } from 'react-hook-form';

import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { fenceTypeOf } from '../../lib/fence/berth';
import { answersOf, quickTackle, type QuickStart } from '../../lib/fence/quickStart';
import { Card } from '../../ui/Card';
import { ChangeSheet, type ChangeProps } from '../arming/ChangeSheet';
import { TackleFields } from '../arming/TackleFields';

export function RodeSheet({ berth, onChange }: ChangeProps) {
  const unit = useUnit();
  const { control, setValue, handleSubmit } = useForm({ defaultValues: answersOf(berth) });
  const rodes = quickTackle(useWatch({ control }) as QuickStart, berth.boat)?.rodes;
  const next = { ...berth, rodes: rodes ?? berth.rodes };
  const type = fenceTypeOf(berth);

  /** With rope out, all the chain is out already: whatever is veered or hauled is rope. */
  function followWithRope(index: 0 | 1, outM: number | null) {
    const was = berth.rodes[index];
    if (outM && was && was.ropeM > 0) setValue(`rodes.${index}.ropeM`, Math.max(0, outM - was.chainM));
  }

  return (
    <ChangeSheet
      title={t(type === 'ball' ? 'watch.adjust.pennant' : 'watch.adjust.rode')}
      subtitle={t('watch.adjust.meanwhile')}
      next={next}
      onConfirm={() => void handleSubmit(() => onChange(next))()}
    >
      <Card>
        <TackleFields
          control={control}
          type={type}
          tackle={next}
          rodeUnit={unit}
          onOutTyped={followWithRope}
        />
      </Card>
    </ChangeSheet>
  );
}
