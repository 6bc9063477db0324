import { useApp, useOpenSheet } from '../../hooks/useApp';
import { t } from '../../i18n';
import { mentionsInvite } from '../../lib/crew/invite';
import { Note } from '../../ui/Note';
import { Sheet } from '../../ui/Sheet';
import { InviteSheet } from './InviteSheet';

/** Opens a pasted or linked invite, and asks before it joins. It settles with whether this phone now follows it. */
export function useInvite(): (text: string) => Promise<boolean> {
  const { crew } = useApp();
  const openSheet = useOpenSheet();

  async function refuse(reason: 'none' | 'damaged' | 'cipher') {
    await openSheet(() => (
      <Sheet title={t('crew.invite.failed')}>
        <Note tone="warn" text={t(`crew.invite.${reason}`)} />
      </Sheet>
    ));
    return false;
  }

  return async (text) => {
    if (!mentionsInvite(text)) return refuse('none');
    const invite = await crew.openInvite(text).catch(() => undefined);
    if (!invite) return refuse(invite === null ? 'damaged' : 'cipher');

    const { keys, event } = invite;
    const joins =
      keys.keyHash === crew.following.view.getState().subscription?.keyHash ||
      (await openSheet<boolean>((finish) => (
        <InviteSheet code={keys.code} event={event} onAnswer={finish} />
      )));
    if (joins) crew.following.join(keys, event);
    return joins === true;
  };
}
