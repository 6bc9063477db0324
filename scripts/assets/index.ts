import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumPath } from '../chromium';
import { ICONS, pngOf } from './icons';
import { SOUNDS } from './sounds';
import { wavOf } from './wav';

const FOLDER = join(__dirname, '../../assets');

function save(name: string, content: Buffer): void {
  writeFileSync(join(FOLDER, name), content);
  console.log(`assets/${name}: ${Math.ceil(content.length / 1000)} kB`);
}

async function makeAssets(): Promise<void> {
  for (const [name, samples] of Object.entries(SOUNDS)) save(name, wavOf(samples));

  const markSvg = readFileSync(join(FOLDER, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const [name, icon] of Object.entries(ICONS)) save(name, await pngOf(page, markSvg, icon));
  } finally {
    await browser.close();
  }
}

void makeAssets();
