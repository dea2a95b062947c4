import type {Browser} from '@playwright/test';
import {en} from '../src/i18n/en';
import {ja} from '../src/i18n/ja';
import type {Language} from '../src/i18n/language';
import {withProductionPreview} from './productionPreview';

interface Shot {
  language: Language;
  dark?: boolean;
  tap?: ['button' | 'tab', string];
}

const PHONE = {width: 390, height: 844};
const GAP = 24;
const SETTLE_MS = 1500;

const PICTURES: Record<string, Shot[]> = {
  deadlines: [
    {language: 'ja'},
    {language: 'en', tap: ['button', en.home.nextIn]},
    {language: 'en', tap: ['button', en.gift.title]},
    {language: 'ja', dark: true, tap: ['tab', ja.tabs.Timeline]},
  ],
  records: [
    {language: 'en', dark: true},
    {language: 'en', tap: ['button', en.subsidies.title]},
    {language: 'ja', tap: ['tab', ja.tabs.Certificates]},
    {language: 'ja', dark: true, tap: ['tab', ja.tabs.Settings]},
  ],
};

async function take(
  browser: Browser,
  address: string,
  {language, dark, tap}: Shot,
) {
  const page = await browser.newPage({
    viewport: PHONE,
    colorScheme: dark ? 'dark' : 'light',
    timezoneId: 'Asia/Tokyo',
  });
  await page.goto(
    `${address}?now=2027-01-07T08:00&lang=${language}&sample=custom-built`,
  );
  await page.getByRole('tablist').waitFor();
  if (tap) {
    await page.getByRole(tap[0], {name: tap[1]}).click();
  }
  await page.waitForTimeout(SETTLE_MS);
  const png = await page.screenshot();
  await page.close();
  return `<img style="border-radius:28px" src="data:image/png;base64,${png.toString('base64')}">`;
}

await withProductionPreview(async (browser, address) => {
  for (const [name, shots] of Object.entries(PICTURES)) {
    const images = await Promise.all(
      shots.map(shot => take(browser, address, shot)),
    );
    const width = shots.length * (PHONE.width + GAP) + GAP;
    const sheet = await browser.newPage({
      viewport: {width, height: PHONE.height + 2 * GAP},
    });
    await sheet.setContent(
      `<body style="display:flex;gap:${GAP}px;margin:${GAP}px;background:#DDE1EB">${images.join('')}`,
    );
    await sheet.screenshot({path: `docs/pictures/${name}.png`});
  }
});
