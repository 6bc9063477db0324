import chimeWav from '../../../assets/chime.wav';
import sirenWav from '../../../assets/siren.wav';
import type { Sound } from '../ports';
import { allowBackgroundAudio, createPlayer, playLooped } from './audio';

export function createSound(): Sound {
  const siren = createPlayer(sirenWav);
  const chime = createPlayer(chimeWav);

  return {
    async setSiren(on) {
      if (!on) {
        siren.pause();
        return;
      }
      // Nothing is awaited before play(): a slow answer must not hold the siren back, nor start it after Mute.
      const allowed = allowBackgroundAudio();
      playLooped(siren, sirenWav);
      await allowed;
    },

    async chime(volume) {
      await Promise.all([allowBackgroundAudio(), chime.seekTo(0)]);
      chime.volume = volume;
      chime.play();
    },
  };
}
