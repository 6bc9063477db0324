import { useForm, useWatch } from 'react-hook-form';

import { t } from '../../i18n';
import { BERTH_RANGES, sectorSchema, type Sector } from '../../lib/fence/berth';
import { sectorSpanDeg } from '../../lib/fence/fence';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { QuantityField } from '../../ui/QuantityField';
import { Fill, Row } from '../../ui/Row';
import { ChangeSheet, type ChangeProps } from './ChangeSheet';

type Bearings = Record<keyof Sector, number | null>;

function objection(toDeg: number, { fromDeg }: Bearings): string | undefined {
  return fromDeg !== null && sectorSpanDeg({ fromDeg, toDeg }) === 0 ? t('arming.sector.empty') : undefined;
}

/** The sector, typed as two bearings or dragged on the plot; each follows the other. */
export function SectorSheet({ berth, onChange }: ChangeProps) {
  const { control, reset, handleSubmit } = useForm<Bearings>({
    defaultValues: berth.sector ?? { fromDeg: null, toDeg: null },
  });
  const next = { ...berth, sector: sectorSchema.safeParse(useWatch({ control })).data ?? null };
  const bearing = { control, unit: 'deg', range: BERTH_RANGES.bearingDeg } as const;

  return (
    <ChangeSheet
      title={t('arming.sector.title')}
      subtitle={t('arming.sector.how')}
      next={next}
      onSector={reset}
      otherAction={
        berth.sector && (
          <Button
            kind="plain"
            label={t('arming.sector.remove')}
            onPress={() => onChange({ ...berth, sector: null })}
          />
        )
      }
      onConfirm={() => void handleSubmit(() => onChange(next))()}
    >
      <Card>
        <Row gap="md" align="flex-start">
          <Fill>
            <QuantityField {...bearing} name="fromDeg" label={t('arming.sector.from')} />
          </Fill>
          <Fill>
            <QuantityField {...bearing} name="toDeg" label={t('arming.sector.to')} objection={objection} />
          </Fill>
        </Row>
      </Card>
    </ChangeSheet>
  );
}
