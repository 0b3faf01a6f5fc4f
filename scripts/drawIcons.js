// Draws every icon of the three apps from the outline in app/assets/mark.json. Run it after changing either.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/journeys/support/chromium.js';

const inApp = file => fileURLToPath(new URL(`../app/${file}`, import.meta.url));
const mark = JSON.parse(fs.readFileSync(inApp('assets/mark.json'), 'utf8'));

const bird = ink => `
  <path d="${mark.legs}" fill="none" stroke="${ink}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="${mark.body}" fill="${ink}"/>`;
const SCENE = `<circle cx="50" cy="50" r="38" fill="#D1AA67"/>${bird('#171A20')}<path d="${mark.hood}" fill="#ED4E4E"/>`;
const SILHOUETTE = bird('#FFFFFF');

const tile = radius => `<rect width="100" height="100" rx="${radius}" fill="#F9F3EA"/>`;
const scaled = (art, scale) => `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${art}</g>`;
const ROUNDED = tile(22) + scaled(SCENE, 0.8);

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Brolga/Images.xcassets';

// The smaller scales keep the bird inside the part that a launcher's mask never cuts.
const ICONS = [
  ['web/public/icons/192.png', 192, ROUNDED],
  ['web/public/icons/512.png', 512, ROUNDED],
  ['web/public/icons/maskable.png', 512, tile(0) + scaled(SCENE, 0.72)],
  [`${IOS}/AppIcon.appiconset/icon.png`, 1024, tile(0) + scaled(SCENE, 0.8)],
  [`${IOS}/LaunchMark.imageset/mark.png`, 360, ROUNDED],
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, 192, ROUNDED],
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`, 432, scaled(SCENE, 0.54)],
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_monochrome.png`, 432, scaled(SILHOUETTE, 0.5)],
  [`${ANDROID}/drawable-xxxhdpi/ic_notification.png`, 96, scaled(SILHOUETTE, 0.95)],
];

const browser = await chromium.launch(launchOptions);
for (const [file, size, art] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${art}</svg>`);
  await page.screenshot({ path: inApp(file), omitBackground: true });
}
await browser.close();
