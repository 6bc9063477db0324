import { useApp, useOpenSheet } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { isShared } from '../../lib/crew/share';
import { IconButton } from '../../ui/IconButton';
import { ShareSheet } from './ShareSheet';

export function ShareButton() {
  const { sharing } = useApp().crew;
  const openSheet = useOpenSheet();
  const on = useLive(sharing.view, ({ share }) => isShared(share));

  function open() {
    sharing.makeInvite();
    void openSheet(() => <ShareSheet />);
  }

  return (
    <IconButton
      icon="share-variant"
      label={t(on ? 'crew.share.shared' : 'crew.share.button')}
      lit={on}
      onPress={open}
    />
  );
}
