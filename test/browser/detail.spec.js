import {expect, test} from './support/fixtures';

test('the first return leads on to the company deadline, from far down its page', async ({
  app,
}) => {
  await app.open({sample: 'condominium', now: '2027-02-20T10:00'});
  await app.row('First-year tax return').click();
  await app.role('checkbox').last().click();
  await app.tap('Mark submitted');
  await app.tapInSheet('Save');
  await expect(app.button('Enter company deadline')).toBeInViewport();
});
