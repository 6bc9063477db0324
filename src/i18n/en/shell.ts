export const shell = {
  tabs: { Boats: 'Boats', Plan: 'Plan', Watch: 'Watch', Crew: 'Crew', Settings: 'Settings' },
  opening: 'Opening Rodestead',
  fault: {
    location: 'The phone will not start GPS for the watch. Keep the app open; it keeps trying.',
    sound: 'The phone will not play the siren. It keeps trying.',
    notices: 'The phone is refusing notifications, so nothing may tell you if the app stops.',
    storage: 'Cannot save: the phone’s storage is full or failing. The watch goes on, and it keeps trying.',
    pulse: 'The phone may hold the watch back while locked. Keep the app open.',
    vibration: 'The phone will not vibrate.',
    screen: 'The phone will not keep its screen on. Switch auto-lock off.',
  },
  unreadable: {
    one: 'One saved record could not be read. It is kept on the phone, and everything else has opened.',
    other:
      '%{count} saved records could not be read. They are kept on the phone, and everything else has opened.',
  },
  crashed: {
    title: 'This screen has failed',
    armed: 'The watch is still running, and will still ring. It reads %{status}.',
    disarmed: 'Nothing that you saved is lost.',
    retry: 'Try again',
  },
};
