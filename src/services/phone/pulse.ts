import silenceWav from '../../../assets/silence.wav';
import type { Pulse, Stop } from '../ports';
import { allowBackgroundAudio, createPlayer, playLooped } from './audio';
import { clock } from './clock';
import { createListeners } from './listeners';

/** Background location keeps an iPhone's timers running. */
export function createIosPulse(): Pulse {
  const listeners = createListeners();
  const primer = createPlayer(silenceWav);
  let stop: Stop | undefined;

  return {
    async setOn(on) {
      if (!on) {
        stop?.();
        stop = undefined;
      } else if (!stop) {
        stop = clock.everySecond(listeners.tell);
        // iOS may refuse an app's first sound if it comes from the background, as it would after a relaunch.
        await Promise.all([allowBackgroundAudio(), primer.seekTo(0)]);
        primer.play();
      }
    },
    onTick: listeners.add,
  };
}

/** A locked Android phone runs no timers, but a player looping silence still reports every second. */
export function createAndroidPulse(): Pulse {
  const listeners = createListeners();
  const player = createPlayer(silenceWav);
  let isOn = false;

  player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (!isOn) return;
    // The report of a pause, as when headphones come out, is the last that a paused player sends.
    if (!playing) player.play();
    listeners.tell();
  });

  return {
    async setOn(on) {
      isOn = on;
      if (!on) {
        player.pause();
      } else if (!player.playing) {
        // Not on every fix: setting the audio mode also moves a call to the loudspeaker.
        const allowed = allowBackgroundAudio();
        playLooped(player, silenceWav);
        await allowed;
      }
    },
    onTick: listeners.add,
  };
}
