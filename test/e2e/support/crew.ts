import { expect, phoneOn } from './app';

export const shareSwitch = (boat) => boat.screen.getByRole('switch', { name: /^Share with crew/ });

/** Arms a demo night on a stopped clock and opens Share. */
export async function openShare(boat) {
  await boat.freeze();
  await boat.tab('Watch');
  await boat.panel('Start a demo night');
  await boat.tap('Share');
  await boat.screen.getByRole('img', { name: 'QR code of the invite' }).waitFor();
  const [Code, Passphrase] = await Promise.all(
    ['code', 'passphrase'].map((id) => boat.screen.getByTestId(id).innerText()),
  );
  return { Code, Passphrase };
}

/** A second phone in a tab of its own. It is asking whether to join, if the boat has made an invite. */
export async function openCrewPhone(boat) {
  const opening = boat.page.context().waitForEvent('page');
  await boat.panel('Open a crew phone');
  const crew = phoneOn(await opening);
  await crew.screen.waitFor({ timeout: 60_000 });
  return crew;
}

/** Shares the boat's watch, and gives a crew phone that follows it and reads SAFE. */
export async function crewAshore(boat) {
  await openShare(boat);
  await shareSwitch(boat).click();
  await boat.tap('Close');
  const crew = await openCrewPhone(boat);
  await crew.tap('Join');
  await crew.status.waitFor();
  await boat.wait(30);
  await expect(crew.status).toHaveText('SAFE');
  return crew;
}

export async function drag(boat) {
  for (let count = 0; count < 3; count += 1) await boat.panel('One fix outside');
}
