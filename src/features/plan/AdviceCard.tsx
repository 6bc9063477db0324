import { Fragment, memo } from 'react';

import { t } from '../../i18n';
import { formatDistance } from '../../i18n/format';
import { sizeAtLeast } from '../../lib/boat/sizes';
import type { Advice } from '../../lib/plan/advice';
import { scaleOf } from '../../lib/plan/input';
import type { PlanResult } from '../../lib/plan/result';
import type { RodeScale } from '../../lib/rode/lengths';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Fill, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { formatSize } from '../boats/words';
import { formatRode } from '../rode/words';
import { gearName } from './words';

const ICONS: Record<Advice['kind'], IconName> = {
  shackle: 'link-variant',
  dropOff: 'map-marker-distance',
  snubber: 'sine-wave',
  noSnubber: 'sine-wave',
  unloadWindlass: 'cog-outline',
  cleatRope: 'cog-outline',
  ropeOnRoller: 'shield-half-full',
};

function describeAdvice(advice: Advice, scale: RodeScale): string {
  const unit = scale.lengthUnit;
  switch (advice.kind) {
    case 'shackle':
      return t('plan.advice.shackle', { anchor: advice.anchor.name, rode: advice.rode.name });
    case 'dropOff':
      return t('plan.advice.dropOff', { distance: formatDistance(advice.fromSternM, unit) });
    case 'snubber': {
      const length = formatDistance(advice.lengthM, unit);
      if (advice.leastRopeMm === null) return t('plan.advice.snubber', { length });
      const size = formatSize('rope', sizeAtLeast('rope', advice.leastRopeMm, unit).mm);
      return t('plan.advice.sizedSnubber', { length, size });
    }
    case 'ropeOnRoller':
      return t('plan.advice.ropeOnRoller', {
        length: formatRode(advice.ropeM, scale.unit === 'shot' ? { ...scale, unit } : scale),
      });
    default:
      return t(`plan.advice.${advice.kind}`);
  }
}

const Line = memo(function Line({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} colour="accent" size={20} />
      <Fill>
        <Text>{text}</Text>
      </Fill>
    </Row>
  );
});

/** How to lie this way, then what to do with each rode that is out. */
export function AdviceCard({ plan: { input, rigs, advice } }: { plan: PlanResult }) {
  const { mode, storm } = input.conditions;
  const isV = storm && rigs.length > 1 && mode !== 'bahamian';
  return (
    <Card label={t('plan.advice.title')}>
      {!(isV && mode === 'regular') && <Line icon="anchor" text={t(`plan.lying.${mode}`)} />}
      {isV && <Line icon="weather-windy" text={t('plan.lying.storm')} />}
      {rigs.map((rig, index) => (
        <Fragment key={index}>
          {rigs.length > 1 && <Text kind="strong">{gearName(rig)}</Text>}
          {advice
            .filter(({ rode }) => rode.id === rig.rodeId)
            .map((each) => (
              <Line key={each.kind} icon={ICONS[each.kind]} text={describeAdvice(each, scaleOf(input))} />
            ))}
        </Fragment>
      ))}
    </Card>
  );
}
