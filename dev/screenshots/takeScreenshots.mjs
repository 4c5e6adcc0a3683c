/**
 * `npm run screenshots -- [--scene <pattern>] [--variant <pattern>]` writes
 * screenshots/<variant>/<scene>.png. It fails if a scene cannot be reached or the page throws.
 */
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { Semaphore } from 'async-mutex';
import { launchChromium } from '../launchChromium.mjs';
import { createSceneDriver } from './createSceneDriver.mjs';
import { buildPreview, openPreview } from './openPreview.mjs';
import { SCENES } from './scenes.mjs';

const STEP_DELAY_MS = 150;
const ANIMATION_DELAY_MS = 500;

function listVariants() {
  const variants = [];
  for (const language of ['en', 'ko']) {
    for (const colorScheme of ['light', 'dark']) {
      for (const width of [320, 390]) variants.push({ language, colorScheme, width });
    }
  }
  for (const width of [360, 430]) variants.push({ language: 'ko', colorScheme: 'light', width });
  variants.push({ language: 'en', colorScheme: 'light', width: 320, textPercent: 130 });
  return variants.map((variant) => ({ ...variant, name: Object.values(variant).join('-') }));
}

function listScenes() {
  return Object.entries(SCENES).flatMap(([account, scenes]) =>
    Object.entries(scenes).map(([name, allSteps]) => ({
      name,
      account,
      launchActions: allSteps.filter(([method]) => method === 'runAtLaunch').map((step) => step[1]),
      steps: allSteps.filter(([method]) => method !== 'runAtLaunch'),
    })),
  );
}

/** Runs in the page. A browser has no system text size, so this scales each text except icons. */
function scaleText(percent) {
  const texts = [...document.querySelectorAll('[dir]:not([aria-hidden]), input, textarea')];
  const sizes = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    return { fontSize, lineHeight };
  });
  texts.forEach((text, index) => {
    for (const [property, size] of Object.entries(sizes[index])) {
      text.style[property] = `calc(${size} * ${percent / 100})`;
    }
  });
}

async function takeScreenshot(browser, variant, { name, account, launchActions, steps }) {
  function reportError(error) {
    console.error(`${variant.name}/${name}: ${error.message}`);
    process.exitCode = 1;
  }

  const { language, textPercent } = variant;
  const sceneOptions = { language, account, launchActions };
  const page = await openPreview(browser, { ...variant, sceneOptions, onError: reportError });
  try {
    const driver = await createSceneDriver(page, language);
    for (const [method, ...stepArguments] of steps) {
      await page.waitForTimeout(STEP_DELAY_MS);
      await driver[method](...stepArguments);
    }
  } catch (error) {
    reportError(error);
  }
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  if (textPercent) await page.evaluate(scaleText, textPercent);
  await page.screenshot({ path: `screenshots/${variant.name}/${name}.png` });
  await page.context().close();
}

const pattern = { type: 'string', default: '' };
const { values } = parseArgs({ options: { scene: pattern, variant: pattern } });
const variants = listVariants().filter(({ name }) => name.match(values.variant));
const scenes = listScenes().filter(({ name }) => name.match(values.scene));

buildPreview();
const browser = await launchChromium();
const semaphore = new Semaphore(availableParallelism());
for (const variant of variants) {
  await Promise.all(
    scenes.map((scene) => semaphore.runExclusive(() => takeScreenshot(browser, variant, scene))),
  );
  console.log(`Wrote ${scenes.length} screenshots to screenshots/${variant.name}`);
}
await browser.close();
