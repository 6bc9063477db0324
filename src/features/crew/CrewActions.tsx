import { useEffect } from 'react';

import { useApp } from '../../hooks/useApp';
import { useIsSeen } from '../../hooks/useIsSeen';
import { t } from '../../i18n';
import { ringingAlert } from '../../lib/crew/status';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/useConfirm';
import { useFollowing } from './useFollowing';

/** Both act on this phone alone. Only the boat can mute her siren or disarm. */
export function CrewActions() {
  const { following, ownSilence } = useApp().crew;
  const confirm = useConfirm();
  const ringing = useFollowing(ringingAlert);
  const seen = useIsSeen();

  useEffect(() => {
    ownSilence.setState(seen);
    return () => ownSilence.setState(false);
  }, [ownSilence, seen]);

  async function leave() {
    const words = { title: t('crew.leave.title'), text: t('crew.leave.text') };
    if (await confirm({ ...words, yes: t('crew.leave.yes'), no: t('crew.leave.no') })) following.leave();
  }

  return ringing ? (
    <Button kind="danger" icon="volume-off" label={t('crew.silence')} onPress={following.silence} />
  ) : (
    <Button kind="plain" label={t('crew.leave.button')} onPress={() => void leave()} />
  );
}
