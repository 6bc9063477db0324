import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useApp, useUnit } from '../../hooks/useApp';
import { useBoatFile, useRodeScale } from '../../hooks/useFleet';
import { t } from '../../i18n';
import { BERTH_RANGES, fenceTypeOf, MODES } from '../../lib/fence/berth';
import { swingsToAnchor } from '../../lib/fence/objections';
import { quickTackle, type QuickStart as Answers } from '../../lib/fence/quickStart';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { QuantityField } from '../../ui/QuantityField';
import { Screen } from '../../ui/Screen';
import { ArmingButton } from '../arming/ArmingButton';
import { ArmingCards, ArmingPlot } from '../arming/ArmingCards';
import { TackleFields } from '../arming/TackleFields';
import { useArming } from '../arming/useArming';
import { SavedBoatCard } from '../boats/SavedBoatCard';
import { UnitChoice } from '../settings/UnitChoice';

const WAYS = [...MODES, 'storm'] as const;

/** Three numbers and a mark arm the watch, with no boat saved and no plan made. */
export function QuickStart({ onBack }: { onBack?: () => void }) {
  const { setup } = useApp();
  const unit = useUnit();
  const form = useForm<Answers>({ defaultValues: setup.getState().quickStart });
  const { control, setValue, handleSubmit, subscribe } = form;
  const answers = useWatch({ control }) as Answers;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setup.setState({ quickStart: values }),
      }),
    [setup, subscribe],
  );

  const type = fenceTypeOf(answers);
  const boat = useBoatFile(answers.boatId)?.boat;
  const scale = useRodeScale(answers.boatId);
  const tackle = boat
    ? quickTackle({ ...answers, loaM: boat.loaM }, { id: boat.id, name: boat.name })
    : quickTackle(answers, null);
  const arming = useArming({ type, tackle, onIncomplete: () => void handleSubmit(() => undefined)() });
  const length = { control, unit, inRow: true, mostDecimals: 1 };

  function lie(way: (typeof WAYS)[number]) {
    setValue('mode', way === 'storm' ? 'regular' : way);
    setValue('storm', way === 'storm');
  }

  return (
    <Screen
      title={t('watch.start.title')}
      subtitle={t('watch.notWatching')}
      onBack={onBack}
      actions={<UnitChoice brief />}
      aside={<ArmingPlot arming={arming} />}
      footer={<ArmingButton arming={arming} />}
    >
      <SavedBoatCard boat={boat} onPick={(boatId) => setValue('boatId', boatId)} />
      <Card label={t('arming.lying')}>
        <Choice
          label={t('arming.lying')}
          options={WAYS}
          value={answers.storm ? 'storm' : answers.mode}
          onChange={lie}
          nameOf={(way) => t(`arming.mode.${way}`)}
        />
      </Card>
      <Card>
        <TackleFields form={form} type={type} scale={scale}>
          {!boat && (
            <QuantityField {...length} name="loaM" label={t('watch.start.loa')} range={BERTH_RANGES.loaM} />
          )}
          {swingsToAnchor(answers) && (
            <QuantityField
              {...length}
              name="depthM"
              label={t('watch.start.depth')}
              range={BERTH_RANGES.depthM}
            />
          )}
        </TackleFields>
      </Card>
      <ArmingCards arming={arming} />
    </Screen>
  );
}
