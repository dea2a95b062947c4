import type {StoredValues} from '../../services/repository/Repository';
import type {Household} from '../household';
import {parseJson, readVersioned, type Reading} from './readVersioned';
import {COLLECTIONS, FORMAT, householdFields} from './schema';

/** The collections that differ from `previous`, or all of them. */
export const encodeHousehold = (
  household: Household,
  previous?: Household,
): StoredValues => ({
  format: JSON.stringify(FORMAT),
  ...Object.fromEntries(
    COLLECTIONS.filter(name => household[name] !== previous?.[name]).map(
      name => [name, JSON.stringify(household[name])],
    ),
  ),
});

/** The value is null on a fresh install. */
export function decodeHousehold(
  values: StoredValues,
): Reading<Household | null> {
  if (Object.keys(values).length === 0) {
    return {value: null};
  }
  return readVersioned(
    parseJson(values.format),
    Object.fromEntries(
      COLLECTIONS.map(name => [name, parseJson(values[name])]),
    ),
    householdFields,
  );
}
