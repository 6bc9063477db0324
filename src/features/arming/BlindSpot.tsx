import { t } from '../../i18n';
import type { FenceType } from '../../lib/fence/berth';
import { Note } from '../../ui/Note';

/** What this kind of fence cannot see. */
export function BlindSpot({ type }: { type: FenceType }) {
  return type === 'circle' ? null : <Note tone="accent" text={t(`arming.blindSpot.${type}`)} />;
}
