import {encodeHousehold} from '../../src/domain/storage/encode';
import {
  deleteEverything,
  loadStorage,
  replaceRecord,
} from '../../src/store/saving';
import {openSetAside} from '../../src/store/transfers';
import {launch, launchWith} from '../support/app';
import {custom, household, recordOf, SUBMITTED} from '../support/households';

const OLD = household(
  {},
  {
    procedures: {address: SUBMITTED, 'custom-1': custom('2027-06-01')},
    bringItems: {address: ['id']},
  },
);
const NEW = recordOf(household({prefectureCode: '13'}));

let app;
const storage = () => app.state().storage;
const onboard = options => app.run(replaceRecord(NEW, options));
const openFirstBatch = () => app.run(openSetAside(storage().setAside[0]));

function restartWith(values) {
  Object.assign(app.repository.values, values);
  return app.restart();
}

beforeEach(async () => {
  app = await launchWith(OLD);
});

test('a fresh install is no failure, and sets nothing aside', async () => {
  app = await launch();
  expect(storage()).toMatchObject({household: null, readFailure: null});
  await onboard();
  await app.restart();
  expect(storage()).toMatchObject({household: NEW, setAside: []});
});

describe.each([
  ['invalid JSON', 'damaged', {procedures: '{"address":'}],
  ['a value of the wrong shape', 'damaged', {certificates: '[]'}],
  ['a newer format', 'newer', {format: '2', rooms: '["和室"]'}],
])('%s', (_, problem, damage) => {
  test('loads nothing, and leaves the reminders and the widget', async () => {
    const before = [app.scheduler.pending, app.widget.snapshot];
    await restartWith(damage);
    await app.foreground();
    expect(storage()).toMatchObject({household: null, readFailure: {problem}});
    expect([app.scheduler.pending, app.widget.snapshot]).toEqual(before);
  });

  test('survives a new Onboarding byte for byte', async () => {
    await restartWith(damage);
    const before = Object.values(app.repository.values);
    await onboard();
    await app.restart();
    expect(recordOf(app.household())).toEqual(NEW);
    expect(storage().setAside).toHaveLength(1);
    expect(Object.values(app.repository.values)).toEqual(
      expect.arrayContaining(before),
    );
  });
});

test('a second failure does not write over what the first set aside', async () => {
  for (const profile of ['first', 'second']) {
    await restartWith({profile});
    await onboard();
  }
  expect(storage().setAside).toHaveLength(2);
  expect(Object.values(app.repository.values)).toEqual(
    expect.arrayContaining(['first', 'second']),
  );
});

describe('a read that fails', () => {
  beforeEach(() => {
    app.repository.failReads = true;
    return app.restart();
  });

  test('can be tried again', async () => {
    expect(storage().readFailure).toEqual({problem: 'unreadable'});
    app.repository.failReads = false;
    await app.run(loadStorage());
    expect(storage()).toMatchObject({household: OLD, readFailure: null});
  });

  test('makes a new Onboarding ask before it writes', async () => {
    expect(await onboard()).toBe('wouldOverwrite');
    expect(app.repository.values).toEqual(encodeHousehold(OLD));
  });

  test('is written over once the user agrees', async () => {
    expect(await onboard({overwrite: true})).toBe('saved');
    expect(recordOf(app.household())).toEqual(NEW);
  });

  test('only once can be recovered whole after a new Onboarding', async () => {
    app.repository.failReads = false;
    await onboard();
    const {value} = await openFirstBatch();
    await app.run(
      replaceRecord(value.record, {recovered: storage().setAside[0]}),
    );
    await app.restart();
    expect(recordOf(app.household())).toEqual(recordOf(OLD));
    expect(storage().setAside).toEqual([]);
  });
});

describe('recovery', () => {
  async function recoverFrom(damage) {
    await restartWith(damage);
    await onboard();
    return openFirstBatch();
  }

  test('offers the collections that are whole, and names the one that is not', async () => {
    const {value} = await recoverFrom({bringItems: '{"addr'});
    expect(recordOf(value.record)).toEqual({...recordOf(OLD), bringItems: {}});
    expect(value.lost).toEqual(['bringItems']);
  });

  test('of a newer format waits for a newer app', async () => {
    expect(await recoverFrom({format: '2'})).toEqual({problem: 'newer'});
  });
});

test('Delete all clears set-aside data too', async () => {
  await restartWith({profile: '{'});
  await onboard();
  await app.run(deleteEverything());
  expect(app.repository.values).toEqual({});
  expect(storage().setAside).toEqual([]);
});
