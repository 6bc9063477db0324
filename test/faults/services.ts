import { hangs, intercepted, rejects, throws } from '../support/aboard';

const SERVICE_OF = {
  'sound.setSiren': 'sound',
  'sound.chime': 'sound',
  'notices.post': 'notices',
  'notices.cancel': 'notices',
  'storage.getAllKeys': 'reads',
  'storage.getItem': 'reads',
  'storage.setItem': 'writes',
  'storage.removeItem': 'writes',
  'location.setMode': 'location',
  'pulse.setOn': 'pulse',
  'settings.read': 'settings',
  readBattery: 'battery',
  setVibrating: 'vibration',
  keepScreenAwake: 'screen',
};

export const SERVICES = [...new Set(Object.values(SERVICE_OF))];
export const FAILURES = ['throws', 'rejects', 'hangs', 'actsLate', 'answersLate'];

/** Makes a phone's services fail to order, and records when each last let the app down. */
export function createFailingServices(world) {
  const failing = {};
  const failedAtS = Object.fromEntries(SERVICES.map((service) => [service, -Infinity]));

  function around(name, call) {
    const service = SERVICE_OF[name];
    const failure = failing[service];
    if (!failure) return call();

    const lateS = failure.endsWith('Late') ? world.between(1, 40) : 0;
    const late = () => new Promise((resolve) => world.after(lateS, resolve));
    // A call that acts at once has done its job however late it answers, so it excuses nothing.
    if (failure === 'answersLate' && service !== 'reads') {
      return Promise.all([call(), late()]).then(([answer]) => answer);
    }
    failedAtS[service] = Math.max(failedAtS[service], world.second + lateS);
    return lateS > 0 ? late().then(call) : { throws, rejects, hangs }[failure]();
  }

  return { failing, failedAtS, wrap: (phone) => ({ ...intercepted(phone, around), clock: phone.clock }) };
}
