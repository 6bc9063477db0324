import { describeCause } from '../../src/i18n/describeCause';
import { formatClock } from '../../src/i18n/format';
import { atS } from '../support/anchorage';
import { dragging, justArmed, watching } from '../support/watching';

const clock = (seconds) => formatClock(atS(seconds));
const plain = (text) => text.replace(/\s/g, ' ');
const swung = () => watching({ sector: { fromDeg: 170, toDeg: 190 } });

test.each([
  ['drag', '66 ft outside the fence', () => watching().fix(5, 70)],
  ['drag', '66 ft outside the fence', dragging],
  ['drag', 'Probably outside, GPS poor', () => watching().fixes(5, 125, 75, 180, 35)],
  ['drag', `Back inside since ${clock(70)}`, () => dragging().fixes(70, 200, 30)],
  ['drag', '33 ft outside the fence', () => dragging().fix(20, 30).fix(25, 60)],
  ['swing', 'She is in the water to keep out of', swung],
  ['swing', `Clear of the sector since ${clock(70)}`, () => swung().fix(70, 30, 90)],
  ['noGps', 'Waiting for the first fix', justArmed],
  ['noGps', `No fix since ${clock(0)}`, () => watching().tick(200)],
  ['noGps', 'GPS too vague to judge by: ±262 ft', () => watching().fix(60, 30, 180, 80)],
  ['noGps', `GPS back since ${clock(400)}`, () => watching().tick(300).fix(400)],
  ['noGps', `No fix since ${clock(400)}`, () => watching().tick(300).fix(400).tick(500)],
  ['battery', 'Battery at 9 %. Plug the phone in.', () => watching().battery(1, 0.09)],
  ['drag', 'Inside the new fence. Waiting for a fix.', () => dragging().edit(16, 'fence', { trimM: 40 })],
])('%s: %s', (cause, words, night) => {
  expect(plain(describeCause(cause, night().watch, 'ft'))).toBe(plain(words));
});
