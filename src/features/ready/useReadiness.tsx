import { useApp, useOpenSheet } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { failingIn } from '../../services/runtime/readiness';
import { ReadySheet } from './ReadySheet';

export function useOpenReadiness(): () => void {
  const openSheet = useOpenSheet();
  return () => void openSheet((finish) => <ReadySheet onDone={finish} />);
}

/** The answer to "Will it wake me?" in a word or two. */
export function useReadiness(): { ready: boolean; summary: string } {
  const count = useLive(useApp().runtime.readiness.condition, (condition) =>
    condition.facts ? failingIn(condition).length : null,
  );
  if (count === null) return { ready: false, summary: t('ready.chipUnknown') };
  return {
    ready: count === 0,
    summary: count > 0 ? t('ready.chipFaults', { n: count }) : t('ready.chipReady'),
  };
}
