import type {
  Category,
  CertificateType,
  Day,
  EnergyCategory,
  HouseType,
  LoanClaim,
} from '../data/vocabulary';
import type {Language} from '../i18n/language';

export const LENDER_ANSWERS = ['yes', 'no', 'unknown'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const STATUSES = ['open', 'submitted', 'notNeeded'] as const;
export const DEDUCTION_TYPES = [
  'loan',
  'propertyTax',
  'giftExemption',
] as const;

export type Status = (typeof STATUSES)[number];
export type DeductionType = (typeof DEDUCTION_TYPES)[number];

/** The answers that Onboarding asks for. */
export interface HomeFacts {
  handoverDate: Day;
  occupancyDate: Day;
  /** Null means the handover date. */
  completionDate: Day | null;
  houseType: HouseType;
  prefectureCode: string;
  energyCategory: EnergyCategory;
  longTermExcellent: boolean;
  fireResistant: boolean;
  dealerRenovated: boolean;
  earlyPermit: boolean;
  loanClaim: LoanClaim;
  lenderReporting: (typeof LENDER_ANSWERS)[number];
  childOrYoungCouple: boolean;
  giftYear: number | null;
}

export interface Profile extends HomeFacts {
  earlyRepaymentDate: Day | null;
  under10Years: boolean;
  /** `HH:mm` in Japan. */
  notifyTime: string;
  notificationsOn: boolean;
  theme: (typeof THEMES)[number];
  language: Language | 'system';
  disclaimerAcceptedAt: string;
}

export interface CustomDeadline {
  title: string;
  category: Category;
  dueDate: Day;
  reminderOffsets: number[];
}

/** The part of a procedure that the user owns. The rest is derived. */
export interface Entry {
  status: Status;
  submittedAt: Day | null;
  userOverrideDate: Day | null;
  /** The override is an offered date that no source confirms. */
  unconfirmed: boolean;
  note: string;
  custom?: CustomDeadline;
}

export interface Certificate {
  stored: boolean;
  location: string;
  updatedAt: string;
}

/** One-off prompts that the user has answered or dismissed. */
export interface Prompts {
  permissionAsked: boolean;
  catchUpDismissed: boolean;
  appPausingDismissed: boolean;
  backupHandledOn: Day | null;
}

/** What keeps a day from getting a second reminder. */
export interface ReminderLog {
  /** The last save, in epoch milliseconds. */
  savedAt: number;
  remindedOn: Day | null;
}

/** What the user has entered, and so what a backup holds. */
export interface HomeRecord {
  profile: Profile;
  procedures: Record<string, Entry>;
  /** The keys of the ticked papers, by procedure id. */
  bringItems: Record<string, string[]>;
  certificates: Partial<Record<CertificateType, Certificate>>;
  /** Whether each December notice is on. */
  reminderPrefs: Record<DeductionType, boolean>;
  /** The ids of the chosen subsidy programmes. */
  programmes: string[];
}

/** Everything that this phone stores. Each field is one collection. */
export interface Household extends HomeRecord {
  prompts: Prompts;
  reminderLog: ReminderLog;
}

export const CUSTOM_ID_PREFIX = 'custom-';

export const countCustom = ({procedures}: Pick<HomeRecord, 'procedures'>) =>
  Object.keys(procedures).filter(id => id.startsWith(CUSTOM_ID_PREFIX)).length;

export const BLANK_ENTRY: Entry = {
  status: 'open',
  submittedAt: null,
  userOverrideDate: null,
  unconfirmed: false,
  note: '',
};

/** The change to an entry when the user sets its date, or clears it. */
export const ownDate = (userOverrideDate: Day | null) => ({
  userOverrideDate,
  unconfirmed: false,
});

export const DEFAULT_CUSTOM: Omit<CustomDeadline, 'title' | 'dueDate'> = {
  category: 'custom',
  reminderOffsets: [7, 0],
};

export const DEFAULT_FACTS = {
  completionDate: null,
  energyCategory: 'other',
  longTermExcellent: false,
  fireResistant: false,
  dealerRenovated: false,
  earlyPermit: false,
  loanClaim: 'employer',
  lenderReporting: 'unknown',
  childOrYoungCouple: false,
  giftYear: null,
} satisfies Partial<HomeFacts>;

export type NewProfile = Omit<HomeFacts, keyof typeof DEFAULT_FACTS> &
  Partial<Profile>;

export function createHousehold(profile: NewProfile, now: number): Household {
  return {
    profile: {
      ...DEFAULT_FACTS,
      earlyRepaymentDate: null,
      under10Years: false,
      notifyTime: '09:00',
      notificationsOn: true,
      theme: 'system',
      language: 'system',
      disclaimerAcceptedAt: new Date(now).toISOString(),
      ...profile,
    },
    procedures: {},
    bringItems: {},
    certificates: {},
    reminderPrefs: {loan: true, propertyTax: false, giftExemption: false},
    programmes: [],
    prompts: {
      permissionAsked: false,
      catchUpDismissed: false,
      appPausingDismissed: false,
      backupHandledOn: null,
    },
    reminderLog: {savedAt: now, remindedOn: null},
  };
}
