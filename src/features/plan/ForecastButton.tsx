import { useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import { askForGust, type Forecast, type WindSource } from '../../services/wind';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

export function ForecastButton({ boatId, source }: { boatId: string; source: WindSource }) {
  const { fleet, runtime } = useApp();
  const [forecast, setForecast] = useState<Forecast | 'waiting' | null>(null);
  const typedKn = () => fleet.files.getState()[boatId]?.entries.windKn;

  async function ask() {
    const beforeKn = typedKn();
    setForecast('waiting');
    const answer = await askForGust(source, runtime.phone.clock);
    setForecast(answer);
    // A wind typed while waiting is the skipper's last word.
    if (typeof answer === 'number' && Object.is(typedKn(), beforeKn)) fleet.enter(boatId, { windKn: answer });
  }

  const isWaiting = forecast === 'waiting';
  return (
    <>
      <Button
        small
        kind="plain"
        icon="weather-windy"
        label={t(isWaiting ? 'plan.forecast.waiting' : 'plan.forecast.fetch')}
        disabled={isWaiting}
        onPress={() => void ask()}
      />
      {forecast !== null && !isWaiting && (
        <Text kind="caption" role="status">
          {typeof forecast === 'number'
            ? t('plan.forecast.given', { wind: formatQuantity(forecast, 'kn') })
            : t(`plan.forecast.${forecast}`)}
        </Text>
      )}
    </>
  );
}
