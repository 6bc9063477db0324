import { View } from 'react-native';

import { useApp, useSettings } from '../../hooks/useApp';
import { t } from '../../i18n';
import { formatPercent } from '../../i18n/format';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Fill, Row } from '../../ui/Row';
import { Rows } from '../../ui/Rows';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { useOpenReadiness, useReadiness } from '../ready/useReadiness';

/** Never silent: the chime at arming is how a skipper hears that the phone can make a sound. */
const CHIME_PERCENT = { min: 10, max: 100 };

export function AlarmCard() {
  const { settings, runtime } = useApp();
  const volume = useSettings((all) => all.chimeVolume);
  const { ready, summary } = useReadiness();
  return (
    <Card flush label={t('settings.alarm')}>
      <Rows>
        <ListRow
          icon={ready ? 'bell-check' : 'bell-alert'}
          title={t('ready.title')}
          end={<Pill icon={ready ? 'check' : 'alert'} text={summary} alert={ready ? undefined : 'warn'} />}
          onPress={useOpenReadiness()}
        />
        <View style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
          <Row style={{ justifyContent: 'space-between' }}>
            <Text kind="heading">{t('settings.chime')}</Text>
            <Text kind="strong">{formatPercent(volume)}</Text>
          </Row>
          <Text kind="caption">{t('settings.chimeHint')}</Text>
          <Row gap="lg" style={{ paddingTop: space.xs }}>
            <Fill>
              <Slider
                label={t('settings.chime')}
                valueText={formatPercent(volume)}
                range={CHIME_PERCENT}
                step={10}
                value={volume * 100}
                onChange={(percent) => settings.setState({ chimeVolume: percent / 100 })}
                onRelease={runtime.alerts.chime}
              />
            </Fill>
            <IconButton icon="play" label={t('settings.playChime')} onPress={runtime.alerts.chime} />
          </Row>
        </View>
      </Rows>
    </Card>
  );
}
