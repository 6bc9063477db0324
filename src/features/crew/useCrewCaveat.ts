import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { isShared } from '../../lib/crew/share';

/** Adds to a question about ending the watch that its crew will be cut off, if it has any. */
export function useCrewCaveat(): (text: string) => string {
  const { view } = useApp().crew.sharing;
  return (text) => (isShared(view.getState().share) ? `${text} ${t('crew.share.willEnd')}` : text);
}
