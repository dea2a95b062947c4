import {expect} from '@playwright/test';
import {rules} from '../../../src/data/rules';
import {prefectureOf} from '../../../src/domain/home';
import {programmesById} from '../../../src/domain/subsidies';

// A row is named by all its lines, so it is found by how it starts.
const starting = text => RegExp(`^${text.replace(/[()?.+]/g, '\\$&')}`);

/**
 * Uses every screen and sheet in the app's language, starting from a fresh
 * install, and calls `inspect` with the name of each while it is shown.
 */
export async function tour(app, inspect) {
  const {t} = app.wording;
  const stopAt = role => async name => {
    await expect(app.role(role, name).first()).toBeVisible();
    await inspect(name);
  };
  const sheet = stopAt('dialog');
  const guide = {
    ...app.wording,
    sheet,
    screen: stopAt('heading'),
    row: key => starting(t(key)),
    next: () => app.tap(t('common.next')),
    back: () => app.tap(t('common.back')),
    async peek(opener, title = opener) {
      await app.tap(starting(opener));
      await sheet(title);
      await app.tapInSheet(t('common.close'));
    },
  };

  for (const leg of [onboarding, home, custom, paths, timeline, settings]) {
    await leg(app, guide);
  }
}

// Fukuoka has no acquisition tax figure, and these dates leave items overdue.
async function onboarding(app, {t, language, row, screen, sheet, peek, next}) {
  await screen(t('welcome.beforeYouStart'));
  await app.tap(t('welcome.accept'));
  await app.choose(row('houseType.newCustom.label'));
  await screen(t('topics.house.question'));
  await next();
  await peek(t('profile.handoverDate'));
  await app.pickDate(t('profile.handoverDate'), '2026-10-20');
  await app.tap(row('profile.prefecture'));
  await sheet(t('profile.prefecture'));
  await app.choose(prefectureOf('40').name[language]);
  await app.choose(t('editDate.acquisitionTax', {count: 60}));
  await screen(t('topics.dates.question'));
  await next();
  await app.choose(row('energy.zeh.label'));
  await screen(t('topics.energy.question'));
  await next();
  await screen(t('topics.loan.question'));
  await next();
  await expect(app.button(t('welcome.finish'))).toBeVisible();
  await app.choose(t('common.yes'));
  await app.choose(/^2026/);
  await screen(t('topics.gift.question'));
  await app.tap(t('welcome.finish'));
  await screen(t('permission.title'));
  await app.tap(t('permission.allow'));
}

async function home(app, {t, language, screen, peek, back}) {
  const declaration = rules.templates.giftDeclaration.title[language];
  await screen(t('groups.overdue'));
  await app.tap(t('banners.catchUp.action'));
  await screen(t('banners.catchUp.action'));
  await back();
  await app.tap(starting(declaration));
  await screen(declaration);
  await peek(t('editDate.title'));
  await peek(t('detail.markSubmitted'));
  await peek(t('status.notNeeded'), t('gift.zeroTax'));
  await back();
}

async function custom(app, {t, screen, sheet, peek}) {
  await app.tap(t('custom.add'));
  await app.role('textbox', t('custom.title')).fill('Solar grant');
  await app.tap(t('common.save'));
  await expect(app.text(t('errors.dateRequired'))).toBeVisible();
  await screen(t('custom.add'));
  await peek(t('common.back'), t('leave.title'));
  await app.pickDate(t('custom.date'), '2027-01-20');
  await app.tap(t('common.save'));
  await app.row('Solar grant').click();
  await screen('Solar grant');
  await app.tap(t('custom.edit'));
  await screen(t('custom.edit'));
  await app.tap(t('custom.delete'));
  await sheet(t('custom.deleteTitle'));
  await app.tapInSheet(t('common.delete'));
}

async function paths(app, {t, language, row, screen, peek, back}) {
  const name = programmesById(['miraiEco2026New'])[0].name[language];
  await app.tap(row('gift.title'));
  await screen(t('gift.title'));
  await peek(t('gift.step.papers'));
  await back();
  await app.tap(starting(`${t('subsidies.title')} ${t('subsidies.choose')}`));
  await screen(t('subsidies.title'));
  await app.tap(starting(name));
  await screen(t('subsidies.steps'));
  await app.tap(t('subsidies.addThis'));
  await screen(t('subsidies.title'));
  await peek(t('subsidies.remove'), t('subsidies.removeTitle', {name}));
  await back();
}

async function timeline(app, {t, year, screen, peek, back}) {
  await app.openTab(t('tabs.Timeline'));
  await screen(t('tabs.Timeline'));
  await app.tap(/^2027/);
  await screen(year(2027));
  await back();
  await app.tap(starting(t('timeline.deduction', {years: 13})));
  await screen(t('deduction.title'));
  await peek(t('repayment.record'), t('repayment.title'));
  await back();
}

async function settings(app, {t, row, screen, sheet, peek, back}) {
  await app.openTab(t('tabs.Certificates'));
  await app.button(row('certificates.ifLost')).first().click();
  await screen(t('tabs.Certificates'));
  await app.openTab(t('tabs.Settings'));
  await screen(t('tabs.Settings'));
  await app.tap(row('profile.edit'));
  await screen(t('profile.edit'));
  await app.pickDate(t('profile.handoverDate'), '2026-10-19');
  await app.tap(t('common.save'));
  await sheet(t('profile.taxDateTitle'));
  await app.tapInSheet(t('profile.taxDateKeep'));
  for (const key of ['upcoming.title', 'rules.title']) {
    await app.tap(row(key));
    await screen(t(key));
    await back();
  }
  await peek(t('settings.time'));
  await peek(t('exports.csv.title'));
  await peek(t('deleteAll.title'));
  await peek(t('disclaimers.title'));
  await app.chooseBackup(await app.download(row('exports.calendar.title')));
  await sheet(t('restore.refused'));
  await app.tapInSheet(t('common.close'));
  await app.chooseBackup(await app.download(row('exports.backup.title')));
  await sheet(t('restore.title'));
}
