import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser already on this computer, so that Playwright need not download one. */
export function chromiumPath(): string {
  const env: NodeJS.Dict<string> = process.env;
  const path =
    env.CHROMIUM || COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      `None of ${COMMANDS.join(', ')} is on PATH. Install Chromium, or set CHROMIUM to the path of Chromium or Chrome.`,
    );
  }
  return path;
}
