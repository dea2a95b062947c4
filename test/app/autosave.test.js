import {screen} from '@testing-library/react-native';
import {rules} from '../../src/data/rules';
import {HOME_LINK} from '../../src/domain/links';
import {LIMITS} from '../../src/domain/validation/fields';
import {household} from '../support/households';
import {
  back,
  heading,
  openWith,
  pause,
  savedOn,
  t,
  tap,
  text,
  titleOf,
  type,
  when,
} from './driver';

test.each([
  ['going back', back],
  [
    'following a link',
    ({system}) => when(() => system.link(HOME_LINK)).then(pause),
  ],
  ['switching apps', ({system}) => when(system.background)],
  ['closing the app', () => screen.unmountAsync()],
])('a note typed just before %s is saved', async (_, leave) => {
  const phone = await openWith(household());
  await tap(titleOf('address'));
  await type(t('custom.note'), '窓口は3番');
  expect(savedOn(phone).procedures).toEqual({});

  await leave(phone);
  expect(savedOn(phone).procedures.address.note).toBe('窓口は3番');
});

test('a location typed just before switching apps is saved', async () => {
  const name = rules.certificates.contract.name.en;
  const phone = await openWith(household());
  await tap(t('tabs.Certificates'));
  await type(t('certificates.location', {name}), 'Blue folder');
  expect(savedOn(phone).certificates).toEqual({});

  await when(phone.system.background);
  expect(savedOn(phone).certificates.contract.location).toBe('Blue folder');
});

test('a note that is too long to save is not left without a question', async () => {
  const phone = await openWith(household());
  await tap(titleOf('address'));
  await type(t('custom.note'), 'あ'.repeat(LIMITS.note + 1));
  await pause();
  expect(text(t('errors.noteTooLong', LIMITS))).toBeVisible();

  await back();
  expect(heading(t('leave.title'))).toBeVisible();
  expect(savedOn(phone).procedures).toEqual({});
});
