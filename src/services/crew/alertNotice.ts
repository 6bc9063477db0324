import { t } from '../../i18n';
import { wakes, type AlertKind } from '../../lib/crew/alerts';
import type { Notice } from '../ports';

export const CREW_SIREN_NOTICE = 'crew.siren';
export const CREW_CHIME_NOTICE = 'crew.chime';

/** The app and a gateway's client post the same notice under the same id, so that one replaces the other. */
export function alertNotice(kind: AlertKind): Notice {
  const words = { title: t(`crew.alert.${kind}.title`), body: t(`crew.alert.${kind}.body`), at: null };
  return wakes(kind)
    ? { ...words, id: CREW_SIREN_NOTICE, tone: 'siren', mutable: true }
    : { ...words, id: CREW_CHIME_NOTICE, tone: 'chime', mutable: false };
}
