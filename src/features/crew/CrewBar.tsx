import { View } from 'react-native';

import { useApp, useWatch } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { ringingAlert } from '../../lib/crew/status';
import { space } from '../../theme/tokens';
import { AlarmBar } from '../../ui/AlarmBar';
import { Announcement } from '../../ui/Announcement';
import { Note } from '../../ui/Note';
import { pageStyles } from '../../ui/Page';
import { useCrewWord, useFollowing } from './useFollowing';
import { boatName } from './words';

/** What is left undone of a share that is over. By then there may be no armed Watch to say it on. */
function LooseEnds() {
  const { sharing } = useApp().crew;
  const armed = useWatch(({ watch }) => watch !== null);
  const code = useLive(sharing.view, ({ share }) => share?.code);
  const unsent = useLive(sharing.queue, (queue) =>
    queue.some(({ parcel, failed }) => failed && parcel.code !== code),
  );
  const troubles = useLive(sharing.troubles, (all) => all);
  const untold = unsent || troubles.includes('farewell');
  if (!untold && (armed || !troubles.includes('saving'))) return null;
  return (
    <View style={[pageStyles.column, { paddingTop: space.xs }]}>
      {untold ? (
        <Note tone="warn" text={t('crew.share.notTold')} onDismiss={sharing.giveUpFarewells} />
      ) : (
        <Note tone="warn" text={t('crew.share.trouble.saving')} />
      )}
    </View>
  );
}

/** While a crew alert rings, Silence is on every tab and above any sheet. */
export function CrewBar() {
  const { crew, overlays } = useApp();
  const word = useCrewWord();
  const name = useFollowing((subscription) => ringingAlert(subscription) && boatName(subscription.event));
  const ownSilence = useLive(crew.ownSilence, (own) => own);
  const covered = useLive(overlays, ({ sheets }) => sheets.length > 0);
  return (
    <>
      {word && name !== null && (covered || !ownSilence) && (
        <AlarmBar
          title={t(`crew.word.${word}`)}
          detail={t('crew.bar', { name })}
          action={{ label: t('crew.silence'), icon: 'volume-off', onPress: crew.following.silence }}
        />
      )}
      <LooseEnds />
      {word && <Announcement text={t('crew.announced', { word: t(`crew.word.${word}`) })} />}
    </>
  );
}
