import { phoneOn, players, stall } from './libraries';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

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
