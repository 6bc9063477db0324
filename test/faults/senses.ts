/** What someone aboard would hear and see in each second. It asks the engine for no verdict. */
export function createSenses(world) {
  let before = world.handset.system.getState();
  let plotted = null;

  return () => {
    const system = world.handset.system.getState();
    const fix = world.runner.view.getState().watch?.fix;
    const handedFix = world.handedFixAtS === world.second;
    const isNew = (notice) => notice.showing && !before.tray.includes(notice);
    const notices = system.tray === before.tray ? [] : system.tray.filter(isNew);
    // A word about the phone's settings says nothing of the boat, so it does not count as telling.
    const tones = notices.filter(({ id }) => id !== 'watch.unready').map(({ tone }) => tone);
    const speaker = system.siren || system.chimes > before.chimes;
    const sensed = {
      system,
      speaker,
      notices,
      handedFix,
      loud: system.siren || tones.includes('siren'),
      told: speaker || tones.some((tone) => tone !== 'quiet'),
      watched: handedFix && system.facts.location === 'precise' && Boolean(fix) && fix !== plotted,
    };
    before = system;
    plotted = fix;
    return sensed;
  };
}
