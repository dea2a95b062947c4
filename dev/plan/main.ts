import {readFileSync} from 'node:fs';
import {ValidationError} from 'yup';
import {instantInJapan} from '../../src/domain/calendar/days';
import {LIMITS} from '../../src/domain/validation/fields';
import {en} from '../../src/i18n/en';
import {wordings, type ErrorKey} from '../../src/i18n/wording';
import {SAMPLE_NAMES, sampleHousehold} from '../samples';
import {describePlan} from './describePlan';
import {readCase} from './readCase';

// Fixed, so that two runs differ only where the rules do.
const SAMPLE_TIME = instantInJapan('2027-01-07', '08:00');

const samplePlans = () =>
  SAMPLE_NAMES.map(name =>
    describePlan(sampleHousehold(name, SAMPLE_TIME), SAMPLE_TIME),
  );

const explain = ({path, message}: ValidationError) =>
  message in en.errors
    ? `${path}: ${wordings.en.t(`errors.${message as ErrorKey}`, LIMITS)}`
    : message;

function casePlans(path: string) {
  const cases: unknown = JSON.parse(
    new TextDecoder().decode(readFileSync(path)),
  );
  if (!Array.isArray(cases)) {
    throw new Error('expected an array of cases');
  }
  return cases.map((input, index) => {
    try {
      const {household, now} = readCase(input);
      return describePlan(household, now);
    } catch (error) {
      throw ValidationError.isError(error)
        ? new Error(`case ${index + 1}: ${explain(error)}`)
        : error;
    }
  });
}

const [file] = process.argv.slice(2);
try {
  console.log(JSON.stringify(file ? casePlans(file) : samplePlans(), null, 2));
} catch (error) {
  console.error(`${file}: ${(error as Error).message}`);
  process.exitCode = 1;
}
