import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useFrame } from '../../hooks/useFrame';
import { t } from '../../i18n';
import { scaleOf } from '../../lib/plan/input';
import type { BoatFile } from '../../store/boatFile';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { Note } from '../../ui/Note';
import { Scroller } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { ArmingButton } from '../arming/ArmingButton';
import { ArmingCards, ArmingPlot } from '../arming/ArmingCards';
import { summaryOf } from '../plan/VerdictStrip';
import { gearName, placeOf, VERDICT_TONES } from '../plan/words';
import { DropFigures } from './DropFigures';
import { PayoutCard } from './PayoutCard';
import { SideViewCard } from './SideViewCard';
import { useDrop } from './useDrop';

interface Props {
  file: BoatFile;
  onBack: () => void;
}

export function RodeDrop({ file, onBack }: Props) {
  const { fleet } = useApp();
  const { wide, short } = useFrame();
  const { plan, dropped, refusals, canArm, arming } = useDrop(file, onBack);
  const [picked, setPicked] = useState(0);
  const { rigs } = plan;
  const title = t(arming.type === 'ball' ? 'rode.mooring' : 'rode.title');

  if (!canArm) {
    return (
      <Screen
        title={title}
        onBack={onBack}
        footer={<Button label={t('rode.noPlan.back')} onPress={onBack} />}
      >
        <EmptyState icon="ruler" title={t('rode.noPlan.title')} text={t('rode.noPlan.text')} />
      </Screen>
    );
  }

  const drawn = picked < rigs.length ? picked : 0;
  const planned = rigs[drawn];
  const sideView = planned && (
    <SideViewCard plan={plan} planned={planned} dropped={dropped.rigs[drawn]}>
      {rigs.length > 1 && (
        <View style={styles.which}>
          <Choice
            label={t('rode.drawn')}
            options={[0, 1]}
            value={drawn}
            onChange={setPicked}
            nameOf={(index) => t(`plan.answer.${placeOf(index, 2)}`)}
          />
        </View>
      )}
    </SideViewCard>
  );
  const worst = dropped.warnings.find(({ kind }) => kind !== 'badInput');
  const warning = worst && <Note small tone={VERDICT_TONES[dropped.verdict]} text={summaryOf(dropped)} />;
  const aside = (
    <Scroller contentContainerStyle={styles.aside}>
      {sideView}
      <Card flush style={styles.plot}>
        <ArmingPlot arming={arming} />
      </Card>
    </Scroller>
  );

  return (
    <Screen
      title={title}
      subtitle={planned && rigs.length === 1 ? gearName(planned) : file.boat.name}
      onBack={onBack}
      aside={aside}
      footer={<ArmingButton arming={arming} warning={warning} />}
    >
      {!wide && !short && sideView}
      {rigs.map((rig, index) => (
        <PayoutCard
          key={rig.rodeId}
          rig={rig}
          place={placeOf(index, rigs.length)}
          scale={scaleOf(plan.input)}
          reportedM={file.paidOutM[rig.rodeId]}
          refusals={refusals}
          onReport={(lengthM) => {
            setPicked(index);
            fleet.report(file.boat.id, rig.rodeId, lengthM);
          }}
        />
      ))}
      {!wide && short && sideView}
      <DropFigures dropped={dropped} preview={arming.preview} />
      <ArmingCards arming={arming} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  aside: { gap: space.sm, padding: space.md },
  plot: { flexGrow: 1 },

  which: { paddingBottom: space.md },
});
