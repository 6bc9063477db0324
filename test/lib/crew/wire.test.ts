import fc from 'fast-check';

import { eventOf, eventSchema } from '../../../src/lib/crew/event';
import { readEvent, writeEvent } from '../../../src/lib/crew/wire';
import { atS } from '../../support/anchorage';
import { dragging } from '../../support/watching';

// Phones of different releases must agree on this text.
const TEXT =
  '[7,1798833618000,0,"Tern",10,"circle",[[50.6,-1.9,40,10,50]],[80,120],[50.59937,-1.9,5],3,[0.5,1],[["drag",1798833615000,null]]]';

test('an event is written in the first format, and read back whole', () => {
  const { watch } = dragging({
    boat: { id: 'b', name: 'Tern' },
    sector: { fromDeg: 80, toDeg: 120 },
  }).battery(16, 0.5, true);
  const event = eventOf(watch, [{ kind: 'drag', at: atS(15), passedAt: null }], 7, atS(18));
  expect(writeEvent(event)).toBe(TEXT);
  expect(readEvent(TEXT)).toEqual(
    eventSchema.parse({ ...event, boat: { lat: 50.59937, lon: -1.9, accuracyM: 5 } }),
  );
});

test('whatever stands in a field, the reader gives nothing or an event that can be written again', () => {
  fc.assert(
    fc.property(fc.nat(11), fc.jsonValue(), fc.nat(TEXT.length - 1), (field, value, length) => {
      const event = readEvent(JSON.stringify(JSON.parse(TEXT).with(field, value)));
      if (event) expect(JSON.parse(writeEvent(event))).toHaveLength(12);
      expect(readEvent(TEXT.slice(0, length))).toBeNull();
    }),
    { numRuns: 2000 },
  );
});
