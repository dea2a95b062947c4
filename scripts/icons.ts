// Makes every icon of both phone projects from assets/icon.svg.
import {readFile, writeFile} from 'node:fs/promises';
import {chromium, type Page} from '@playwright/test';
import {chromiumPath} from '../dev/chromium';

const ANDROID_RES = 'android/app/src/main/res';
const IOS_ICON = 'ios/Sumizumi/Images.xcassets/AppIcon.appiconset';
const IOS_MARK = 'ios/Shared/Brand.xcassets/Mark.imageset';
const ANDROID_XMLNS =
  'xmlns:android="http://schemas.android.com/apk/res/android"';

/** Sides of squares centred on the drawing. */
const CROP = {whole: 108, icon: 72, mark: 56};

const NO_BACKGROUND = '#background {display: none}';

interface Bitmap {
  path: string;
  pixels: number;
  crop: number;
  style?: string;
}

const iosAppearances = {
  light: '',
  dark: NO_BACKGROUND,
  tinted: '#background {fill: black} path {fill: white}',
};

// Android 7 has no adaptive icons.
const launcherPixels = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const bitmaps: Bitmap[] = [
  ...Object.entries(iosAppearances).map(([appearance, style]) => ({
    path: `${IOS_ICON}/${appearance}.png`,
    pixels: 1024,
    crop: CROP.icon,
    style,
  })),
  ...[2, 3].map(scale => ({
    path: `${IOS_MARK}/mark@${scale}x.png`,
    pixels: 120 * scale,
    crop: CROP.mark,
    style: NO_BACKGROUND,
  })),
  ...Object.entries(launcherPixels).map(([density, pixels]) => ({
    path: `${ANDROID_RES}/mipmap-${density}/ic_launcher.png`,
    pixels,
    crop: CROP.icon,
    style: 'body {clip-path: circle(46%)}',
  })),
];

async function writeBitmap(
  page: Page,
  {path, pixels, crop, style = ''}: Bitmap,
) {
  await page.setViewportSize({width: pixels, height: pixels});
  const scale = CROP.whole / crop;
  await page.screenshot({
    path,
    omitBackground: true,
    style: `body {margin: 0; overflow: hidden} svg {display: block; scale: ${scale}} ${style}`,
  });
}

async function attributes(page: Page, selector: string, name: string) {
  const elements = await page.locator(selector).all();
  return Promise.all(elements.map(element => element.getAttribute(name)));
}

async function markDrawable(
  page: Page,
  {dp, crop, fill}: {dp: number; crop: number; fill?: string},
) {
  const fills = await attributes(page, 'path', 'fill');
  const paths = (await attributes(page, 'path', 'd')).map(
    (outline, index) => `
        <path
            android:fillColor="${fill ?? fills[index]}"
            android:fillType="evenOdd"
            android:pathData="${outline}" />`,
  );
  const shift = (crop - CROP.whole) / 2;
  return `<vector ${ANDROID_XMLNS}
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${crop}"
    android:viewportHeight="${crop}">
    <group android:translateX="${shift}" android:translateY="${shift}">${paths.join('')}
    </group>
</vector>`;
}

async function gradientDrawable(page: Page) {
  const [start, end] = await attributes(page, 'stop', 'stop-color');
  return `<shape ${ANDROID_XMLNS}>
    <gradient android:angle="315" android:endColor="${end}" android:startColor="${start}" />
</shape>`;
}

async function writeDrawables(page: Page) {
  const drawables = {
    ic_launcher_background: await gradientDrawable(page),
    ic_launcher_foreground: await markDrawable(page, {
      dp: 108,
      crop: CROP.whole,
    }),
    ic_notification: await markDrawable(page, {
      dp: 24,
      crop: CROP.mark,
      fill: '#FFFFFF',
    }),
  };
  for (const [name, xml] of Object.entries(drawables)) {
    await writeFile(
      `${ANDROID_RES}/drawable/${name}.xml`,
      `<!-- Made from assets/icon.svg by npm run icons. -->\n${xml}\n`,
    );
  }
}

async function main() {
  const browser = await chromium.launch({executablePath: chromiumPath()});
  try {
    const page = await browser.newPage();
    await page.setContent(await readFile('assets/icon.svg', 'utf8'));
    await writeDrawables(page);
    for (const bitmap of bitmaps) await writeBitmap(page, bitmap);
  } finally {
    await browser.close();
  }
}

void main();
