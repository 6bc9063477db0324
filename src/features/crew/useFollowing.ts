import { useApp } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { crewWordOf, type CrewWord } from '../../lib/crew/status';
import type { CrewSubscription } from '../../lib/crew/subscription';

/** Part of the watch that this phone follows, or null when it follows none. */
export function useFollowing<T>(select: (subscription: CrewSubscription, now: number) => T): T | null {
  const { crew, runtime } = useApp();
  return useLive(
    crew.following.view,
    ({ subscription }) => subscription && select(subscription, runtime.phone.clock.now()),
  );
}

export function useCrewWord(): CrewWord | null {
  const { hasRelay } = useApp().crew.following;
  return useFollowing((subscription, now) => crewWordOf(subscription, hasRelay, now));
}
