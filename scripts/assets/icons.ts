import type { Page } from '@playwright/test';

interface Icon {
  sidePx: number;
  /** How much of the side the mark spans. */
  markShare: number;
  anchor: string;
  fence: string;
  /** CSS for what lies behind the mark. Without it the picture is transparent. */
  ground?: string;
}

const SEA = 'background: linear-gradient(#0073ad, #102a43)';
const ON_SEA = { anchor: '#ffffff', fence: '#74c0fc' };
// Android keeps only the outline of these, and tints it.
const STENCIL = { anchor: '#ffffff', fence: '#ffffff' };
/** Launchers may crop an adaptive icon to the middle 61 %. */
const ADAPTIVE = { sidePx: 1024, markShare: 0.53 };

export const ICONS: Record<string, Icon> = {
  'icon.png': { sidePx: 1024, markShare: 0.8, ...ON_SEA, ground: SEA },
  'icon-adaptive.png': { ...ADAPTIVE, ...ON_SEA },
  'icon-monochrome.png': { ...ADAPTIVE, ...STENCIL },
  'icon-notification.png': { sidePx: 96, markShare: 0.96, ...STENCIL },
  'splash-light.png': { sidePx: 768, markShare: 1, anchor: '#102a43', fence: '#0073ad' },
  'splash-dark.png': { sidePx: 768, markShare: 1, anchor: '#f0f4f8', fence: '#4dabf7' },
  'favicon.png': { sidePx: 48, markShare: 0.86, ...ON_SEA, ground: `${SEA}; border-radius: 22%` },
};

export async function pngOf(page: Page, markSvg: string, icon: Icon): Promise<Buffer> {
  await page.setViewportSize({ width: icon.sidePx, height: icon.sidePx });
  await page.setContent(`
    <style>
      main { position: fixed; inset: 0; display: grid; place-items: center; ${icon.ground ?? ''} }
      svg { width: ${icon.markShare * icon.sidePx}px }
      #anchor { color: ${icon.anchor} }
      #fence { color: ${icon.fence} }
    </style>
    <main>${markSvg}</main>`);
  return page.screenshot({ omitBackground: true });
}
