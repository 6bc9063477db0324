export const settings = {
  title: 'Settings',
  alarm: 'Alarm',
  chime: 'Chime volume',
  chimeHint:
    'The soft warning before an alarm. This never lowers the siren, but the phone’s own volume does.',
  playChime: 'Play the chime',
  display: 'Display',
  night: 'Night view',
  nightHint: 'Red on black, to keep your night vision.',
  satellite: 'Satellite view',
  satelliteHint: 'Needs a connection, and Google learns the area shown. Never used in night view.',
  noSatellite: 'This build has no map key, so the plot stays plain.',
  units: 'Units',
  unit: { m: 'Metres', ft: 'Feet' },
  unitsHint: 'For depths and distances. Each boat keeps her own unit for the rode.',
  estimates: {
    title: 'Every figure is an estimate',
    text: 'Loads and holding come from formulas and a few independent tests, not from your anchor in this bottom. GPS and phones can fail. Rodestead supports your judgement and your lookout, and replaces neither.',
  },
  privacy: {
    title: 'Privacy',
    summary: 'No account, server, ads or analytics.',
    phone: {
      title: 'On this phone',
      text: 'Your boats, plans, track and log are stored here and nowhere else. We never see them. Deleting the app deletes them.',
    },
    sharing: {
      title: 'If you share the watch',
      text: 'The boat’s name, position and alarms are encrypted on this phone first. Only someone with the code and passphrase can read them.',
    },
    map: {
      title: 'If you switch on satellite view',
      text: 'Google is asked for pictures of the anchorage, so it learns the area shown and this phone’s internet address.',
    },
  },
  version: 'Rodestead %{version}',
};
