import { test } from './support/app';
import { audit } from './support/audit';
import { crewAshore, drag, openCrewPhone, openShare, shareSwitch } from './support/crew';

test('finish: sharing and joining', async ({ app }) => {
  const { Code } = await openShare(app);
  await audit(app, 'share');
  await shareSwitch(app).click();
  await app.tap('Close');
  await app.tab('Crew');
  await audit(app, 'join');
  await app.type({ Code, Passphrase: 'anchor boat ocean wave salt tide' });
  await app.tap('Join');
  await app.text(/^Wrong passphrase/).waitFor();
  await audit(app, 'join-wrong');
  await app.tab('Watch');
  await app.panel('One fix in the sector');
  await app.tap('Share: on');
  await app.panel('Cut the link');
  await drag(app);
  await audit(app, 'share-unreached');
});

test('finish: the crew watch', async ({ app }) => {
  const crew = await crewAshore(app);
  await app.wait(200);
  await audit(crew, 'crew-safe');
  await app.panel('Fast drag');
  await app.wait(60);
  await audit(crew, 'crew-dragging');
  await crew.tap('Silence');
  await app.panel('Cut the link');
  await app.wait(65);
  await audit(crew, 'crew-no-link');
  await app.tap('Disarm');
  await app.tap('Disarm');
  await app.text(/they do not know/).waitFor();
  await app.panel('Good link');
  await crew.panel('Deny location');
  await app.wait(6);
  await audit(crew, 'crew-disarmed');
});

test('finish: with no relay', async ({ app }) => {
  await app.panel('Relaunch with no relay');
  await openShare(app);
  await audit(app, 'alone-share');
  await app.tap('Close');
  await app.tab('Crew');
  await audit(app, 'alone-join');
  const crew = await openCrewPhone(app);
  await crew.text('Join this watch?').waitFor();
  await audit(crew, 'invite');
  await crew.tap('Join');
  await crew.status.waitFor();
  await crew.panel('Relaunch with no relay');
  await crew.wait(200);
  await audit(crew, 'alone-crew');
});
