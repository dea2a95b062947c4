import {household, SUBMITTED, withEntries} from '../support/households';
import {openWith, t, tap, text} from './driver';

const failure = () => text(t('errors.exportFailed'));

test('a cancelled CSV share does nothing, and a failed one says so', async () => {
  const {files, repository} = await openWith(household());
  const stored = repository.values;
  await tap(t('tabs.Settings'));
  await tap(t('exports.csv.title'));
  files.cancelsSharing = true;
  await tap(t('exports.procedures.title'));
  expect(files.copies).toEqual(['sumizumi-procedures-2027-01-07.csv']);
  expect(failure()).toBeNull();
  expect(repository.values).toEqual(stored);

  files.failing = true;
  await tap(t('exports.procedures.title'));
  expect(failure()).toBeVisible();
});

test('the backup banner stays until a backup is really sent', async () => {
  const {files} = await openWith(withEntries({address: SUBMITTED}));
  files.cancelsSharing = true;
  await tap(t('banners.backup.action'));
  expect(failure()).toBeNull();
  expect(text(t('banners.backup.title'))).toBeVisible();

  files.cancelsSharing = false;
  await tap(t('banners.backup.action'));
  expect(files.shared).toHaveLength(1);
  expect(text(t('banners.backup.title'))).toBeNull();
});
