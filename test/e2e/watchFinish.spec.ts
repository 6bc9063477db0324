import { test } from './support/app';
import { audit } from './support/audit';

test('finish: starting a watch', async ({ app }) => {
  await app.tab('Watch');
  await audit(app, 'start');
  await app.panel('Deny precise location');
  await app.choose('Bahamian');
  await app.type({
    'Boat length': '11',
    'Depth at high water': '9',
    'First rode out': '25',
    'Second rode out': '30',
  });
  await app.choose('Already anchored');
  await app.type({ Bearing: '10', Distance: '20' });
  await app.wait(2);
  await app.tap('Mark first anchor');
  await audit(app, 'poor-fix');
  await app.tap('Allow precise location');
  await app.text(/^First marked at/).waitFor();
  await app.type({ Bearing: '170', Distance: '25' });
  await audit(app, 'second-mark');
  await app.tap('Mark second anchor');
  await app.panel('Deny always-on location');
  await app.panel('Turn the volume down');
  await app.tap('Arm the watch');
  await audit(app, 'readiness');
  await app.tap('Done');
  await audit(app, 'corridor');
});

test('finish: the armed watch and its sheets', async ({ app }) => {
  await app.tab('Watch');
  await app.panel('Start a demo night');
  await app.wait(3600);
  await audit(app, 'safe');
  await app.tap(/^Fence \d/);
  await audit(app, 'adjust');
  for (const [name, title] of Object.entries({
    tolerance: /^Swing tol/,
    mark: /^Move the/,
    rode: /^Change the/,
    sector: /^Water to/,
  })) {
    await app.tap(title);
    await audit(app, `edit-${name}`);
    await app.tap('Close');
    await app.tap(/^Fence \d/);
  }
});

test('finish: alarms, the log and disarming', async ({ app }) => {
  await app.armQuickly();
  await app.wait(900);
  await app.panel('GPS silence');
  await app.wait(65);
  await audit(app, 'no-gps');
  await app.panel('Slow drag');
  await app.wait(300);
  await audit(app, 'dragging');
  await app.tap('Log of the night');
  await audit(app, 'log');
  await app.tap('Mute 5 min');
  await app.tap('Close');
  await app.tap('Disarm');
  await audit(app, 'disarm');
  await app.tap('Disarm');
  await audit(app, 'disarmed');
});
