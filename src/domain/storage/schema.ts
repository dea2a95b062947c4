import {
  array,
  boolean,
  lazy,
  number,
  object,
  string,
  type ObjectShape,
  type Schema,
} from 'yup';
import {rules} from '../../data/rules';
import {
  CERTIFICATE_TYPES,
  ENERGY_CATEGORIES,
  HOUSE_TYPES,
  LOAN_CLAIMS,
} from '../../data/vocabulary';
import {LANGUAGES} from '../../i18n/language';
import {
  CUSTOM_ID_PREFIX,
  DEDUCTION_TYPES,
  LENDER_ANSWERS,
  STATUSES,
  THEMES,
  type HomeRecord,
  type Household,
  type Profile,
} from '../household';
import {
  dayField,
  locationField,
  noteField,
  optionalDayField,
} from '../validation/fields';
import {customDeadlineFields, FIRST_GIFT_YEAR} from '../validation/forms';

/** Raise it with any change of shape, and migrate in `readVersioned`. */
export const FORMAT = 1;

const flag = boolean().required();
const dayOrNull = optionalDayField.defined();
const oneOf = (values: readonly string[]) => string().oneOf(values).required();
const exactly = (shape: ObjectShape) => object(shape).noUnknown().required();
const each = (keys: readonly string[], field: (key: string) => Schema) =>
  exactly(Object.fromEntries(keys.map(key => [key, field(key)])));
const names = array(string().required()).required();

export const timestamp = string()
  .datetime({allowOffset: true})
  .required()
  .test('real', text => !Number.isNaN(Date.parse(text)));

// A key that is no id is left out of the shape, and so fails as unknown.
const byId = (field: (id: string) => Schema) =>
  lazy(value =>
    each(
      Object.keys(value ?? {}).filter(key => /^[a-z][\w-]*$/i.test(key)),
      field,
    ),
  );

const entry = exactly({
  status: oneOf(STATUSES),
  submittedAt: dayOrNull,
  userOverrideDate: dayOrNull,
  unconfirmed: flag,
  note: noteField.defined(),
});
const customEntry = entry.shape({custom: exactly(customDeadlineFields)});

export const recordFields = {
  profile: exactly({
    handoverDate: dayField,
    occupancyDate: dayField,
    completionDate: dayOrNull,
    houseType: oneOf(HOUSE_TYPES),
    prefectureCode: oneOf(rules.prefectures.map(({code}) => code)),
    energyCategory: oneOf(ENERGY_CATEGORIES),
    longTermExcellent: flag,
    fireResistant: flag,
    dealerRenovated: flag,
    earlyPermit: flag,
    loanClaim: oneOf(LOAN_CLAIMS),
    lenderReporting: oneOf(LENDER_ANSWERS),
    childOrYoungCouple: flag,
    giftYear: number()
      .integer()
      .min(FIRST_GIFT_YEAR)
      .max(2099)
      .nullable()
      .defined(),
    earlyRepaymentDate: dayOrNull,
    under10Years: flag,
    notifyTime: string()
      .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
      .required(),
    notificationsOn: flag,
    theme: oneOf(THEMES),
    language: oneOf(['system', ...LANGUAGES]),
    disclaimerAcceptedAt: timestamp,
  } satisfies Record<keyof Profile, unknown>),
  procedures: byId(id =>
    id.startsWith(CUSTOM_ID_PREFIX) ? customEntry : entry,
  ),
  bringItems: byId(() => names),
  certificates: each(CERTIFICATE_TYPES, () =>
    exactly({
      stored: flag,
      location: locationField.defined(),
      updatedAt: timestamp,
    }).optional(),
  ),
  reminderPrefs: each(DEDUCTION_TYPES, () => flag),
  programmes: names,
} satisfies Record<keyof HomeRecord, unknown>;

export const householdFields = {
  ...recordFields,
  prompts: exactly({
    permissionAsked: flag,
    catchUpDismissed: flag,
    appPausingDismissed: flag,
    backupHandledOn: dayOrNull,
  }),
  reminderLog: exactly({savedAt: number().required(), remindedOn: dayOrNull}),
} satisfies Record<keyof Household, unknown>;

export const RECORD_PARTS = Object.keys(recordFields) as (keyof HomeRecord)[];
export const COLLECTIONS = Object.keys(householdFields) as (keyof Household)[];
