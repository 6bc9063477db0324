import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { expo, ROOT } from '../expo';
import { faultsIn, megabytes } from './bundle';

const OUT = join(ROOT, 'out/release');
const PLATFORMS = ['android', 'ios'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExported(path: string): unknown {
  return JSON.parse(readFileSync(join(OUT, path), 'utf8'));
}

const compiles = !(process.platform === 'linux' && process.arch.startsWith('arm'));
if (!compiles)
  console.log("Hermes's compiler does not run on Arm Linux, so the bytecode's size is not checked.");

async function main() {
  await expo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUT,
    ...(compiles ? [] : ['--no-bytecode']),
  ]);

  const { fileMetadata } = metadataSchema.parse(readExported('metadata.json'));

  for (const platform of PLATFORMS) {
    const { bundle } = fileMetadata[platform];
    const { sources } = sourceMapSchema.parse(readExported(`${bundle}.map`));
    const bytes = statSync(join(OUT, bundle)).size;
    console.log(
      `${platform}: ${megabytes(bytes)} of ${compiles ? 'bytecode' : 'JavaScript'} from ${sources.length} files`,
    );

    for (const fault of faultsIn({ sources, bytecodeBytes: compiles ? bytes : null })) {
      console.error(`The ${platform} bundle cannot be released: ${fault}.`);
      process.exitCode = 1;
    }
  }
}

void main();
