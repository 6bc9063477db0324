import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { caseSchema, type Case } from '../dev/replay/cases';
import { missesOf } from '../dev/replay/misses';
import { replay, type Replayed } from '../dev/replay/run';
import { readTrack } from '../dev/replay/trackFile';
import { STATUSES } from '../src/lib/watch/status';

const readText = (file: string) => new TextDecoder().decode(readFileSync(file));

function fail(subject: string, error: unknown) {
  const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
  console.error(`${subject}: ${cause}`);
  process.exitCode = 1;
}

function row({ name, fenceM, events }: Replayed, misses: string[]): string {
  const firsts = STATUSES.flatMap((status) => {
    const event = status === 'SAFE' ? undefined : events.find((each) => each.status === status);
    return event ? [`${status} at ${event.t} s`] : [];
  });
  const story = misses.join('; ') || firsts.join(', ') || 'SAFE throughout';
  return `${misses.length > 0 ? 'FAIL' : 'ok  '} ${name.padEnd(40)} ${`${fenceM} m`.padStart(6)}  ${story}`;
}

async function passes(testCase: Case, folder: string, json: boolean): Promise<boolean> {
  try {
    const result = await replay(testCase, readTrack(readText(path.resolve(folder, testCase.track))));
    const misses = missesOf(testCase.expect, result);
    console.log(json ? JSON.stringify(result) : row(result, misses));
    return misses.length === 0;
  } catch (error) {
    fail(`${testCase.name} (${testCase.track})`, error);
    return false;
  }
}

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean', default: false } },
  });
  if (!positionals[0]) throw new Error('Name a case list: npm run replay -- LIST [--json]');
  const list = path.resolve(String(process.env.INIT_CWD ?? '.'), positionals[0]);
  const cases = z.array(caseSchema).parse(JSON.parse(readText(list)));

  let passed = 0;
  for (const testCase of cases) passed += Number(await passes(testCase, path.dirname(list), values.json));
  if (!values.json) console.log(`${passed} passed, ${cases.length - passed} failed`);
  if (passed < cases.length) process.exitCode = 1;
}

main().catch((error: unknown) => fail('Cannot replay', error));
