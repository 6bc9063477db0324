import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

/** Mixing asks for no audio focus, which either system may refuse to an app in the background. */
export function allowBackgroundAudio(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
}

/** It holds on to the audio session, which a locked iPhone may not grant again. */
export function createPlayer(source: number): AudioPlayer {
  return createAudioPlayer(source, { updateInterval: 1000, keepAudioSessionActive: true });
}

export function playLooped(player: AudioPlayer, source: number): void {
  // After an error Android's player lies idle, deaf to play(), until it is loaded again.
  if (player.currentStatus.playbackState === 'idle') player.replace(source);
  player.loop = true;
  player.play();
}
