/** The preview's controls, which play the rest of the phone. */
export class Panel {
  constructor(page) {
    this.root = page.getByRole('complementary', {name: 'Preview controls'});
    const card = name => this.root.getByRole('region', {name});
    this.schedule = card('Clock').getByRole('status');
    this.settingsVisits = card('Phone').getByRole('status');
    this.permission = card('Phone').getByLabel('Notification permission');
    this.notifications = card('Delivered notifications').getByRole('button');
    this.widget = this.root.getByLabel('Medium widget').getByRole('button');
  }

  async setClock(time) {
    await this.root.getByLabel('Date and time in Japan').fill(time);
    await this.root.getByRole('button', {name: 'Set clock'}).click();
  }
}
