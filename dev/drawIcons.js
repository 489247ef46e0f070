import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../scripts/chromium.js';
import { ROOT } from '../scripts/run.js';

// Draws app/assets from the mark. Run it after changing app/theme/brand.json.

const { mark, orange, navy } = JSON.parse(await readFile(path.join(ROOT, 'app/theme/brand.json')));

const NAVY = `linear-gradient(135deg, ${navy.join()})`;

// `share` is how much of the picture the mark fills. Android masks away the outer third.
const PICTURES = {
  icon: { size: 1024, share: 0.64, ground: NAVY },
  'adaptive-icon': { size: 1024, share: 0.46 },
  'splash-icon': { size: 512, share: 0.7 },
  'notification-icon': { size: 96, share: 0.92, ring: 'white' },
  favicon: { size: 96, share: 0.74, ground: NAVY, radius: '22%' },
};

const pageOf = ({ share, ground = 'none', radius = 0, ring = orange }) => `
  <body style="margin: 0">
    <div style="height: 100vh; display: grid; place-items: center; background: ${ground}; border-radius: ${radius}">
      <svg viewBox="0 0 100 100" width="${share * 100}%" fill="none" stroke-width="${mark.strokeWidth}"
           stroke-linecap="round" stroke-linejoin="round">
        <path d="${mark.ring}" stroke="${ring}" /><path d="${mark.tick}" stroke="white" />
      </svg>
    </div>
  </body>`;

const browser = await chromium.launch(launchOptions());
for (const [name, { size, ...picture }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(pageOf(picture));
  await page.screenshot({ path: path.join(ROOT, `app/assets/${name}.png`), omitBackground: true });
}
await browser.close();
