import { useApp, useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { LENGTH_UNITS } from '../../lib/units/units';
import { Choice } from '../../ui/Choice';

export function UnitChoice({ brief }: { brief?: boolean }) {
  const { settings } = useApp();
  return (
    <Choice
      label={t('settings.units')}
      options={LENGTH_UNITS}
      value={useUnit()}
      onChange={(unit) => settings.setState({ unit })}
      nameOf={(unit) => t(brief ? `units.${unit}` : `settings.unit.${unit}`)}
    />
  );
}
