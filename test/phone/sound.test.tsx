import { phoneOn, players, stall } from './libraries';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setVolume } from 'react-native-volume-manager';

let sound;
beforeEach(() => {
  ({ sound } = phoneOn('ios'));
});

test('the siren loops at full volume, through silent mode and in the background', async () => {
  await sound.setSiren(true);
  expect(createAudioPlayer).toHaveBeenCalledWith('siren', {
    updateInterval: 1000,
    keepAudioSessionActive: true,
  });
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(players.siren).toMatchObject({ playing: true, loop: true, volume: 1 });
});

test('asking again restarts a siren that the system paused', async () => {
  await sound.setSiren(true);
  players.siren.pause();
  await sound.setSiren(true);
  expect(players.siren.playing).toBe(true);
  expect(players.siren.replace).not.toHaveBeenCalled();
});

test('a player left idle by an error is loaded again', async () => {
  players.siren.currentStatus.playbackState = 'idle';
  await sound.setSiren(true);
  expect(players.siren.replace).toHaveBeenCalledWith('siren');
});

test('a slow audio mode neither holds the siren back nor starts it after Mute', async () => {
  const answer = stall(setAudioModeAsync);
  const ringing = sound.setSiren(true);
  expect(players.siren.playing).toBe(true);
  await sound.setSiren(false);
  answer();
  await ringing;
  expect(players.siren.playing).toBe(false);
});

test('a refused audio mode is reported, and the siren plays all the same', async () => {
  setAudioModeAsync.mockRejectedValue(new Error('refused'));
  await expect(sound.setSiren(true)).rejects.toThrow('refused');
  expect(players.siren.playing).toBe(true);
});

test('the chime plays from its start at its own volume, which never lowers the siren', async () => {
  await sound.chime(0.3);
  expect(players.chime.seekTo).toHaveBeenCalledWith(0);
  expect(players.chime).toMatchObject({ playing: true, volume: 0.3 });
  expect(players.siren).toMatchObject({ playing: false, volume: 1 });
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

const report = (player, status) => player.addListener.mock.calls.forEach(([, listener]) => listener(status));

test('a muted siren that the system starts again is stopped', async () => {
  await sound.setSiren(true);
  await sound.setSiren(false);
  players.siren.play();
  report(players.siren, { playing: true });
  expect(players.siren.playing).toBe(false);
});

test('a failure in playback is reported by the next call, which loads the siren again', async () => {
  await sound.setSiren(true);
  report(players.siren, { playing: false, error: 'No decoder' });
  await expect(sound.setSiren(true)).rejects.toThrow('No decoder');
  await sound.setSiren(true);
  expect(players.siren.replace.mock.calls).toEqual([['siren']]);
});

test('on Android the siren turns the volume up as it starts, and then leaves it to the skipper', async () => {
  ({ sound } = phoneOn('android'));
  await sound.setSiren(true);
  await sound.setSiren(true);
  expect(setVolume.mock.calls.filter(([, { type }]) => type === 'music')).toEqual([[1, { type: 'music' }]]);
});
