import { useApp, useUnit, useWatch } from '../../hooks/useApp';
import { statusOf, type Status } from '../../lib/watch/status';
import { statusDetail } from './statusDetail';

/** Null while disarmed. */
export function useStatus(): Status | null {
  const { clock } = useApp().runtime.phone;
  return useWatch(({ watch }) => watch && statusOf(watch, clock.now()));
}

export function useStatusDetail(status: Status): string {
  const unit = useUnit();
  return useWatch(({ watch, recent }) => (watch ? statusDetail(status, watch, recent, unit) : ''));
}
