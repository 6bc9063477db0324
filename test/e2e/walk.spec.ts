import { seededRandom } from '../../dev/sim/random';
import { expect, test } from './support/app';

const STEPS = 2000;
const NUMBERS = ['5', '12', '35', '80', '4,5', ' 6.5 m', '5\'6"', '2', '20'];
const ODDITIES = [
  '',
  '0',
  '-3',
  '1,500',
  '1e9',
  'NaN',
  'Tern',
  '%{time} $& <b>',
  '⚓'.repeat(70),
  'x'.repeat(5000),
];
const DESTRUCTIVE = /^(Disarm|Delete|Replace)/;

/** Runs in the page: taps or types at whatever is in reach, but never says yes to losing anything. */
async function takeStep({ pick, text, seconds, destructive }) {
  const phone = document.querySelector('[data-testid=phone]');
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const inReach = [
    ...phone.querySelectorAll(
      'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]',
    ),
  ]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[inert], [aria-hidden=true], [aria-disabled=true]'),
    )
    .filter(
      (element) => !(element.closest('[role=dialog]') && new RegExp(destructive).test(nameOf(element))),
    );
  // Tabs get a fifth of the weight, or the walk would seldom get to the end of a form.
  const weighted = inReach.flatMap((element) => Array(element.role === 'tab' ? 1 : 5).fill(element));
  const element = weighted[Math.floor(pick * weighted.length)];
  if (element.matches('input, textarea')) {
    element.focus();
    element.select();
    document.execCommand(text ? 'insertText' : 'delete', false, text);
  } else element.click();
  await window.trial.skip(seconds);
  await new Promise(requestAnimationFrame);

  return {
    touched: nameOf(element),
    armed: window.trial.app().watch.view.getState().watch !== null,
    garbled: phone.innerText.match(/This screen has failed|undefined|Infinity|NaN (m|ft|kg|kn)\b|\[missing/),
    // The track is begun afresh at a new anchorage, and a share ends when it is switched off.
    records: Object.keys(localStorage).filter((key) =>
      /^rodestead\/(armed|log|settings|setup|boat)/.test(key),
    ),
  };
}

test(`${STEPS} random taps and entries never crash it, lose a record or disarm the watch`, async ({
  app,
  context,
}) => {
  test.slow();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.panel('Add a sample boat');
  await app.armQuickly();
  await app.freeze();
  const random = seededRandom(Number(process.env.SEED ?? 1852));
  const oneOf = (options) => options[Math.floor(random() * options.length)];
  const trail = [];
  let kept = [];

  while (trail.length < STEPS) {
    const step = {
      pick: random(),
      text: oneOf(random() < 0.8 ? NUMBERS : ODDITIES),
      seconds: oneOf([1, 1, 2, 6]),
      destructive: DESTRUCTIVE.source,
    };
    const { touched, armed, garbled, records } = await app.page.evaluate(takeStep, step);
    trail.push(touched);
    const lost = kept.filter((key) => !records.includes(key));
    if (!armed || garbled || lost.length > 0) {
      expect({ armed, garbled, lost }, trail.slice(-8).join(' > ')).toEqual({
        armed: true,
        garbled: null,
        lost: [],
      });
    }
    kept = records;
  }
  expect(new Set(trail).size).toBeGreaterThan(100);

  const berth = () => app.page.evaluate(() => window.trial.app().watch.view.getState().watch.berth);
  const before = await berth();
  await app.page.reload();
  await expect(app.button('Disarm')).toBeVisible();
  await expect(app.text('could not be read')).toBeHidden();
  expect(await berth()).toEqual(before);
});
