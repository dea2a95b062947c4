import type {Household} from '../household';
import {COLLECTIONS, householdFields} from './schema';

/** The collections whose members are each valid or invalid on their own. */
const KEYED: (keyof Household)[] = ['procedures', 'bringItems', 'certificates'];

const fits = (name: keyof Household, value: unknown) =>
  householdFields[name].isValidSync(value, {strict: true});

const membersWhere = (
  collection: unknown,
  keep: (key: string, member: unknown) => boolean,
) =>
  Object.fromEntries(
    Object.entries(Object(collection)).filter(entry => keep(...entry)),
  );

/** Whether the next launch will accept it. Only what has changed is checked. */
export const isStorable = (next: Household, previous: Household) =>
  COLLECTIONS.filter(name => next[name] !== previous[name]).every(name =>
    fits(
      name,
      KEYED.includes(name)
        ? membersWhere(
            next[name],
            (key, member) => member !== Object(previous[name])[key],
          )
        : next[name],
    ),
  );

/** What is still good in a damaged collection. */
export const soundMembers = (name: keyof Household, collection: unknown) =>
  membersWhere(
    collection,
    (key, member) => KEYED.includes(name) && fits(name, {[key]: member}),
  );
