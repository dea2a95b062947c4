import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {parse} from 'csv-parse/sync';
import {wordings} from '../../../src/i18n/wording';

/** The app as its user meets it. A string is a whole name, a pattern a part. */
export class App {
  constructor(page) {
    this.page = page;
    this.nearest = this.button(/^Next deadline/).and(
      page.getByRole('main').getByRole('button'),
    );
  }

  async open(settings) {
    const query = {now: '2027-01-07T08:00', lang: 'en', ...settings};
    this.wording = wordings[query.lang];
    await this.page.goto(`/?${new URLSearchParams(query)}`);
  }

  role(role, name) {
    return this.page.getByRole(role, {name, exact: true});
  }

  button(name) {
    return this.role('button', name);
  }

  heading(name) {
    return this.role('heading', name);
  }

  text(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  /** A procedure's row, on Home or in a year of the Timeline. */
  row(title) {
    return this.button(new RegExp(`^${title}`));
  }

  /** The text of each row under one of Home's headings. */
  group(heading) {
    return this.role('heading')
      .or(this.role('button'))
      .evaluateAll((elements, wanted) => {
        const rows = [];
        let current;
        for (const {role, tagName, innerText} of elements) {
          if (role === 'heading' || /^H\d$/.test(tagName)) {
            current = innerText;
          } else if (current === wanted) {
            // Icons are private-use characters.
            rows.push(innerText.replace(/[\s\p{Co}]+/gu, ' ').trim());
          }
        }
        return rows;
      }, heading);
  }

  async tap(name) {
    await this.button(name).click();
  }

  async tapInSheet(name) {
    await this.role('dialog').getByRole('button', {name, exact: true}).click();
  }

  async choose(name) {
    await this.role('radio', name).click();
  }

  async openTab(name) {
    await this.role('tab', name).click();
  }

  async pickDate(label, day, done = this.wording.t('common.done')) {
    await this.page.getByRole('button', {name: `${label}: `}).click();
    const picker = this.role('dialog', label);
    await picker.getByLabel(label, {exact: true}).fill(day);
    await picker.getByRole('button', {name: done}).click();
  }

  /** From the first page of Onboarding to Home. */
  async onboard({
    house = /^New custom-built/,
    handover = '2026-12-18',
    occupancy,
    prefecture = 'Aichi',
    giftYear,
  } = {}) {
    await this.tap('I understand and agree');
    await this.choose(house);
    await this.tap('Next');
    await this.pickDate('Handover date', handover);
    if (occupancy) {
      await this.pickDate('Occupancy date', occupancy);
    }
    await this.tap(/^Prefecture/);
    await this.choose(prefecture);
    await this.tap('Next');
    await expect(this.heading('How is the home rated?')).toBeVisible();
    await this.tap('Next');
    await expect(this.heading('Do you have a housing loan?')).toBeVisible();
    await this.tap('Next');
    await expect(this.heading('Did family help with the cost?')).toBeVisible();
    if (giftYear) {
      await this.choose('Yes');
      await this.choose(String(giftYear));
    }
    await this.tap('See my deadlines');
    await this.tap('Allow reminders');
    await expect(this.role('tab', 'Home')).toBeVisible();
  }

  async addDeadline({title, date, kind}) {
    await this.tap('Add deadline');
    await this.role('textbox', 'Title').fill(title);
    await this.pickDate('Date', date);
    if (kind) {
      await this.choose(kind);
    }
    await this.tap('Save');
    await expect(this.role('tab', 'Home')).toBeVisible();
  }

  /** Taps what shares a file, and returns where the browser saved it. */
  async download(name) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(name),
    ]);
    return download.path();
  }

  async exportCsv(name) {
    await this.openTab('Settings');
    await this.tap(/^Export as CSV/);
    const text = await readFile(await this.download(name), 'utf8');
    await this.tapInSheet('Close');
    expect(text[0], 'the byte order mark').toBe('\uFEFF');
    return parse(text, {bom: true, columns: true});
  }

  async chooseBackup(file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(this.wording.t('restore.fromFile')),
    ]);
    await chooser.setFiles(file);
  }

  async deleteAll() {
    await this.openTab('Settings');
    await this.tap('Delete all data');
    await expect(this.button('Delete all')).toBeDisabled();
    await this.role('textbox', 'Type DELETE to confirm').fill('DELETE');
    await this.tap('Delete all');
  }
}
