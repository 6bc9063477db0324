/** Words that the system shows for the app. */
export const phone = {
  permission: {
    whileOpen: 'Rodestead uses your position to mark the anchor and to tell if the boat drags.',
    always:
      'Rodestead keeps watching the boat while the phone is locked, so that it can wake you if she drags.',
    precise: 'An approximate position cannot show whether the anchor is dragging.',
  },
  service: {
    title: 'Rodestead is on watch',
    body: 'It keeps following the boat while the phone is locked.',
  },
  channel: {
    siren: 'Alarms',
    chime: 'Warnings',
    quiet: 'Quiet notices',
  },
  mute: 'Mute',
};
