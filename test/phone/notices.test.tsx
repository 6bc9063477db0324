import { phoneOn, settle, stall } from './libraries';

import * as Notifications from 'expo-notifications';

const {
  cancelScheduledNotificationAsync: unschedule,
  dismissNotificationAsync: dismiss,
  scheduleNotificationAsync: schedule,
  setNotificationChannelAsync: declareChannel,
} = Notifications;
const { MAX, HIGH, LOW } = Notifications.AndroidImportance;

const words = { title: 'Dragging', body: '12 m outside the fence' };
const drag = { id: 'drag', ...words, tone: 'siren', at: null, mutable: false };
const posted = () => schedule.mock.lastCall[0];

describe('tones', () => {
  const urgent = { bypassDnd: true, enableVibrate: true };
  const audioAttributes = { usage: Notifications.AndroidAudioUsage.ALARM };

  test.each([
    ['siren', 'siren.wav', { importance: MAX, sound: 'siren.wav', ...urgent, audioAttributes }],
    ['chime', 'chime.wav', { importance: HIGH, sound: 'chime.wav', ...urgent }],
    ['quiet', false, { importance: LOW, sound: null }],
  ])('on Android %s has a channel of its own', async (tone, sound, channel) => {
    await phoneOn('android').notices.post({ ...drag, tone });
    expect(declareChannel).toHaveBeenCalledWith(tone, {
      name: expect.stringMatching(/^[\w ]+$/),
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      ...channel,
    });
    expect(posted()).toEqual({
      identifier: 'drag',
      content: { ...words, sound },
      trigger: { channelId: tone },
    });
  });

  test.each([
    ['siren', false, null, 'siren.wav', 'timeSensitive'],
    ['siren', true, false, 'siren.wav', 'timeSensitive'],
    ['siren', true, true, 'defaultCritical', 'critical'],
    ['chime', true, true, 'chime.wav', 'timeSensitive'],
    ['quiet', true, true, false, 'active'],
  ])(
    'on iOS %s, with critical alerts built in %s and allowed %s, sounds %s as %s',
    async (tone, criticalAlerts, allowsCriticalAlerts, sound, interruptionLevel) => {
      const { notices } = phoneOn('ios', { criticalAlerts });
      Notifications.getPermissionsAsync.mockResolvedValue({ ios: { allowsCriticalAlerts } });
      await notices.post({ ...drag, tone });
      expect(posted().content).toEqual({ ...words, sound, interruptionLevel });
    },
  );

  test('a notice shows and sounds while the app is open', async () => {
    phoneOn('ios');
    const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
    expect(await handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('delivery', () => {
  let notices;
  beforeEach(() => {
    ({ notices } = phoneOn('android'));
  });

  test('a held notice is an alarm clock, and replaces its forerunner with no gap', async () => {
    const at = Date.now() + 90_000;
    await notices.post({ ...drag, at });
    expect(posted().trigger).toEqual({ type: 'date', date: at, channelId: 'siren', delivery: 'alarmClock' });
    expect(dismiss).toHaveBeenCalledWith('drag');
    expect(unschedule).not.toHaveBeenCalled();
  });

  test.each([-60_000, 500])('one due in %d ms is shown at once, in place of the one held', async (dueMs) => {
    await notices.post({ ...drag, at: Date.now() + dueMs });
    expect(posted().trigger).toEqual({ channelId: 'siren' });
    expect(unschedule).toHaveBeenCalledWith('drag');
  });

  test("cancel withdraws an earlier run's notice, held or showing", async () => {
    await notices.cancel('stopped');
    expect(unschedule).toHaveBeenCalledWith('stopped');
    expect(dismiss).toHaveBeenCalledWith('stopped');
  });

  test.each([
    ['a cancel', () => notices.cancel('drag'), []],
    ['a newer post', () => notices.post({ ...drag, body: 'newer' }), ['newer']],
  ])('a slow post gives way to %s', async (_, overtake, bodies) => {
    const answer = stall(declareChannel);
    const posting = notices.post(drag);
    await overtake();
    answer();
    await posting;
    expect(schedule.mock.calls.map(([{ content }]) => content.body)).toEqual(bodies);
  });

  test('a notice that the system accepts after its cancel is withdrawn again', async () => {
    const accept = stall(schedule);
    const posting = notices.post({ ...drag, at: Date.now() + 90_000 });
    await settle();
    await notices.cancel('drag');
    accept();
    await posting;
    expect(unschedule).toHaveBeenCalledTimes(2);
  });

  test('Mute works without opening the app, and a tap on the notice is not Mute', async () => {
    await notices.post({ ...drag, mutable: true });
    const [[category, actions]] = Notifications.setNotificationCategoryAsync.mock.calls;
    expect(posted().content.categoryIdentifier).toBe(category);
    expect(actions).toEqual([
      { identifier: 'mute', buttonTitle: 'Mute', options: { opensAppToForeground: false } },
    ]);

    const listener = jest.fn();
    notices.onMute(listener);
    const [[respond]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
    for (const actionIdentifier of [Notifications.DEFAULT_ACTION_IDENTIFIER, 'mute']) {
      respond({ actionIdentifier, notification: { request: { identifier: 'drag' } } });
    }
    expect(listener.mock.calls).toEqual([['drag']]);
  });
});
