import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { choosing } from '../../lib/plan';
import { scaleOf } from '../../lib/plan/input';
import type { PlanResult } from '../../lib/plan/result';
import type { Rig } from '../../lib/plan/rig';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Rows } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import { dotted } from '../boats/words';
import { describePayout } from '../rode/words';
import { describeReason, formatMargin, gearName, placeOf, VERDICT_TONES } from './words';

/** Twenty anchors on twenty rodes make 400 pairings, so they come a few at a time. */
const FIRST_SHOWN = 3;
const MORE_SHOWN = 10;

function Score({ rig: { marginRatio, verdict } }: { rig: Rig }) {
  const colour = VERDICT_TONES[verdict];
  return (
    <View style={styles.score}>
      {marginRatio !== null && (
        <Text kind="heading" colour={colour}>
          {formatMargin(marginRatio)}
        </Text>
      )}
      <Text kind="small" colour={colour}>
        {t(`plan.verdict.${verdict}`)}
      </Text>
    </View>
  );
}

export function Alternatives({ plan, isOwnChoice }: { plan: PlanResult; isOwnChoice: boolean }) {
  const { fleet } = useApp();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [replacing, setReplacing] = useState(0);
  const { input, rigs, alternatives } = plan;
  if (alternatives.length === 0 && !isOwnChoice) return null;

  const scale = scaleOf(input);
  const isPair = rigs.length > 1;
  return (
    <Card flush label={t('plan.others.title')}>
      <Rows>
        <View style={styles.head}>
          <Text kind="caption">{t('plan.others.how')}</Text>
          {isPair && (
            <ChoiceField
              label={t('plan.others.swap')}
              options={[0, 1]}
              value={replacing}
              onChange={setReplacing}
              nameOf={(index) => t(`plan.answer.${placeOf(index, 2)}`)}
            />
          )}
          {isOwnChoice && (
            <Button
              small
              kind="outline"
              icon="restore"
              label={t('plan.others.reset')}
              onPress={() => fleet.choose(input.boat.id, [])}
            />
          )}
        </View>
        {alternatives.slice(0, shown).map(({ rig, reason }, rank) => (
          <ListRow
            key={rank}
            title={gearName(rig)}
            detail={dotted(describePayout(rig.planned, scale), describeReason(reason, scale))}
            end={<Score rig={rig} />}
            onPress={() => fleet.choose(input.boat.id, choosing(plan, rig, isPair ? replacing : 0))}
          />
        ))}
        {alternatives.length > shown && (
          <ListRow
            title={t('plan.others.more', { count: alternatives.length - shown })}
            end={<Icon name="chevron-down" colour="muted" />}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Rows>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  score: { alignItems: 'flex-end' },
});
