import fs from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser named by BROLGA_CHROMIUM, or the first on PATH. Undefined leaves Playwright to use its own. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = NAMES.flatMap(name => folders.map(folder => path.join(folder, name)));
  return process.env.BROLGA_CHROMIUM || candidates.find(file => fs.existsSync(file));
}

export const launchOptions = { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };
export const IN_SYDNEY = { locale: 'en-AU', timezoneId: 'Australia/Sydney' };
