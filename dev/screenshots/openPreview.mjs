/** Builds the browser preview and opens it at phone size, served from disk without a server. */
import { execSync } from 'node:child_process';
import path from 'node:path';

const BUILD_DIRECTORY = path.resolve('dev/dist');
const PAGE_URL = 'http://localhost/';
const START_TIME = new Date('2027-03-10T09:41:00+09:00');

/** Screen heights and safe-area insets by screen width. */
const PHONES = {
  320: { height: 640, insets: { top: 24, bottom: 0 } },
  360: { height: 780, insets: { top: 28, bottom: 16 } },
  390: { height: 844, insets: { top: 47, bottom: 24 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};

export function buildPreview() {
  execSync('expo export --platform web', { cwd: 'dev', stdio: 'inherit' });
}

/** `sceneOptions` reach createSceneServices.js. Close the page's context when done. */
export async function openPreview(
  browser,
  { width, colorScheme, sceneOptions, initScript, onError },
) {
  const { height, insets } = PHONES[width];
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme,
    locale: sceneOptions.language,
    timezoneId: 'Asia/Seoul',
    reducedMotion: 'reduce',
  });
  await context.route(`${PAGE_URL}**`, (route) => {
    const filePath = decodeURIComponent(new URL(route.request().url()).pathname.slice(1));
    return route.fulfill({ path: path.join(BUILD_DIRECTORY, filePath || 'index.html') });
  });
  await context.clock.setSystemTime(START_TIME);
  await context.addInitScript((options) => (window.screenshotOptions = options), sceneOptions);
  if (initScript) await context.addInitScript(initScript);

  const page = await context.newPage();
  page.on('pageerror', onError);
  page.setDefaultTimeout(15_000);
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(PAGE_URL);
  await page.getByRole('button').first().waitFor();
  return page;
}
