import {dayInJapan} from '../src/domain/calendar/days';
import {
  BLANK_ENTRY,
  createHousehold,
  type Entry,
  type HomeRecord,
  type Household,
  type NewProfile,
} from '../src/domain/household';

type Sample = Partial<Omit<HomeRecord, 'profile'>> & {profile: NewProfile};

const entry = (fields: Partial<Entry>): Entry => ({...BLANK_ENTRY, ...fields});
const submitted = (submittedAt: string) =>
  entry({status: 'submitted', submittedAt});
const keptIn = (location: string) => ({
  stored: true,
  location,
  updatedAt: '2027-01-03T01:00:00.000Z',
});

const SAMPLES = {
  'custom-built': {
    profile: {
      houseType: 'newCustom',
      prefectureCode: '23',
      handoverDate: '2026-12-18',
      occupancyDate: '2026-12-26',
      energyCategory: 'longTermExcellent',
      longTermExcellent: true,
      childOrYoungCouple: true,
      giftYear: 2026,
    },
    programmes: ['miraiEco2026New'],
    certificates: {
      registrationNotice: keptIn('書斎の耐火金庫'),
      energyCertificate: keptIn('住宅書類のファイル'),
    },
    procedures: {
      'subsidy-miraiEco2026New-application': submitted('2026-08-20'),
      'subsidy-miraiEco2026New-completionReport': entry({
        userOverrideDate: '2027-07-31',
        unconfirmed: true,
      }),
    },
  },
  condominium: {
    profile: {
      houseType: 'newBuilt',
      prefectureCode: '13',
      handoverDate: '2026-12-11',
      occupancyDate: '2026-12-19',
      completionDate: '2026-10-30',
      energyCategory: 'zeh',
      fireResistant: true,
      lenderReporting: 'yes',
    },
    procedures: {
      address: submitted('2026-12-21'),
      insurance: entry({userOverrideDate: '2031-12-11'}),
    },
  },
  'used-self-employed': {
    profile: {
      houseType: 'used',
      prefectureCode: '40',
      handoverDate: '2026-12-22',
      occupancyDate: '2026-12-27',
      loanClaim: 'selfFiled',
      lenderReporting: 'no',
    },
  },
  cash: {
    profile: {
      houseType: 'newBuilt',
      prefectureCode: '01',
      handoverDate: '2026-12-24',
      occupancyDate: '2027-01-05',
      energyCategory: 'energySaving',
      loanClaim: 'noLoan',
    },
  },
  'late-install': {
    profile: {
      houseType: 'newCustom',
      prefectureCode: '12',
      handoverDate: '2024-09-20',
      occupancyDate: '2024-10-05',
      energyCategory: 'zeh',
      lenderReporting: 'no',
      giftYear: 2024,
    },
  },
} satisfies Record<string, Sample>;

export type SampleName = keyof typeof SAMPLES;

export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];

export function sampleHousehold(name: SampleName, now: number): Household {
  const {profile, ...rest}: Sample = SAMPLES[name];
  const household = createHousehold(profile, now);
  return {
    ...household,
    ...rest,
    prompts: {
      ...household.prompts,
      permissionAsked: true,
      backupHandledOn: rest.procedures ? dayInJapan(now) : null,
    },
  };
}
