import {writeBackup} from '../../src/domain/storage/backup';
import {household, SUBMITTED, withEntries} from '../support/households';
import {openWith, t, tap, text} from './driver';

test.each([
  ['"submitted"', /holds your procedures/, 'record.procedures.address.status'],
  ['"09:00"', /holds your profile/, 'record.profile.notifyTime'],
  ['"1970-01-01T00:00:00.000Z"', /^The data is damaged/, 'savedAt'],
])('a backup that lost %s is refused in words', async (lost, words, field) => {
  const backup = writeBackup(withEntries({address: SUBMITTED}), 0);
  const {files, repository} = await openWith(household());
  const stored = repository.values;
  files.nextPick = {text: backup.replace(lost, '"?"')};
  await tap(t('tabs.Settings'));
  await tap(t('restore.fromFile'));
  expect(text(words)).toBeVisible();
  expect(text(`Missing or invalid: ${field}`)).toBeVisible();
  expect(repository.values).toEqual(stored);
});
