import chimeWav from '../../../assets/chime.wav';
import sirenWav from '../../../assets/siren.wav';
import type { Sound } from '../ports';
import { allowBackgroundAudio, createPlayer, playLooped } from './audio';

/** `play()` never rejects: a failure comes later, as a status. The next call loads the sound again and owns up. */
function checkedPlayer(source: number) {
  const player = createPlayer(source);
  let failure: string | null = null;
  player.addListener('playbackStatusUpdate', ({ error }) => {
    if (error) failure = error;
  });

  function recover(): Promise<void> {
    if (failure === null) return Promise.resolve();
    const error = new Error(failure);
    failure = null;
    player.replace(source);
    return Promise.reject(error);
  }
  return { player, recover };
}

export function createSound(turnVolumeUp?: () => Promise<unknown>): Sound {
  const siren = checkedPlayer(sirenWav);
  const chime = checkedPlayer(chimeWav);
  let ringing = false;

  // The end of a phone call, or a headset's button, can start a siren that has been muted since.
  siren.player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (playing && !ringing) siren.player.pause();
  });

  return {
    async setSiren(on) {
      const starts = on && !ringing;
      ringing = on;
      if (!on) {
        siren.player.pause();
        return;
      }
      // Nothing is awaited before play(): a slow answer must not hold the siren back, nor start it after Mute.
      const prepared = [allowBackgroundAudio(), siren.recover()];
      playLooped(siren.player, sirenWav);
      await Promise.all([...prepared, starts && turnVolumeUp?.()]);
    },

    async chime(volume) {
      await Promise.all([allowBackgroundAudio(), chime.recover(), chime.player.seekTo(0)]);
      chime.player.volume = volume;
      chime.player.play();
    },
  };
}
