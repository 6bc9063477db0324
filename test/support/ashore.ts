import { createEther, createHeadlessPhone, settleCrew } from '../../dev/crew/headless';
import { memoryStorage } from '../../dev/sim/memoryStorage';
import { crewWordOf } from '../../src/lib/crew/status';
import { aBerth, ARMED_AT, fixAt } from './anchorage';

const INSIDE = [30];
export const OUTSIDE = [70];
export const IN_SECTOR = [30, 100];
export const NO_FIX = [];
export const NO_RELAY = { relay: null, cloud: null, gateway: null, onPush: null };

/** The real runners on a simulated phone. `changes` gives the ports to use in place of the local ones. */
export async function aPhone(
  ether,
  { changes = () => ({}), stored = new Map(), now = ARMED_AT, secrets = {} } = {},
) {
  const device = createHeadlessPhone(ether, now, memoryStorage(stored));
  for (const entry of Object.entries(secrets)) device.secrets.set(...entry);
  const phone = {
    ...device,
    stored,
    system: device.handset.system.getState,
    notices: () => phone.system().tray.map(({ title, tone }) => `${tone}: ${title}`),
    subscription: () => phone.following.view.getState().subscription,
    word: () => crewWordOf(phone.subscription(), phone.following.hasRelay, device.handset.now()),
    setLink: (link) => device.network.link.setState(link),
    shiftClock: (seconds) => device.handset.setNow(device.handset.now() + 1000 * seconds),
    async launch(changed = changes) {
      const run = device.launch((ports) => ({ ...ports, ...changed(ports) }));
      Object.assign(phone, run, run.crew);
      await settleCrew();
    },
    async takeInvite(text) {
      const { keys, event } = await phone.openInvite(text);
      phone.following.join(keys, event);
      await settleCrew();
    },
  };
  await phone.launch();
  return phone;
}

/** An armed boat with an invite made and both switches off, and a crew phone that follows nothing. */
export async function twoPhones({ boat: boatOptions, crew: crewOptions } = {}) {
  const ether = createEther();
  const boat = await aPhone(ether, boatOptions);
  const crew = await aPhone(ether, crewOptions);
  const credentials = () => {
    const { share, words } = boat.sharing.view.getState();
    return { code: share.code, words };
  };

  /** Time goes by with the boat in this place. It gives the crew's word for each second. */
  async function pass(seconds, place = INSIDE) {
    const words = [];
    for (let second = 0; second < seconds; second += 1) {
      [boat, crew].forEach((phone) => phone.shiftClock(1));
      for (const [{ handset, network }, at] of [
        [boat, place],
        [crew, [400]],
      ]) {
        network.second();
        if (at.length > 0) handset.deliver([{ ...fixAt(0, ...at), at: handset.now() }]);
        handset.tick();
      }
      await settleCrew();
      if (crew.subscription()) words.push(crew.word());
    }
    return words;
  }

  async function join(typed = credentials()) {
    crew.following.join(await crew.keysFor(typed));
    await settleCrew();
  }

  boat.watch.arm(aBerth({ boat: { id: 'b', name: 'Kittiwake' }, sector: { fromDeg: 80, toDeg: 120 } }));
  await pass(5);
  boat.sharing.makeInvite();
  await settleCrew();
  return { ether, boat, crew, pass, join, credentials };
}

/** Shared, joined by code, and heard for long enough to be trusted. */
export async function sharedWatch(options) {
  const night = await twoPhones(options);
  night.boat.sharing.setTarget('relay', true);
  await night.join();
  await night.pass(20);
  return night;
}
