import {edits} from '../../src/store/edits';
import {deleteEverything, replaceRecord} from '../../src/store/saving';
import {pickBackup, shareExport} from '../../src/store/transfers';
import {launch} from '../support/app';
import {fixture} from '../support/fixtures';
import {household, recordOf, TODAY} from '../support/households';

const MEGABYTE = 1024 * 1024;
const writeNote = edits.changeEntries({address: {note: 'Just typed'}});

let app;
beforeEach(async () => {
  app = await launch({stored: JSON.parse(fixture('stored-format-1.json'))});
});

function pick(file) {
  app.files.nextPick = file;
  return app.run(pickBackup());
}

describe('sharing', () => {
  test('includes text whose save has only just begun', async () => {
    await Promise.all([
      app.save(writeNote),
      app.run(shareExport('procedures')),
    ]);
    expect(app.files.shared).toEqual([
      {
        name: 'sumizumi-procedures-2027-01-07.csv',
        mimeType: 'text/csv',
        text: expect.stringContaining('Just typed'),
      },
    ]);
  });

  test('a backup answers the backup banner', async () => {
    await app.run(shareExport('backup'));
    expect(app.household().prompts.backupHandledOn).toBe(TODAY);
  });

  test('does nothing when cancelled', async () => {
    const before = app.state();
    app.files.cancelsSharing = true;
    await app.run(shareExport('backup'));
    expect(app.state()).toEqual(before);
  });

  test('shows a failure', async () => {
    app.files.failing = true;
    await app.run(shareExport('calendar'));
    expect(app.state().session.failure).toBe('exportFailed');
  });
});

describe('restoring', () => {
  test('after a backup and Delete all gives back the record and reminders', async () => {
    const everything = () => [
      recordOf(app.household()),
      app.scheduler.pending,
      app.widget.snapshot,
    ];
    const before = everything();
    await app.run(shareExport('backup'));
    await app.run(deleteEverything());
    const {value} = await pick(app.files.shared[0]);
    await app.run(replaceRecord(value.record));
    expect(everything()).toEqual(before);
  });

  test('leaves nothing of the record that it replaces', async () => {
    const record = recordOf(household());
    await app.run(replaceRecord(record));
    await app.restart();
    expect(recordOf(app.household())).toEqual(record);
  });

  test('changes nothing if the write fails', async () => {
    const before = app.household();
    app.repository.failWrites = true;
    expect(await app.run(replaceRecord(recordOf(household())))).toBe('failed');
    expect(app.household()).toEqual(before);
  });

  test.each([
    [5 * MEGABYTE, undefined],
    [5 * MEGABYTE + 1, 'tooLarge'],
  ])('a file of %i bytes has the problem %s', async (bytes, problem) => {
    expect(
      (await pick({text: fixture('backup-format-1.json'), bytes})).problem,
    ).toBe(problem);
  });

  test('a file that cannot be opened says so', async () => {
    app.files.failing = true;
    expect(await pick({text: ''})).toEqual({problem: 'unreadable'});
  });

  test('a cancelled pick is no failure', async () => {
    expect(await pick(null)).toBeNull();
  });
});

describe('Delete all', () => {
  test('clears the record, reminders, widget and exported files', async () => {
    await app.run(shareExport('certificates'));
    await app.setTime(app.scheduler.pending[0].at);
    await app.run(deleteEverything());
    expect(app.household()).toBeNull();
    expect(app.repository.values).toEqual({});
    expect(app.scheduler).toMatchObject({pending: [], shown: []});
    expect(app.widget.snapshot).toBeNull();
    expect(app.files.copies).toEqual([]);
  });

  test('is not undone by a field that saves itself afterwards', async () => {
    await Promise.all([app.run(deleteEverything()), app.save(writeNote)]);
    expect(app.repository.values).toEqual({});
  });

  test('that fails says so, and keeps the record and its reminders', async () => {
    const before = [app.household(), app.scheduler.pending];
    app.repository.failWrites = true;
    await app.run(deleteEverything());
    expect(app.state().session.failure).toBe('deleteFailed');
    expect([app.household(), app.scheduler.pending]).toEqual(before);
  });
});
