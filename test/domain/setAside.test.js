import {encodeHousehold} from '../../src/domain/storage/encode';
import {
  listSetAside,
  readSetAside,
  setAside,
} from '../../src/domain/storage/setAside';
import {
  at,
  dated,
  household,
  NOT_NEEDED,
  NOW,
  SUBMITTED,
} from '../support/households';

function recover(stored, current = household()) {
  const values = setAside(stored, at(NOW));
  return readSetAside(values, listSetAside(values)[0], current).value;
}

test('one damaged entry does not cost the others', () => {
  const old = household(
    {},
    {procedures: {address: SUBMITTED, insurance: dated('2027-02-30')}},
  );
  const current = household({}, {procedures: {insurance: NOT_NEEDED}});

  const {record, lost} = recover(encodeHousehold(old), current);

  expect(record.procedures).toEqual({
    address: SUBMITTED,
    insurance: NOT_NEEDED,
  });
  expect(lost).toEqual(['procedures']);
});

test('a damaged format number does not cost the record', () => {
  const old = household({}, {procedures: {address: SUBMITTED}});

  const {record, lost} = recover({...encodeHousehold(old), format: '{'});

  expect(record.procedures).toEqual(old.procedures);
  expect(lost).toEqual([]);
});
