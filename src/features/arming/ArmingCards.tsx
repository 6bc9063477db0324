import { useApp, useOpenSheet, useUnit } from '../../hooks/useApp';
import { useFrame } from '../../hooks/useFrame';
import { t } from '../../i18n';
import { formatClock, formatDistance } from '../../i18n/format';
import type { Berth } from '../../lib/fence/berth';
import { distanceM } from '../../lib/geo/position';
import { rememberTolerance, UNMARKED } from '../../store/setup';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Reveal } from '../../ui/Page';
import { Fill, Row } from '../../ui/Row';
import { Rows } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { BerthPreview } from './BerthPreview';
import { BlindSpot } from './BlindSpot';
import { MarkFields } from './MarkFields';
import { SectorSheet } from './SectorSheet';
import { ToleranceSheet } from './ToleranceSheet';
import type { Arming } from './useArming';
import { describeSector, fenceSum } from './words';

function MarkCard({ arming: { type, marks, markedAt, toMark, marking } }: { arming: Arming }) {
  const { setup } = useApp();
  const unit = useUnit();
  const confirm = useConfirm();
  const last = marks.at(-1);
  const which = type === 'corridor' ? (['first', 'second', 'both'] as const)[marks.length] : type;

  async function unmark() {
    const question = {
      title: t('arming.unmark.title'),
      text: t('arming.unmark.text'),
      yes: t('arming.unmark.yes'),
    };
    if (await confirm(question)) setup.setState(UNMARKED);
  }

  return (
    <Card label={t(`arming.where.${which ?? 'both'}`)}>
      {last && (
        <Row gap="md">
          <Icon name="check-circle" colour="good" size={26} />
          <Fill>
            <Text kind="heading">
              {t(toMark ? 'arming.firstMarked' : 'arming.marked', { time: formatClock(markedAt ?? 0) })}
            </Text>
            {marking.boat && (
              <Text kind="caption">
                {t('arming.away', { distance: formatDistance(distanceM(last, marking.boat), unit) })}
              </Text>
            )}
          </Fill>
          <Button small kind="plain" label={t('arming.unmark.button')} onPress={() => void unmark()} />
        </Row>
      )}
      {(toMark || type === 'ring') && <MarkFields marking={marking} />}
    </Card>
  );
}

/** For a screen's `aside`. On a narrow screen the cards show the plot themselves. */
export function ArmingPlot({ arming: { preview, marking } }: { arming: Arming }) {
  if (preview) return <BerthPreview berth={preview} boat={marking.boat} />;
  return <EmptyState icon="anchor" title={t('arming.noPreview.title')} text={t('arming.noPreview.text')} />;
}

/** Where the anchor is, the fence that gives, and the skipper's tolerance and sector. */
export function ArmingCards({ arming }: { arming: Arming }) {
  const { setup } = useApp();
  const unit = useUnit();
  const openSheet = useOpenSheet();
  const { wide } = useFrame();
  const { preview, type, marks, marking } = arming;

  async function change(berth: Berth, Editor: typeof SectorSheet) {
    const next = await openSheet<Berth>((finish) => <Editor berth={berth} onChange={finish} />);
    if (!next) return;
    rememberTolerance(setup, next, next.toleranceM);
    setup.setState({ sector: next.sector });
  }

  return (
    <>
      <Reveal when={(marks.length > 0 || marking.method === 'away') && `${marks.length} ${marking.method}`}>
        <MarkCard arming={arming} />
      </Reveal>
      {preview && (
        <Card flush>
          {!wide && <ArmingPlot arming={arming} />}
          <Rows>
            <ListRow
              icon="arrow-expand-horizontal"
              title={t('arming.tolerance.title')}
              detail={fenceSum(preview, unit)}
              onPress={() => void change(preview, ToleranceSheet)}
            />
            {type !== 'ring' && (
              <ListRow
                icon="angle-acute"
                title={t('arming.sector.title')}
                detail={describeSector(preview.sector)}
                onPress={() => void change(preview, SectorSheet)}
              />
            )}
          </Rows>
        </Card>
      )}
      {type !== 'ring' && <BlindSpot type={type} />}
    </>
  );
}
