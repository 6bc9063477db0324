import { createDecipheriv, createHash } from 'node:crypto';

import fc from 'fast-check';

import { settleCrew, webCipher } from '../../dev/crew/headless';
import { keysFor, sealEvent } from '../../src/services/crew/sealing';
import { intercepted } from '../support/aboard';
import { OUTSIDE, sharedWatch, twoPhones } from '../support/ashore';

function tapped(calls) {
  const record = (name, call, args) => calls.push({ name, args }) && call();
  return { changes: ({ relay, gateway }) => intercepted({ relay, cloud: relay, gateway }, record) };
}

/** The text cut short, with a character changed, or made huge. */
const spoiled = (text) =>
  fc
    .tuple(fc.integer({ min: 0, max: text.length - 2 }), fc.constantFrom(...'AZaz09-_./ '))
    .chain(([at, character]) =>
      fc.constantFrom(
        text.slice(0, at),
        text.slice(0, at) + character + text.slice(at + 1),
        text + 'A'.repeat(17_000),
      ),
    )
    .filter((each) => each.toLowerCase() !== text.toLowerCase());

test('nothing leaves the phone until a switch is on, and then only by that way', async () => {
  const calls = [];
  const { boat, pass } = await twoPhones({ boat: tapped(calls) });
  await pass(20, OUTSIDE);
  expect(calls).toEqual([]);
  boat.sharing.setTarget('cloud', true);
  await pass(20, OUTSIDE);
  boat.sharing.setTarget('cloud', false);
  await pass(60, OUTSIDE);
  expect(calls.map(({ name }) => name)).toEqual(Array(4).fill('cloud.publish'));
});

test('no secret is handed over or stored, and nothing handed over can be read', async () => {
  const calls = [];
  const { boat, crew, pass, credentials } = await sharedWatch({ boat: tapped(calls), crew: tapped(calls) });
  await pass(20, OUTSIDE);
  const { code, words } = credentials();
  const key = createHash('sha256')
    .update(`rodestead/1/key/${code}/${words.join('')}`)
    .digest();
  const sealed = calls
    .filter(({ name }) => name === 'relay.publish')
    .map(({ args }) => Buffer.from(args[1].slice(2), 'base64url'));
  const handedOver = JSON.stringify(calls) + Buffer.concat(sealed).toString('latin1');
  const everything = handedOver + JSON.stringify([...boat.stored, ...crew.stored]);

  expect(calls.map(({ name }) => name)).toContain('gateway.send');
  expect(handedOver).not.toMatch(/Kittiwake|50\.[56]|-1\.9/);
  expect(everything).not.toMatch(new RegExp(words.slice(0, 2).join('\\W*')));
  for (const form of ['hex', 'base64', 'latin1']) expect(everything).not.toContain(key.toString(form));
  expect([...crew.secrets.values()]).toEqual([key.toString('hex')]);

  const [first] = sealed;
  const decipher = createDecipheriv('aes-256-gcm', key, first.subarray(0, 12));
  decipher.setAAD(Buffer.from(`rodestead/1/event/${code}`)).setAuthTag(first.subarray(-16));
  expect(`${decipher.update(first.subarray(12, -16))}${decipher.final()}`).toContain('Kittiwake');
});

test('leaving wipes the key and stops everything', async () => {
  const { crew, pass } = await sharedWatch();
  crew.following.leave();
  await pass(1);
  expect([crew.secrets.size, crew.stored.size]).toEqual([0, 0]);
  expect(crew.system()).toMatchObject({ locationMode: 'off', pulsing: false, held: [] });
  crew.handset.kill();
  await pass(120, OUTSIDE);
  expect(crew.notices()).toEqual([]);
});

test('forged, replayed, cut-short and huge events change nothing', async () => {
  const { ether, crew, credentials } = await sharedWatch();
  const keys = await keysFor(webCipher, credentials());
  const before = crew.following.view.getState();
  const { sequence } = before.subscription.event;
  const seal = (changes, otherKeys) =>
    sealEvent(
      webCipher,
      { ...keys, ...otherKeys },
      { ...before.subscription.event, word: 'DISARMED', sequence: sequence + 1, ...changes },
    );
  const relay = (event) => (ether.events.emit({ codeId: keys.code, event }), settleCrew());
  const genuine = await seal();
  const examples = await Promise.all([
    seal({ sequence }),
    seal({ sequence: sequence - 1 }),
    seal({ name: 'x'.repeat(13_000) }),
    seal({ sentAt: 1e99 }),
    seal({}, { code: 'AAAAAAAA' }),
    seal({}, { key: keys.keyHash }),
    genuine.replace(/^1/, '2'),
  ]);

  await fc.assert(
    fc.asyncProperty(fc.oneof(spoiled(genuine), fc.anything()), async (event) => {
      await relay(event);
      expect([crew.following.view.getState(), crew.following.troubles.getState()]).toEqual([before, []]);
    }),
    { examples: examples.map((event) => [event]), numRuns: 400 },
  );
  await relay(genuine);
  expect(crew.word()).toBe('DISARMED');
});

test('a forged push cannot end the watch, or hide a drag', async () => {
  const { ether, boat, crew, pass, credentials } = await sharedWatch();
  ether.pushes.emit({ codeId: credentials().code, alert: { kind: 'disarmed', at: 2 * boat.handset.now() } });
  await pass(16, OUTSIDE);
  expect(crew.system()).toMatchObject({ locationMode: 'background', siren: true });
  crew.following.silence();
  expect(crew.word()).toBe('DRAGGING');
});

test('a spoiled invite opens nothing', async () => {
  const { boat, crew } = await twoPhones();
  const invite = boat.sharing.invite.getState();
  await fc.assert(
    fc.asyncProperty(fc.oneof(spoiled(invite), fc.string({ unit: 'binary' })), async (text) => {
      expect(await crew.openInvite(text)).toBeNull();
    }),
    { numRuns: 400 },
  );
  expect(await crew.openInvite(invite)).toMatchObject({ event: { name: 'Kittiwake' } });
  // The most that a QR code of 61 modules holds.
  expect(invite.length).toBeLessThanOrEqual(321);
});
