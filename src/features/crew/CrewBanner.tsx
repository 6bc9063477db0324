import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { lastHeard, type CrewWord } from '../../lib/crew/status';
import { DISARMED_LOOK } from '../watch/Disarmed';
import { STATUS_LOOKS, StatusBanner, type Look } from '../watch/StatusBanner';
import { useFollowing } from './useFollowing';
import { crewDetail } from './words';

const LOOKS: Record<CrewWord, Look> = {
  ...STATUS_LOOKS,
  DISARMED: DISARMED_LOOK,
  STOPPED: { colour: 'muted', icon: 'share-off-outline', filled: false },
  'NO LINK': { colour: 'warn', icon: 'link-variant-off', filled: true },
  WAITING: { colour: 'muted', icon: 'access-point', filled: false },
  'NOT LIVE': { colour: 'muted', icon: 'history', filled: false },
};

/** A link that is lost in an alarm keeps the alarm's colour. */
export function useCrewLook(word: CrewWord): Look {
  const heard = useFollowing((subscription) => lastHeard(subscription)?.word);
  return heard && LOOKS[heard].colour === 'danger'
    ? { ...LOOKS[word], colour: 'danger', filled: true }
    : LOOKS[word];
}

export function CrewBanner({ word }: { word: CrewWord }) {
  const now = useNow();
  const detail = useFollowing((subscription) => crewDetail(word, subscription, now));
  return <StatusBanner word={t(`crew.word.${word}`)} detail={detail ?? ''} look={useCrewLook(word)} />;
}
