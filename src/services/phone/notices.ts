import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../../i18n';
import type { Notice, Notices } from '../ports';
import type { ToneDriver } from './tones';

const MUTABLE_CATEGORY = 'mutable';
const MUTE_ACTION = 'mute';
/** Android drops a notice dated in the past without a word, and iOS rounds its date down to a second. */
const LEAST_HOLD_MS = 2000;

function declareMuteButton(): Promise<unknown> {
  return Notifications.setNotificationCategoryAsync(MUTABLE_CATEGORY, [
    { identifier: MUTE_ACTION, buttonTitle: t('phone.mute'), options: { opensAppToForeground: false } },
  ]);
}

/** A held notice is overwritten, never cancelled first: a kill in between would leave none. */
function replace(
  { id, tone, at }: Notice,
  content: Notifications.NotificationContentInput,
): Promise<unknown> {
  const held = at !== null && at - Date.now() >= LEAST_HOLD_MS;
  const trigger: Notifications.NotificationTriggerInput = held
    ? {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: tone,
        delivery: 'alarmClock',
      }
    : { channelId: tone };
  return Promise.all([
    held && Notifications.dismissNotificationAsync(id),
    // Android keeps a held notice when its namesake is shown at once.
    !held && Platform.OS === 'android' && Notifications.cancelScheduledNotificationAsync(id),
    Notifications.scheduleNotificationAsync({ identifier: id, content, trigger }),
  ]);
}

async function withdraw(id: string): Promise<void> {
  await Promise.all([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]);
}

export function createNotices(readyTone: ToneDriver): Notices {
  // Posting takes several calls, and a later post or a cancel can arrive between any two of them.
  const wanted = new Map<string, Notice>();

  // Without a handler, a notice that falls due while the app is open is thrown away.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async post(notice) {
      const { id, title, body, tone, mutable } = notice;
      wanted.set(id, notice);
      const [sounding] = await Promise.all([readyTone(tone), mutable && declareMuteButton()]);
      if (wanted.get(id) !== notice) return;
      await replace(notice, {
        title,
        body,
        ...sounding,
        ...(mutable && { categoryIdentifier: MUTABLE_CATEGORY }),
      });
      if (!wanted.has(id)) await withdraw(id);
    },

    cancel(id) {
      wanted.delete(id);
      return withdraw(id);
    },

    onMute(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        if (response.actionIdentifier === MUTE_ACTION) listener(response.notification.request.identifier);
      });
      return () => subscription.remove();
    },
  };
}
