import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApp, useOpenSheet, useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { fenceTypeOf, type Berth } from '../../lib/fence/berth';
import { leastTrimM, trimmed } from '../../lib/fence/fence';
import { trespassOf } from '../../lib/fence/objections';
import { STEP_M } from '../../lib/fence/steps';
import { SLACK_M } from '../../lib/units/units';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useConfirm } from '../../ui/useConfirm';
import { describeTrespass, fenceSum, fenceTitle } from '../arming/words';
import { AdjustSheet } from './AdjustSheet';

/** The fence and its sum, with − and +. A tap opens everything else that can be changed while armed. */
export function FenceCard({ berth }: { berth: Berth }) {
  const { watch } = useApp();
  const unit = useUnit();
  const confirm = useConfirm();
  const openSheet = useOpenSheet();
  const [tightening, setTightening] = useState(false);
  const tightest = berth.trimM - leastTrimM(berth) < SLACK_M;

  async function step(way: -1 | 1) {
    setTightening(way < 0);
    if (way < 0 && tightest) return;
    const next = trimmed(berth, way * STEP_M[unit]);
    const fix = watch.view.getState().watch?.fix;
    const trespass = way < 0 && fix ? trespassOf(next, fix) : null;
    const text = trespass?.kind === 'outside' && describeTrespass(trespass, unit);
    if (text && !(await confirm({ title: t('arming.trespass.title'), text, yes: t('watch.tightenAnyway') })))
      return;
    watch.edit('fence', next);
  }

  return (
    <Card flush aria-live="polite">
      {/* Above the buttons, so that they stay under the thumb when it appears. */}
      {tightest && tightening && (
        <Text kind="caption" colour="text" style={styles.why}>
          {t(fenceTypeOf(berth) === 'ring' ? 'watch.tightestRing' : 'watch.tightest')}
        </Text>
      )}
      <Row style={styles.row}>
        <Touchable
          onPress={() => void openSheet((finish) => <AdjustSheet berth={berth} onChosen={finish} />)}
          style={styles.sum}
        >
          <Row gap="sm">
            <Text kind="heading">{fenceTitle(berth, unit)}</Text>
            <Icon name="tune-variant" size={18} colour="accent" />
          </Row>
          <Text kind="caption">{fenceSum(berth, unit)}</Text>
        </Touchable>
        <Stepper
          lessLabel={t('watch.tighten')}
          moreLabel={t('watch.widen')}
          onStep={(way) => void step(way)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: space.sm },
  sum: {
    flex: 1,
    minHeight: 64,
    justifyContent: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  why: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
