import Constants from 'expo-constants';
import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  getPermissionsAsync,
  setNotificationChannelAsync,
  type NotificationChannel,
  type NotificationChannelInput,
  type NotificationContentInput,
} from 'expo-notifications';

import { t } from '../../i18n';
import type { Notice } from '../ports';

type Tone = Notice['tone'];

/** Readies one system to sound a tone, and gives what the notice must carry for it. */
export type ToneDriver = (tone: Tone) => Promise<NotificationContentInput>;

const SOUNDS = { siren: 'siren.wav', chime: 'chime.wav', quiet: false } as const;

// A channel's id is its tone. Android never changes an installed channel's sound: a new sound needs a new id.
const CHANNELS: Record<Tone, Omit<NotificationChannelInput, 'name'>> = {
  siren: {
    importance: AndroidImportance.MAX,
    sound: SOUNDS.siren,
    bypassDnd: true,
    enableVibrate: true,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  },
  chime: { importance: AndroidImportance.HIGH, sound: SOUNDS.chime, bypassDnd: true, enableVibrate: true },
  quiet: { importance: AndroidImportance.LOW, sound: null },
};

/** Gives the channel as the user has left it, or null before Android 8. */
export function declareChannel(tone: Tone): Promise<NotificationChannel | null> {
  return setNotificationChannelAsync(tone, {
    name: t(`phone.channel.${tone}`),
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    ...CHANNELS[tone],
  });
}

export function builtWithCriticalAlerts(): boolean {
  return Constants.expoConfig?.extra?.criticalAlerts === true;
}

export const androidTone: ToneDriver = async (tone) => {
  await declareChannel(tone);
  return { sound: SOUNDS[tone] };
};

export const iosTone: ToneDriver = async (tone) => {
  if (
    tone === 'siren' &&
    builtWithCriticalAlerts() &&
    (await getPermissionsAsync()).ios?.allowsCriticalAlerts
  ) {
    // expo-notifications makes any file of ours an ordinary sound, which the mute switch stops.
    return { sound: 'defaultCritical', interruptionLevel: 'critical' };
  }
  return { sound: SOUNDS[tone], interruptionLevel: tone === 'quiet' ? 'active' : 'timeSensitive' };
};
