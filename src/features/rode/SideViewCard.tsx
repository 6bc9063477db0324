import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import { scaleOf } from '../../lib/plan/input';
import type { PlanResult } from '../../lib/plan/result';
import type { Rig } from '../../lib/plan/rig';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { formatWindLimit } from '../plan/words';
import { RodeLine } from './RodeLine';
import { SidePicture } from './SidePicture';
import { formatRode } from './words';

/** The slider's end, unless the plan is for more. */
const STORM_KN = 60;

interface Props {
  plan: PlanResult;
  /** As planned. It sets the scene while what is out is not known. */
  planned: Rig;
  dropped: Rig | undefined;
  /** Under the slider. */
  children?: ReactNode;
}

/** The rode that is out, in a wind that the skipper can try. The slider changes only the drawing. */
export function SideViewCard({ plan, planned, dropped, children }: Props) {
  const gustKn = plan.input.conditions.windKn;
  const [windKn = gustKn, setWindKn] = useState<number>();
  const wind = formatQuantity(windKn, 'kn');
  const liftsKn = dropped?.straightWindKn ?? null;
  return (
    <Card flush>
      <SidePicture plan={plan} rig={dropped ?? planned} windKn={windKn} showsRode={dropped !== undefined} />
      <View style={styles.controls}>
        <Row wrap style={styles.legend}>
          {dropped &&
            (['chain', 'rope'] as const)
              .filter((part) => dropped.out[`${part}M`] > 0)
              .map((part) => (
                <Row key={part}>
                  <Svg aria-hidden width={24} height={8}>
                    <RodeLine part={part} d="M3 4H21" />
                  </Svg>
                  <Text kind="caption" colour="text">
                    {t('rode.legend', {
                      length: formatRode(dropped.out[`${part}M`], scaleOf(plan.input)),
                      part: t(`rode.part.${part}`),
                    })}
                  </Text>
                </Row>
              ))}
        </Row>
        <Row wrap style={styles.winds}>
          <Text kind="label">{t('rode.drawnIn', { wind })}</Text>
          {liftsKn !== null && (
            <Text kind="label">{t('rode.liftsAt', { wind: formatWindLimit(liftsKn) })}</Text>
          )}
        </Row>
        <Slider
          label={t('rode.wind')}
          valueText={wind}
          range={{ min: 0, max: Math.max(STORM_KN, Math.ceil(gustKn)) }}
          step={1}
          value={windKn}
          onChange={setWindKn}
        />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingTop: space.sm },
  legend: { minHeight: 18, columnGap: space.lg, rowGap: 0, marginBottom: space.md },
  winds: { justifyContent: 'space-between' },
});
