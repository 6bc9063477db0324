import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useInvite } from '../features/crew/useInvite';
import { mentionsInvite } from '../lib/crew/invite';
import type { TabRoutes } from './routes/tabs';

/** Takes the invite that launched the app, and any that is opened while it runs. */
export function InviteLinks() {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const takeInvite = useInvite();
  const asking = useRef<string | null>(null);

  const open = useEffectEvent(async (url: string | null) => {
    // A link that launches the app can come by both ways.
    if (url === null || url === asking.current || !mentionsInvite(url)) return;
    clearInitialURL();
    asking.current = url;
    const joined = await takeInvite(url);
    asking.current = null;
    if (joined) navigation.navigate('Crew');
  });

  useEffect(() => {
    void open(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => void open(url));
    return () => subscription.remove();
  }, []);

  return null;
}
