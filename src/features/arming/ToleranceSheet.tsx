import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { BERTH_RANGES } from '../../lib/fence/berth';
import { STEP_M } from '../../lib/fence/steps';
import { clamp } from '../../lib/units/range';
import { space, type } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { QuantityField } from '../../ui/QuantityField';
import { Fill, Row } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { ChangeSheet, type ChangeProps } from './ChangeSheet';
import { fenceSum } from './words';

export function ToleranceSheet({ berth, onChange }: ChangeProps) {
  const unit = useUnit();
  const { control, reset, handleSubmit } = useForm({ defaultValues: { toleranceM: berth.toleranceM } });
  const toleranceM = useWatch({ control, name: 'toleranceM' }) || 0;
  const next = { ...berth, toleranceM };

  return (
    <ChangeSheet
      title={t('arming.tolerance.title')}
      subtitle={t('arming.tolerance.what')}
      next={next}
      onConfirm={() => void handleSubmit(() => onChange(next))()}
    >
      <Card>
        <Row align="flex-start">
          <Fill>
            <QuantityField
              optional
              control={control}
              name="toleranceM"
              label={t('arming.tolerance.label')}
              unit={unit}
              range={BERTH_RANGES.toleranceM}
              mostDecimals={1}
            />
          </Fill>
          <View style={{ paddingTop: type.label.lineHeight + space.xs + 1 }}>
            <Stepper
              lessLabel={t('arming.tolerance.less')}
              moreLabel={t('arming.tolerance.more')}
              onStep={(way) =>
                reset({ toleranceM: clamp(toleranceM + way * STEP_M[unit], BERTH_RANGES.toleranceM) })
              }
            />
          </View>
        </Row>
        <Text kind="caption">{fenceSum(next, unit)}</Text>
      </Card>
    </ChangeSheet>
  );
}
