import { useEffect, useEffectEvent, useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { t } from '../../i18n';
import type { Rig } from '../../lib/plan/rig';
import { payoutRange, steppedM, type RodeScale } from '../../lib/rode/lengths';
import { within } from '../../lib/units/range';
import { space, type } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { QuantityInput } from '../../ui/QuantityInput';
import { Fill, Row } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { gearName, type placeOf } from '../plan/words';
import { MarkChoice } from './MarkChoice';
import { describePayout, rodeFieldProps } from './words';

interface Props {
  rig: Rig;
  place: ReturnType<typeof placeOf>;
  scale: RodeScale;
  /** Undefined is as planned, null an empty field, and NaN one that cannot be read. */
  reportedM: number | null | undefined;
  onReport: (lengthM: number | null | undefined) => void;
  /** How often arming has been stopped for want of a length. */
  refusals: number;
}

export function PayoutCard({ rig, place, scale, reportedM, onReport, refusals }: Props) {
  const { rode, planned } = rig;
  const range = payoutRange(rode);
  const lengthM = reportedM === undefined ? planned.lengthM : reportedM;
  const soundM = within(range).safeParse(lengthM).data;

  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const pointAtFault = useEffectEvent(() => soundM ?? input.current?.focus());
  useEffect(() => {
    if (refusals > 0) pointAtFault();
  }, [refusals]);

  return (
    <Card style={styles.card}>
      {place !== 'only' && <Text kind="strong">{gearName(rig)}</Text>}
      <Row align="flex-start">
        <Fill>
          <QuantityInput
            {...rodeFieldProps(scale)}
            ref={input}
            selectTextOnFocus
            label={t(`rode.paidOut.${place}`)}
            range={range}
            value={lengthM}
            onChange={onReport}
            // The rode may have been shortened since the length was typed.
            insists={refusals > 0 || (lengthM ?? 0) > range.max}
            style={styles.length}
          />
        </Fill>
        <View style={styles.stepper}>
          <Stepper
            lessLabel={t(`rode.less.${place}`)}
            moreLabel={t(`rode.more.${place}`)}
            onStep={(way) => onReport(steppedM(soundM ?? planned.lengthM, way, rode, scale))}
          />
        </View>
      </Row>
      <MarkChoice
        marks={scale.marks.filter(({ distanceM }) => distanceM <= range.max)}
        lengthM={lengthM}
        onChange={onReport}
      />
      {reportedM === undefined ? (
        <Text kind="caption">{t('rode.asPlanned')}</Text>
      ) : (
        <Button
          small
          kind="plain"
          icon="restore"
          label={t('rode.usePlan', { length: describePayout(planned, scale) })}
          onPress={() => onReport(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  length: { fontSize: type.title.fontSize, fontWeight: type.title.fontWeight },
  // Level with the field, under its label.
  stepper: { paddingTop: type.label.lineHeight + space.xs + 1 },
});
