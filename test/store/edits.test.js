import {edits} from '../../src/store/edits';
import {selectProcedure} from '../../src/store/selectors';
import {daysOf, launchWith} from '../support/app';
import {
  custom,
  customs,
  dated,
  entry,
  household,
  SUBMITTED,
  withEntries,
  withOnly,
} from '../support/households';

const submitAddress = edits.changeEntries({address: SUBMITTED});

test('edits made back to back are all there after a restart', async () => {
  const app = await launchWith(household());
  const contract = {type: 'contract', updatedAt: '2027-01-06T23:00:00.000Z'};
  await Promise.all(
    [
      submitAddress,
      edits.changeEntries({address: {note: '窓口3番'}}),
      edits.togglePaper({id: 'address', key: 'id'}),
      edits.togglePaper({id: 'address', key: 'seal'}),
      edits.togglePaper({id: 'address', key: 'id'}),
      edits.changeCertificate({...contract, location: 'Blue folder'}),
      edits.changeCertificate({...contract, stored: true}),
    ].map(app.save),
  );
  await app.restart();
  expect(app.household()).toMatchObject({
    procedures: {address: {status: 'submitted', note: '窓口3番'}},
    bringItems: {address: ['seal']},
    certificates: {contract: {stored: true, location: 'Blue folder'}},
  });
});

describe('editing the profile keeps the status, note, override and ticks', () => {
  const recorded = entry({
    ...SUBMITTED,
    note: 'By e-Tax',
    userOverrideDate: '2027-03-01',
  });

  test.each([
    ['of an item whose date changes', [{occupancyDate: '2027-01-05'}]],
    [
      'of an item that stops applying and applies again',
      [{loanClaim: 'noLoan'}, {loanClaim: 'selfFiled'}],
    ],
  ])('%s', async (_, changes) => {
    const app = await launchWith(
      household(
        {},
        {
          procedures: {firstReturn: recorded},
          bringItems: {firstReturn: ['registry']},
        },
      ),
    );
    for (const fields of changes) {
      await app.save(edits.changeProfile(fields));
      await app.restart();
    }
    expect(selectProcedure(app.state(), 'firstReturn')).toMatchObject(recorded);
    expect(app.household().bringItems.firstReturn).toEqual(['registry']);
  });
});

describe('removing one of two programmes', () => {
  let app;
  const choose = (id, entries = {}) =>
    app.save(edits.chooseProgramme({id, entries}));
  beforeEach(async () => {
    app = await launchWith(withOnly({}));
    await choose('miraiEco2026New', {
      'subsidy-miraiEco2026New-completionReport': dated('2027-07-31'),
    });
    await choose('marriageSupport', {
      'subsidy-marriageSupport-application': dated('2027-03-31'),
    });
    await app.save(edits.removeProgramme('miraiEco2026New'));
  });

  test('takes only its own reminders with it', () => {
    expect(daysOf(app.scheduler.pending)).toEqual([
      '2027-03-01',
      '2027-03-24',
      '2027-03-30',
      '2027-03-31',
    ]);
  });

  test('and adding it again brings back what was recorded', async () => {
    await app.restart();
    await choose('miraiEco2026New');
    expect(daysOf(app.scheduler.pending)).toContain('2027-07-31');
  });
});

describe('a failed write', () => {
  let app;
  beforeEach(async () => {
    app = await launchWith(household());
    app.repository.failWrites = true;
  });

  test('is shown, and changes nothing', async () => {
    const everything = () => [
      app.household(),
      app.scheduler.pending,
      app.widget.snapshot,
    ];
    const before = everything();
    expect(await app.save(submitAddress)).toBe(false);
    expect(app.state().session.failure).toBe('saveFailed');
    expect(everything()).toEqual(before);
  });

  test('leaves no trace in the next edit', async () => {
    await app.save(submitAddress);
    app.repository.failWrites = false;
    await app.save(edits.changeEntries({insurance: SUBMITTED}));
    expect(app.state().session.failure).toBeNull();
    await app.restart();
    expect(app.household().procedures).toEqual({insurance: SUBMITTED});
  });
});

describe('the limit of 500 custom deadlines', () => {
  test.each([
    ['takes the 500th', 499, 'custom-new', null],
    ['refuses the 501st', 500, 'custom-new', 'tooManyDeadlines'],
    ['lets one of the 500 be edited', 500, 'custom-1', null],
  ])('%s', async (_, count, id, failure) => {
    const app = await launchWith(
      withEntries(customs(count, () => custom('2027-06-01'))),
    );
    expect(
      await app.save(edits.changeEntries({[id]: custom('2027-07-01')})),
    ).toBe(!failure);
    expect(app.state().session.failure).toBe(failure);
    expect(Object.keys(app.household().procedures)).toHaveLength(500);
  });
});

describe('no edit leaves a record that the next launch cannot open', () => {
  test.each([
    [
      'a note that saves itself just after its deadline was deleted',
      [
        edits.deleteCustom('custom-1'),
        edits.changeEntries({'custom-1': {note: 'Late'}}),
      ],
    ],
    [
      'a value outside the stored limits',
      [edits.changeEntries({insurance: dated('2100-01-01')})],
    ],
  ])('%s', async (_, sequence) => {
    const app = await launchWith(
      withEntries({address: SUBMITTED, 'custom-1': custom('2027-06-01')}),
    );
    await Promise.all(sequence.map(app.save));
    await app.restart();
    expect(app.state().storage.readFailure).toBeNull();
  });
});
