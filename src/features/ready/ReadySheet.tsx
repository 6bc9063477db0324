import { useEffect } from 'react';

import { useApp } from '../../hooks/useApp';
import { useIsSeen } from '../../hooks/useIsSeen';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { failedChecks, findingsOn } from '../../lib/watch/readiness';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { FaultNote } from './FaultNote';

export function ReadySheet({ onDone }: { onDone: () => void }) {
  const { runtime, soundTest, settings } = useApp();
  const { facts, battery } = useLive(runtime.readiness.condition, (condition) => condition);
  const testing = useLive(soundTest.ringing, (ringing) => ringing);

  const seen = useIsSeen();

  useEffect(() => {
    settings.setState({ readinessSeen: true });
    return () => soundTest.set(false);
  }, [settings, soundTest]);

  // Volume keys and a charging cable change things without the app ever leaving the screen.
  useEffect(
    () => (seen ? runtime.phone.clock.everySecond(() => void runtime.readiness.refresh()) : undefined),
    [runtime, seen],
  );

  const findings = facts ? findingsOn(facts, battery) : [];
  const failing = failedChecks(findings);
  const passing = findings.filter(({ passed }) => passed);
  const verdict = failing.length > 0 ? t('ready.faults', { count: failing.length }) : t('ready.allWell');

  return (
    <Sheet
      title={t('ready.title')}
      subtitle={facts ? verdict : t('ready.unknown')}
      footer={
        <Button kind={failing.length > 0 ? 'plain' : 'primary'} label={t('ready.done')} onPress={onDone} />
      }
    >
      {failing.map((check) => (
        <FaultNote key={check} check={check} />
      ))}
      <Card>
        <Button
          small
          kind={testing ? 'danger' : 'outline'}
          icon={testing ? 'stop' : 'bullhorn-outline'}
          label={t(testing ? 'ready.stopTest' : 'ready.test')}
          onPress={() => soundTest.set(!testing)}
        />
        <Text kind="caption">{t('ready.ringer')}</Text>
      </Card>
      {passing.length > 0 && (
        <Card label={t('ready.inOrder')}>
          <Row wrap align="flex-start">
            {passing.map(({ check }) => (
              <Row key={check} align="flex-start" style={{ flexBasis: 150, flexGrow: 1 }}>
                <Icon name="check-circle" size={18} colour="good" />
                <Text kind="caption" colour="text">
                  {t(`ready.${check}.passed`)}
                </Text>
              </Row>
            ))}
          </Row>
        </Card>
      )}
    </Sheet>
  );
}
