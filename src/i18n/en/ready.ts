export const ready = {
  title: 'Will it wake me?',
  allWell: 'Everything that this phone can report is in order.',
  unknown: 'The phone has not said how it is set. Test the siren to be sure.',
  faults: {
    one: 'One thing could keep it from waking you.',
    other: '%{count} things could keep it from waking you.',
  },
  chipReady: 'Ready',
  chipUnknown: 'Unchecked',
  chipFaults: '%{n} to fix',
  chipLabel: 'Will it wake me? %{state}',
  inOrder: 'In order',
  ringer:
    'Test it from your bunk, and leave the ringer on: a silenced phone may not sound the notice that says the app has stopped.',
  test: 'Test the siren',
  stopTest: 'Stop the test',
  done: 'Done',
  location: {
    passed: 'Location allowed',
    fault: 'Rodestead needs your location to mark the anchor and see the boat. It stays on this phone.',
    repair: 'Allow location',
  },
  locationOn: {
    passed: 'Location switched on',
    fault: 'Location is switched off, so the watch cannot see the boat.',
    repair: 'Switch location on',
  },
  precise: {
    passed: 'Precise location',
    fault: 'Location is only approximate, which is too vague to show a drag.',
    repair: 'Allow precise location',
  },
  alwaysOn: {
    passed: 'Runs while locked',
    fault: 'Watch runs only while open, because location is not allowed all the time.',
    repair: 'Allow all the time',
  },
  notifications: {
    passed: 'Notifications sound',
    fault: 'Without notifications, nothing can tell you if the phone stops the app.',
    repair: 'Allow notifications',
  },
  volume: {
    passed: 'Volume up',
    fault: 'The phone’s volume is too low for the siren to wake you.',
    repair: 'Turn the volume up',
  },
  exactAlarms: {
    passed: 'Alarms on time',
    fault: 'Without exact alarms, the notice that the app has stopped can come late.',
    repair: 'Allow exact alarms',
  },
  doNotDisturb: {
    passed: 'Passes Do Not Disturb',
    fault: 'Do Not Disturb or a Focus could silence the alarm’s notices.',
    repair: 'Let alarms through',
  },
  batteryOptimised: {
    passed: 'Not put to sleep',
    fault: 'Battery optimisation may put the watch to sleep in the night.',
    repair: 'Exempt Rodestead',
  },
  powerSaving: {
    passed: 'Power saving off',
    fault: 'Power saving is on, and can switch GPS off while the phone is locked.',
    repair: 'Open power settings',
  },
  charge: {
    passed: 'Charge for the night',
    fault: 'The battery may not last the night, so plug the phone in.',
    repair: 'It is plugged in now',
  },
};
