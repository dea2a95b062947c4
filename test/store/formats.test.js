import {papersOf} from '../../src/domain/progress';
import {readBackup} from '../../src/domain/storage/backup';
import {replaceRecord} from '../../src/store/saving';
import {selectFacts, selectProcedure} from '../../src/store/selectors';
import {openSetAside} from '../../src/store/transfers';
import {launch} from '../support/app';
import {fixture} from '../support/fixtures';

async function openStored(text) {
  const stored = JSON.parse(text);
  const collections = Object.entries(stored).filter(
    ([key]) => key !== 'format' && !key.startsWith('setAside.'),
  );
  return {
    app: await launch({stored}),
    written: Object.fromEntries(
      collections.map(([key, json]) => [key, JSON.parse(json)]),
    ),
  };
}

async function openBackup(text) {
  const app = await launch();
  await app.run(replaceRecord(readBackup(text).value.record));
  await app.restart();
  return {app, written: JSON.parse(text).record};
}

describe.each([
  ['stored-format-1.json', openStored],
  ['backup-format-1.json', openBackup],
])('%s', (name, open) => {
  let app;
  let written;
  beforeAll(async () => {
    ({app, written} = await open(fixture(name)));
  });

  test('opens whole', () => {
    expect(app.household()).toMatchObject(written);
  });

  test('has every entry show on its procedure', () => {
    const entries = Object.entries(written.procedures);
    expect(
      entries.map(([id]) => selectProcedure(app.state(), id)),
    ).toMatchObject(
      entries.map(([, {custom, ...entry}]) => ({...entry, ...custom})),
    );
  });

  test('has every tick show on its paper', () => {
    const keysOf = id =>
      papersOf(selectProcedure(app.state(), id), selectFacts(app.state())).map(
        ({key}) => key,
      );
    const ticks = Object.entries(written.bringItems);
    expect(ticks.map(([id]) => keysOf(id))).toEqual(
      ticks.map(([, keys]) => expect.arrayContaining(keys)),
    );
  });
});

test('data that format 1 set aside can still be recovered', async () => {
  const {app} = await openStored(fixture('stored-format-1.json'));
  const {value} = await app.run(openSetAside(app.state().storage.setAside[0]));
  expect(value).toMatchObject({
    record: {profile: {houseType: 'used', dealerRenovated: true}},
    lost: ['bringItems'],
  });
});
