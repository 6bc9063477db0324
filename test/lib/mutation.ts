import { readdirSync } from 'node:fs';
import path from 'node:path';

// Stryker's entry. Jest loads every library anew for each file, so as one file a mutant takes a fraction of the time.
for (const folder of ['fence', 'watch']) {
  for (const file of readdirSync(path.join(__dirname, folder))) {
    // The worked examples must kill the mutants with no help from chance.
    if (!file.endsWith('.test.ts') || file === 'properties.test.ts') continue;
    describe(`${folder}/${file}`, () => void jest.requireActual(`./${folder}/${file}`));
  }
}
