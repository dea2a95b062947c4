import {
  dated,
  household,
  movedIn,
  SUBMITTED,
  withEntries,
} from '../support/households';
import {back, openDetail, pickDate, savedOn, t, tap, text} from './driver';

const customsOn = phone =>
  Object.values(savedOn(phone).procedures).flatMap(({custom}) => custom ?? []);
const dateOf = (phone, id) => savedOn(phone).procedures[id]?.userOverrideDate;

async function submit() {
  await tap(t('detail.markSubmitted'));
  await tap(t('common.save'));
}

test.each([
  ['2026-12-26', '2028-12-26'],
  ['2026-03-30', '2028-03-31'],
])('after a move on %s the register is due on %s', async (move, dueDate) => {
  const phone = await openDetail(household(movedIn(move)), 'address');
  await tap('Address in the property register');
  await tap(t('common.save'));
  expect(customsOn(phone)).toMatchObject([{dueDate, reminderOffsets: [7, 0]}]);
});

test('a partner’s declaration takes the owner’s date, and is added once', async () => {
  const title = "Partner's gift declaration";
  const phone = await openDetail(
    household({giftYear: 2026}),
    'giftDeclaration-2026',
  );
  await tap(title);
  await tap(t('common.save'));
  expect(customsOn(phone)).toEqual([
    {
      title,
      category: 'gift',
      dueDate: '2027-03-15',
      reminderOffsets: [30, 7, 1, 0],
    },
  ]);

  await tap('Added: Mon, Mar 15');
  expect(text(t('detail.bring'))).toBeNull();
  expect(text(t('detail.markSubmitted'))).toBeVisible();
});

test('each insurance renewal leads on to the next, with its reminders', async () => {
  const title = 'Next insurance renewal';
  const phone = await openDetail(
    withEntries({insurance: dated('2027-01-20')}),
    'insurance',
  );
  async function renewUntil(day) {
    await submit();
    await tap(t('detail.enterRenewal'));
    await pickDate(t('custom.date'), day);
    await tap(t('common.save'));
    expect(text(t('detail.enterRenewal'))).toBeNull();
  }

  await renewUntil('2028-01-20');
  await tap(title);
  await renewUntil('2029-01-20');
  await back();
  expect(text('Added: Sat, Jan 20, 2029')).toBeVisible();
  expect(
    phone.scheduler.pending
      .filter(notice => notice.text.includes(title))
      .map(({day}) => day),
  ).toEqual(['2028-12-21', '2029-01-13', '2029-01-20']);
});

describe('a company deadline', () => {
  async function enter(day) {
    await pickDate(t('detail.deadline'), day);
    await tap(t('common.save'));
  }

  test('is asked for after a finished year, and carries over to the last', async () => {
    const home = withEntries({'yearEnd-2027': SUBMITTED});
    const phone = await openDetail(home, 'yearEnd-2027');
    await tap('Enter company deadline');
    await enter('2028-11-15');
    expect(dateOf(phone, 'yearEnd-2028')).toBe('2028-11-15');
    expect(dateOf(phone, 'yearEnd-2038')).toBe('2038-11-15');
  });

  test('does not replace a later year’s own date unasked', async () => {
    const home = withEntries({'yearEnd-2029': dated('2029-11-05')});
    const phone = await openDetail(home, 'yearEnd-2027');
    await tap(t('editDate.title'));
    await enter('2027-11-15');
    expect(dateOf(phone, 'yearEnd-2027')).toBe('2027-11-15');
    expect(dateOf(phone, 'yearEnd-2029')).toBe('2029-11-05');
  });
});
