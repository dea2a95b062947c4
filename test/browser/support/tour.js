import {expect} from '@playwright/test';

/**
 * Uses every screen and sheet, starting from a fresh install, and calls
 * `inspect` with the name of each while it is shown.
 */
export async function tour(app, inspect) {
  const stopAt = role => async name => {
    await expect(app.role(role, name).first()).toBeVisible();
    await inspect(String(name));
  };
  const screen = stopAt('heading');
  const sheet = stopAt('dialog');
  async function peek(opener, title = opener) {
    await app.tap(opener);
    await sheet(title);
    await app.tapInSheet('Close');
  }

  const legs = [onboarding, home, custom, paths, timeline, settings];
  for (const leg of legs) {
    await leg(app, {screen, sheet, peek});
  }
}

// Fukuoka has no acquisition tax figure, and these dates leave items overdue.
async function onboarding(app, {screen, sheet, peek}) {
  await screen('Before you start');
  await app.tap('I understand and agree');
  await app.choose(/^New custom-built/);
  await screen('What kind of home is it?');
  await app.tap('Next');
  await peek(/^Handover date/);
  await app.pickDate('Handover date', '2026-10-20');
  await app.tap(/^Prefecture/);
  await sheet('Prefecture');
  await app.choose('Fukuoka');
  await app.choose('60 days');
  await screen('When, and where?');
  await app.tap('Next');
  await app.choose(/^ZEH standard/);
  await screen('How is the home rated?');
  await app.tap('Next');
  await screen('Do you have a housing loan?');
  await app.tap('Next');
  await expect(app.button('See my deadlines')).toBeVisible();
  await app.choose('Yes');
  await app.choose('2026');
  await screen('Did family help with the cost?');
  await app.tap('See my deadlines');
  await screen('Let the deadlines come to you');
  await app.tap('Allow reminders');
}

async function home(app, {screen, peek}) {
  await screen('Overdue');
  await app.tap('Choose what is done');
  await screen('Choose what is done');
  await app.tap('Back');
  await app.row('Gift declaration').click();
  await screen('Gift declaration');
  await peek('Edit deadline');
  await peek('Mark submitted');
  await peek('Not needed', /even when the tax is 0 yen/);
  await app.tap('Back');
}

async function custom(app, {screen, sheet, peek}) {
  await app.tap('Add deadline');
  await app.role('textbox', 'Title').fill('Solar grant');
  await app.tap('Save');
  await expect(app.text('Choose a date.')).toBeVisible();
  await screen('Add deadline');
  await peek('Back', 'Leave without saving?');
  await app.pickDate('Date', '2027-01-20');
  await app.tap('Save');
  await app.row('Solar grant').click();
  await app.tap('Edit custom deadline');
  await screen('Edit custom deadline');
  await app.tap('Delete deadline');
  await sheet('Delete this deadline?');
  await app.tapInSheet('Delete');
}

async function paths(app, {screen, peek}) {
  await app.tap(/^Gift funds/);
  await screen('Gift funds');
  await peek(/^Gather the papers/);
  await app.tap('Back');
  await app.tap(/^Subsidies/);
  await app.tap(/^Mirai Eco Housing 2026/);
  await screen('What is left to do');
  await app.tap('Add this programme');
  await screen('Subsidies');
  await peek('Remove this programme', /^Remove Mirai Eco/);
  await app.tap('Back');
}

async function timeline(app, {screen, peek}) {
  await app.openTab('Timeline');
  await screen('Timeline');
  await app.tap(/^2027/);
  await screen('2027 (令和9年)');
  await app.tap('Back');
  await app.tap(/^Loan deduction/);
  await screen('Deduction info');
  await peek(/^Record an early repayment/, 'Early repayment');
  await app.tap('Back');
}

async function settings(app, {screen, sheet, peek}) {
  await app.openTab('Certificates');
  await app
    .button(/How to replace if lost/)
    .first()
    .click();
  await screen('Certificates');
  await app.openTab('Settings');
  await screen('Settings');
  await app.tap(/^Edit profile/);
  await screen('Edit profile');
  await app.pickDate('Handover date', '2026-10-19');
  await app.tap('Save');
  await sheet('Does the acquisition tax date still hold?');
  await app.tapInSheet('Keep it');
  for (const name of [/^Upcoming reminders/, /^Rules and sources/]) {
    await app.tap(name);
    await screen(name);
    await app.tap('Back');
  }
  await peek(/^Notification time/);
  await peek(/^Export as CSV/);
  await peek('Delete all data');
  await peek('Disclaimers');
  await app.chooseBackup(await app.download(/^Add to my calendar/));
  await sheet('Could not restore');
  await app.tapInSheet('Close');
  await app.chooseBackup(await app.download(/^Save a backup file/));
  await sheet('Restore this record?');
}
