export const alarm = {
  chime: {
    drag: 'Caution: a fix outside the fence',
    swing: 'Caution: near the water to keep out of',
    noGps: 'NO GPS',
    battery: 'Battery low',
  },
  siren: { drag: 'DRAGGING', swing: 'SWING', noGps: 'NO GPS', battery: 'Battery nearly flat' },
  passed: {
    drag: 'Back inside since %{time}',
    swing: 'Clear of the sector since %{time}',
    noGps: 'GPS back since %{time}',
  },
  outsideBy: '%{distance} outside the fence',
  insideNewFence: 'Inside the new fence. Waiting for a fix.',
  probablyOutside: 'Probably outside, GPS poor',
  inSector: 'She is in the water to keep out of',
  vague: 'GPS too vague to judge by: ±%{accuracy}',
  noFixYet: 'Waiting for the first fix',
  noFixSince: 'No fix since %{time}',
  plugIn: 'Battery at %{level}. Plug the phone in.',
  unready: 'The alarm may not wake you',
  held: {
    stopped: {
      title: 'Anchor watch has stopped',
      body: 'Nothing is watching the boat. Open Rodestead to carry on.',
    },
    cutOff: {
      title: 'Alarm cut off',
      body: 'The siren was ringing when the app stopped. Check the boat now.',
    },
    noGps: { title: 'NO GPS', body: 'No fix for over a minute. The watch cannot see the boat.' },
    blind: { title: 'NO GPS for 5 minutes', body: 'The watch cannot see the boat. Check where she is.' },
    muteOver: { title: 'Mute is over', body: 'The alarm had not cleared. Check where the boat is.' },
  },
  lost: {
    title: 'Anchor watch was lost',
    body: 'The stored watch could not be read, so nothing is watching the boat. Arm it again.',
  },
  notArmed: { title: 'The watch is not armed', body: 'You marked the anchor but have not armed the watch.' },
  test: { title: 'Sound test', body: 'This is how Rodestead will wake you.' },
};
