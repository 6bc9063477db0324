import type { Sound } from '../../src/services/ports';
import type { Handset } from '../sim/handset';

/** Plays what the simulated phone plays through a real speaker, its notices' sounds included. */
export function connectSpeaker({ system }: Handset, sound: Sound, chimeVolume: () => number): void {
  let noticeRinging = false;
  let noticeTimer: ReturnType<typeof setTimeout> | undefined;
  const ring = () => void sound.setSiren(system.getState().siren || noticeRinging);
  const chime = () => void sound.chime(chimeVolume());

  system.subscribe((now, before) => {
    if (now.chimes !== before.chimes) chime();
    // The app posts its own notices beside its own sound. Only one that the system held adds to it.
    const [notice] = now.tray;
    if (notice !== before.tray[0]) {
      const fromSystem = notice?.showing === true && notice.at !== null;
      if (fromSystem && notice.tone === 'chime') chime();
      clearTimeout(noticeTimer);
      noticeRinging = fromSystem && notice.tone === 'siren';
      noticeTimer = setTimeout(() => {
        noticeRinging = false;
        ring();
      }, 3_000);
    }
    if (now.siren !== before.siren || notice !== before.tray[0]) ring();
  });

  // A browser refuses sound until the first click, and a phone may pause it.
  setInterval(() => {
    if (system.getState().siren) ring();
  }, 1000);
}
