import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

/** Runs Expo's command line, which would otherwise call Expo's servers and advertise itself on the network. */
export async function expo(args: string[]): Promise<void> {
  const preload = ['--require', path.join(ROOT, 'scripts/withResolvers.js')];
  const child = spawn(process.execPath, [...preload, require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const stop = () => child.kill();
  process.once('SIGTERM', stop);
  await once(child, 'exit');
  process.off('SIGTERM', stop);
  if (child.exitCode) throw new Error(`expo ${args.join(' ')} failed.`);
}
