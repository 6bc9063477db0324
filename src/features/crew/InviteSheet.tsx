import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { spacedCode } from '../../lib/crew/code';
import type { CrewEvent } from '../../lib/crew/event';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Plot } from '../plot/Plot';
import { boatName } from './words';

interface Props {
  code: string;
  event: CrewEvent;
  onAnswer: (joins: boolean) => void;
}

export function InviteSheet({ code, event, onAnswer }: Props) {
  const { crew } = useApp();
  return (
    <Sheet
      title={t('crew.invite.title')}
      subtitle={t('crew.invite.from', { name: boatName(event), code: spacedCode(code) })}
      footer={
        <Row align="stretch">
          <Button label={t('crew.join.button')} onPress={() => onAnswer(true)} style={{ flex: 3 }} />
          <Button
            kind="plain"
            label={t('crew.invite.no')}
            onPress={() => onAnswer(false)}
            style={{ flex: 2 }}
          />
        </Row>
      }
    >
      {crew.isFollowing() && <Note tone="warn" text={t('crew.invite.replaces')} />}
      {!crew.following.hasRelay && (
        <Note tone="warn" icon="bell-off-outline" text={t('crew.notes.noRelay')} />
      )}
      <Card flush>
        <Plot fence={event.fence} loaM={event.loaM} boat={event.boat} colour="muted" />
      </Card>
    </Sheet>
  );
}
