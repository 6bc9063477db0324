import { CrewJoin } from '../features/crew/CrewJoin';
import { CrewWatch } from '../features/crew/CrewWatch';
import { useCrewWord, useFollowing } from '../features/crew/useFollowing';

export function CrewScreen() {
  const event = useFollowing((subscription) => subscription.event);
  const word = useCrewWord();
  return event && word ? <CrewWatch event={event} word={word} /> : <CrewJoin />;
}
