/** `npm run build:assets`: renders every PNG in assets/ from assets/logo.svg. */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { launchChromium } from '../launchChromium.mjs';

// An `import` of this file warns that package.json declares no module type.
const { COLORS } = createRequire(import.meta.url)('../../constants/colors.js');
const { brandYellow } = COLORS.light;

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../../assets');
const LOGO = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8').replace(
  /<\/?svg.*?>/g,
  '',
);

/** The optical centre of the calendar and the flame, in the logo's units. */
const CENTER = { x: 105, y: 78 };

/** The logo without its shadow and confetti, which are noise at icon size. */
const MARK = `<style>ellipse, circle { display: none }</style>${LOGO}`;

/** Android uses only the alpha channel. The flame's outline becomes a gap around it. */
const SILHOUETTE = `
  <style>
    mask [fill] { fill: white }
    mask [stroke] { stroke: white }
    mask [fill="none"] { fill: none }
    mask [fill="#fff"], mask [fill="${brandYellow}"] { fill: black }
    mask rect:first-child { stroke-width: 9 }
    mask rect:not(:first-child) { fill: white }
    mask > path[stroke] { stroke: black; stroke-width: 12; paint-order: stroke }
  </style>
  <mask id="silhouette">${MARK}</mask>
  <g mask="url(#silhouette)">${createBackground('white')}</g>`;

/** The disc merges with the light splash background and sets the logo off from the dark one. */
const SPLASH = `<circle cx="${CENTER.x}" cy="${CENTER.y}" r="111" fill="${brandYellow}"/>${LOGO}`;

/**
 * `size` is in pixels and `viewSize` in the logo's units. Android may crop a launcher icon to a
 * circle of 61% of its width, and crops the splash image to a circle.
 */
const IMAGES = [
  {
    fileName: 'icon.png',
    size: 1024,
    viewSize: 200,
    content: createBackground(brandYellow) + MARK,
  },
  { fileName: 'adaptive-icon.png', size: 1024, viewSize: 330, content: MARK },
  { fileName: 'monochrome-icon.png', size: 1024, viewSize: 360, content: SILHOUETTE },
  { fileName: 'notification-icon.png', size: 96, viewSize: 160, content: SILHOUETTE },
  { fileName: 'logo.png', size: 768, viewSize: 200, content: LOGO },
  { fileName: 'splash.png', size: 1024, viewSize: 224, content: SPLASH },
];

function createBackground(color) {
  return `<rect x="-100%" y="-100%" width="300%" height="300%" fill="${color}"/>`;
}

function createPage({ viewSize, content }) {
  const viewBox = [CENTER.x - viewSize / 2, CENTER.y - viewSize / 2, viewSize, viewSize].join(' ');
  return `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${content}</svg>`;
}

const browser = await launchChromium();
try {
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(createPage(image));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, image.fileName),
      omitBackground: true,
    });
    console.log(`Rendered assets/${image.fileName}`);
  }
} finally {
  await browser.close();
}
