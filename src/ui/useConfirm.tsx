import { useOpenSheet } from '../hooks/useApp';
import { t } from '../i18n';
import { space } from '../theme/tokens';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  text: string;
  yes: string;
  no?: string;
}

/** Asks before something that is risky or cannot be undone. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const openSheet = useOpenSheet();
  return async ({ title, text, yes, no = t('common.cancel') }) => {
    const answer = await openSheet<boolean>((finish) => (
      <Sheet
        title={title}
        footer={
          // No lands where a screen's pinned buttons are, so a double tap never says yes.
          <>
            <Button kind="plain" label={no} onPress={() => finish(false)} />
            <Button kind="danger" label={yes} onPress={() => finish(true)} />
          </>
        }
      >
        <Text style={{ paddingHorizontal: space.xs }}>{text}</Text>
      </Sheet>
    ));
    return answer === true;
  };
}

export function useAskToDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsaved.title'),
      text: t('common.unsaved.text'),
      yes: t('common.unsaved.yes'),
      no: t('common.unsaved.no'),
    });
}
