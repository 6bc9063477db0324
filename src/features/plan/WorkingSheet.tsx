import { StyleSheet } from 'react-native';

import { useBoatFile } from '../../hooks/useFleet';
import { t } from '../../i18n';
import type { PlanResult } from '../../lib/plan/result';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Note } from '../../ui/Note';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { workingSteps } from './workingSteps';

/** The suggestible fields that these sums rest on. */
const IN_THE_SUMS = ['bowRollerM', 'sounderRef', 'windage'] as const;

export function WorkingSheet({ plan }: { plan: PlanResult }) {
  const suggested = useBoatFile(plan.input.boat.id)?.boat.suggested;
  const fields = IN_THE_SUMS.filter((field) => suggested?.includes(field))
    .map((field) => t(`plan.working.guessed.${field}`))
    .join(', ');
  return (
    <Sheet title={t('plan.working.title')}>
      {fields !== '' && (
        <Note tone="accent" icon="lightbulb-on-outline" text={t('plan.working.suggested', { fields })} />
      )}
      {workingSteps(plan).map(({ title, sum, notes, basis }, index) => (
        <Card key={index} style={styles.step}>
          <Row wrap style={styles.head}>
            <Text kind="label">{title}</Text>
            {basis && (
              <Pill
                icon={basis === 'tested' ? 'flask-outline' : 'approximately-equal'}
                text={t(`plan.working.${basis}`)}
              />
            )}
          </Row>
          <Text kind="strong">{sum}</Text>
          {notes.filter(Boolean).map((note, line) => (
            <Text key={line} kind="caption">
              {note}
            </Text>
          ))}
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ step: { gap: space.xs }, head: { justifyContent: 'space-between' } });
