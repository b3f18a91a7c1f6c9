// Draws the iOS icon and launch image from the Android vector, so the mark is defined once.
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/server/chromium';
import { findElements, readXml } from './xml';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ASSET_DIRECTORY = 'ios/VanNondh/Images.xcassets';

const markPaths = findElements(
  readXml(`${RESOURCE_DIRECTORY}/drawable/app_mark.xml`),
  'path',
)
  .map(
    path =>
      `<path fill="${path.getAttribute('android:fillColor')}" d="${path.getAttribute('android:pathData')}"/>`,
  )
  .join('');
const iconColor = findElements(
  readXml(`${RESOURCE_DIRECTORY}/values/colors.xml`),
  'color',
).find(color => color.getAttribute('name') === 'forest_green')?.textContent;

const IMAGES = [
  // An Android launcher shows the middle 72 of the 108 units.
  {
    path: 'AppIcon.appiconset/AppIcon.png',
    sizePx: 1024,
    viewBox: '18 18 72 72',
    background: iconColor,
  },
  {
    path: 'LaunchMark.imageset/LaunchMark.png',
    sizePx: 600,
    viewBox: '0 0 108 108',
    background: 'none',
  },
];

async function renderImages() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const { path, sizePx, viewBox, background } of IMAGES) {
      const page = await browser.newPage({
        viewport: { width: sizePx, height: sizePx },
      });
      await page.setContent(
        `<body style="margin:0;background:${background}"><svg display="block" fill-rule="evenodd" viewBox="${viewBox}">${markPaths}</svg>`,
      );
      await page.screenshot({
        path: `${ASSET_DIRECTORY}/${path}`,
        omitBackground: background === 'none',
      });
    }
  } finally {
    await browser.close();
  }
}

renderImages();
