import {custom, withEntries} from '../support/households';
import {
  back,
  field,
  fullDay,
  heading,
  home,
  openWith,
  pickDate,
  savedOn,
  t,
  tap,
  text,
  type,
} from './driver';

const GRANT = custom('2027-01-20', {title: 'Solar grant'});
const remindedOn = ({scheduler}) =>
  scheduler.pending
    .filter(({link}) => link.endsWith('custom-1'))
    .map(({day}) => day);

async function edit(entry = GRANT) {
  const phone = await openWith(withEntries({'custom-1': entry}));
  await tap('Solar grant');
  await tap(t('custom.edit'));
  return phone;
}

test('an edit shows in Detail, and its date replaces an entered one', async () => {
  const phone = await edit({...GRANT, userOverrideDate: '2027-01-22'});
  await type(t('custom.title'), ' Battery grant ');
  await type(t('custom.note'), 'Counter 3');
  await pickDate(t('custom.date'), '2027-01-27');
  await tap(t('common.save'));

  expect(heading('Battery grant')).toBeVisible();
  expect(text(fullDay('2027-01-27'))).toBeVisible();
  expect(field(t('custom.note'))).toHaveDisplayValue('Counter 3');
  expect(Object.values(savedOn(phone).procedures)).toMatchObject([
    {custom: {title: 'Battery grant'}},
  ]);
  expect(remindedOn(phone)).toEqual(['2027-01-27']);
});

test('a blank title is refused', async () => {
  const phone = await edit();
  await type(t('custom.title'), '  ');
  await tap(t('common.save'));
  expect(text(t('errors.titleRequired'))).toBeVisible();
  expect(savedOn(phone).procedures).toEqual({'custom-1': GRANT});
});

test('deleting asks first, and leads to Home even from an edited form', async () => {
  const phone = await edit();
  await type(t('custom.title'), 'Battery grant');
  await tap(t('custom.delete'));
  await tap(t('common.cancel'));
  expect(remindedOn(phone)).toEqual(['2027-01-20']);

  await tap(t('custom.delete'));
  await tap(t('common.delete'));
  expect(home()).toBeVisible();
  expect(text('Solar grant')).toBeNull();
  expect(savedOn(phone).procedures).toEqual({});
  expect(remindedOn(phone)).toEqual([]);
});

test('leaving asks only when something has changed', async () => {
  const phone = await edit();
  await back();
  expect(heading('Solar grant')).toBeVisible();

  await tap(t('custom.edit'));
  await type(t('custom.title'), 'Battery grant');
  await back();
  await tap(t('common.cancel'));
  expect(field(t('custom.title'))).toHaveDisplayValue('Battery grant');

  await back();
  await tap(t('leave.discard'));
  expect(heading('Solar grant')).toBeVisible();
  expect(savedOn(phone).procedures).toEqual({'custom-1': GRANT});
});
