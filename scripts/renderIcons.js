// Renders the icons and the splash image from assets/mark.svg. Run `node scripts/renderIcons.js`.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { findChromium } = require('../e2e/chromium');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const GRADIENT = 'linear-gradient(135deg, #4F5BD5, #6B46A8)';

// Android shows only the central 61% of an adaptive icon on every launcher.
const IMAGES = [
  { name: 'icon', size: 1024, markWidth: '64%', background: GRADIENT },
  { name: 'adaptive-foreground', size: 1024, markWidth: '44%' },
  { name: 'adaptive-background', size: 432, markWidth: '0', background: GRADIENT },
  { name: 'splash', size: 512, markWidth: '64%', background: GRADIENT, radius: '26%' },
  { name: 'logo', size: 256, markWidth: '64%', background: GRADIENT },
  { name: 'favicon', size: 64, markWidth: '76%', background: GRADIENT, radius: '22%' },
  { name: 'notification', size: 96, markWidth: '92%' },
];

async function renderIcons() {
  const mark = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, markWidth, background = 'none', radius = '0' } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0 }
        div { height: 100vh; display: grid; place-items: center }
        div { background: ${background}; border-radius: ${radius} }
        svg { width: ${markWidth} }
      </style>
      <div>${mark}</div>`);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
