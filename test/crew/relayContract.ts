import { randomUUID } from 'node:crypto';

import { MOST_CHARACTERS } from '../../src/lib/crew/envelope';

/** What the app needs of any RelayChannel. `connect` gives two phones' ends of the same relay. */
export function relayContract(connect) {
  let boat, crew, code, stops;
  const newCode = () => randomUUID().slice(0, 8).toUpperCase();

  function listen(codeId = code) {
    const events = [];
    let wake = () => undefined;
    const stop = crew.subscribe(codeId, (event) => wake(events.push(event)));
    stops.push(stop);
    async function until(event) {
      while (!events.includes(event)) await new Promise((resolve) => (wake = resolve));
      return events;
    }
    return { events, stop, until };
  }

  beforeEach(async () => {
    [boat, crew] = await connect();
    code = newCode();
    stops = [];
  });
  afterEach(() => stops.forEach((stop) => stop()));

  test('carries the largest event unchanged to every subscriber', async () => {
    const event = '1.Az09-_'.padEnd(MOST_CHARACTERS, 'x');
    const listeners = [listen(), listen()];
    await boat.publish(code, event);
    for (const { until } of listeners) expect(new Set(await until(event))).toEqual(new Set([event]));
  });

  test('gives a late subscriber the newest event, and then each new one', async () => {
    await boat.publish(code, '1.first');
    await boat.publish(code, '1.second');
    const late = listen();
    await late.until('1.second');
    await boat.publish(code, '1.third');
    expect((await late.until('1.third')).at(-1)).toBe('1.third');
  });

  test('keeps codes apart', async () => {
    const other = newCode();
    await boat.publish(other, '1.stored');
    const { until } = listen();
    await boat.publish(other, '1.theirs');
    await boat.publish(code, '1.ours');
    expect(new Set(await until('1.ours'))).toEqual(new Set(['1.ours']));
  });

  test('stops for the subscriber that asks, and for no other', async () => {
    await boat.publish(code, '1.before');
    const [leaver, stayer] = [listen(), listen()];
    leaver.stop();
    const heard = [...leaver.events];
    await boat.publish(code, '1.after');
    await stayer.until('1.after');
    expect(leaver.events).toEqual(heard);
  });
}
