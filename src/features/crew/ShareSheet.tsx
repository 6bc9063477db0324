import { useApp } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { isShared, TARGETS } from '../../lib/crew/share';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { Note } from '../../ui/Note';
import { Rows } from '../../ui/Rows';
import { Sheet } from '../../ui/Sheet';
import { useConfirm } from '../../ui/useConfirm';
import { InviteActions } from './InviteActions';
import { InviteCard } from './InviteCard';
import { SentAlerts } from './SentAlerts';
import { ShareNotes } from './ShareNotes';

export function ShareSheet() {
  const { crew, services } = useApp();
  const { sharing } = crew;
  const ports = services.crew;
  const confirm = useConfirm();
  const { share, words } = useLive(sharing.view, (view) => view);
  const invite = useLive(sharing.invite, (link) => link);
  const unsealed = useLive(sharing.troubles, (all) => all.includes('invite') && !all.includes('lost'));
  const targets = TARGETS.filter((target) => ports[target]);

  async function renew() {
    const question = { title: t('crew.share.renew.title'), text: t('crew.share.renew.text') };
    if (await confirm({ ...question, yes: t('crew.share.renew.yes') })) sharing.renew();
  }

  return (
    <Sheet
      title={t('crew.share.title')}
      subtitle={t(isShared(share) ? 'crew.share.sealed' : 'crew.share.private')}
      footer={<InviteActions key={share?.code} invite={invite} />}
    >
      <ShareNotes />
      {unsealed && <Note tone="danger" text={t('crew.share.trouble.invite')} />}
      {!ports.relay && <Note tone="warn" icon="bell-off-outline" text={t('crew.share.noRelay')} />}
      {share && targets.length > 0 && (
        <Card flush>
          <Rows>
            {targets.map((target) => (
              <SwitchRow
                key={target}
                title={t(`crew.share.${target}.title`)}
                detail={t(`crew.share.${target}.${share.on[target] ? 'on' : 'off'}`)}
                on={share.on[target]}
                onChange={(on) => sharing.setTarget(target, on)}
              />
            ))}
          </Rows>
        </Card>
      )}
      {share && words && <InviteCard code={share.code} words={words} invite={invite} />}
      {share?.on.relay &&
        (ports.gateway ? (
          <SentAlerts alerts={share.alerts} />
        ) : (
          <Note tone="warn" text={t('crew.share.noGateway')} />
        ))}

      {share && (
        <Button
          small
          kind="plain"
          icon="autorenew"
          label={t('crew.share.renew.button')}
          onPress={() => void renew()}
        />
      )}
    </Sheet>
  );
}
