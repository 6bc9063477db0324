import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAskToDiscard } from '../../ui/useConfirm';

/** Every way out of an editor with changes asks first, except `finish`, which is for when they are dealt with. */
export function useLeave(hasChanges: boolean, onFinished?: () => void) {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  const [finished, setFinished] = useState(false);
  const back = () => navigation.goBack();

  usePreventRemove(hasChanges && !finished, ({ data }) => {
    void askToDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  // After the render that lifts the guard.
  const leave = useEffectEvent(onFinished ?? back);
  useEffect(() => {
    if (finished) leave();
  }, [finished]);

  return { back, finish: () => setFinished(true) };
}
