import { useApp, useSettings } from '../../hooks/useApp';
import { t } from '../../i18n';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { Rows } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import { UnitChoice } from './UnitChoice';

export function DisplayCards() {
  const { settings, services } = useApp();
  const { night, satellite } = useSettings((all) => ({ night: all.night, satellite: all.satellite }));
  return (
    <>
      <Card flush label={t('settings.display')}>
        <Rows>
          <SwitchRow
            icon="weather-night"
            title={t('settings.night')}
            detail={t('settings.nightHint')}
            on={night}
            onChange={(on) => settings.setState({ night: on })}
          />
          <SwitchRow
            icon="satellite-variant"
            title={t('settings.satellite')}
            detail={t(services.satellite ? 'settings.satelliteHint' : 'settings.noSatellite')}
            on={satellite}
            onChange={(on) => settings.setState({ satellite: on })}
          />
        </Rows>
      </Card>
      <Card label={t('settings.units')}>
        <UnitChoice />
        <Text kind="caption">{t('settings.unitsHint')}</Text>
      </Card>
    </>
  );
}
